import { createPhoneDevice } from '../src/utils/device/phone/createPhoneDevice';
import { appFiles, DOCUMENTS, type StoredFile, writeFile } from './native/disk';
import { handles } from './native/fileSystem';
import { isAndroid } from './native/lifecycle';
import { PLAIN_AAC, recording } from './support/recording';

const VIDEO_URI = `${DOCUMENTS}videos/video.mp4`;

function probe(video: StoredFile) {
  writeFile(VIDEO_URI, video);
  return createPhoneDevice().encoder.probe('video.mp4');
}

afterEach(() => {
  expect(handles.open).toBe(0);
  expect(appFiles()).toEqual([VIDEO_URI]);
});

test('a video stored sideways has the size in which it is watched', async () => {
  expect(await probe(recording('rotated'))).toMatchObject({ width: 180, height: 320, unsupported: null });
});

test('a recording that states no length has its true one', async () => {
  expect((await probe(recording('noDuration'))).durationSec).toBeCloseTo(3, 1);
});

test('silence takes no bitrate', async () => {
  expect(await probe(recording('silent', { sound: null }))).toMatchObject({
    audioBitrate: 0,
    unsupported: null,
  });
});

test('sound counts at its own bitrate where Android copies it, and at 128 kbps where iOS encodes it', async () => {
  const { audioBitrate } = await probe(
    recording('heavySound', { sound: { ...PLAIN_AAC, bitrate: 320_000 } }),
  );

  expect(audioBitrate).toBe(isAndroid ? 320_000 : 128_000);
});

test.each([
  ['PCM', 'pcm', { ...PLAIN_AAC, mimeType: 'audio/raw', aacProfile: null }, 'PCM-S16'],
  ['sound that Android cannot see', 'pcm', null, 'PCM-S16'],
  ['HE-AAC', 'tiny', { ...PLAIN_AAC, aacProfile: 5 }, 'AAC'],
  ['AAC at 96 kHz', 'tiny', { ...PLAIN_AAC, sampleRate: 96_000 }, 'AAC'],
])('%s can be compressed only on iOS', async (_kind, clip, sound, codec) => {
  const { unsupported } = await probe(recording(clip, { sound }));

  expect(unsupported).toEqual(isAndroid ? { track: 'sound', codec } : null);
});

test('a picture that the phone cannot decode is named, and still measured', async () => {
  expect(await probe(recording('oddSize', { decodable: false }))).toMatchObject({
    width: 321,
    unsupported: { track: 'picture', codec: 'VP9' },
  });
});

test.each(['', 'Minutes of the meeting'])('a file that holds %j is not a video', async (text) => {
  await expect(probe({ bytes: Buffer.from(text) })).rejects.toMatchObject({ fault: 'notVideo' });
});
