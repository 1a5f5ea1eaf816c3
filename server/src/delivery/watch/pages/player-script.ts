/** A browser that lacks the picture's codec may play the sound alone, with no error and a width of 0. */
export const PLAYER_SCRIPT = `
const video = document.querySelector('video');

function offerDownloadIfUnplayable() {
  const { error, readyState, videoWidth } = video;
  const unplayable = error
    ? error.code >= MediaError.MEDIA_ERR_DECODE
    : readyState >= video.HAVE_METADATA && videoWidth === 0;
  if (unplayable) video.pause();
  document.querySelector('#player').hidden = unplayable;
  document.querySelector('#unplayable').hidden = !unplayable;
}

for (const event of ['error', 'loadedmetadata', 'resize']) video.addEventListener(event, offerDownloadIfUnplayable);
offerDownloadIfUnplayable();
`;
