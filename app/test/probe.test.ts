import { createPhoneDevice } from '../src/utils/device/phone/createPhoneDevice';
import { appFiles, DOCUMENTS, type StoredFile, writeFile } from './native/disk';
import { handles } from './native/fileSystem';
import { isAndroid } from './native/lifecycle';
import { PCM_AUDIO, PLAIN_AAC, recording } from './support/recording';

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

test('PCM audio counts at its measured bitrate on Android', async () => {
  const { audioBitrate } = await probe(recording('pcm', { sound: PCM_AUDIO }));

  expect(audioBitrate).toBeCloseTo(isAndroid ? 11_025 * 16 * 2 : 128_000);
});

test('an audio codec that cannot be remuxed is unsupported on Android', async () => {
  const video = recording('pcm', { sound: { ...PCM_AUDIO, mimeType: 'audio/g711-mlaw' } });
  video.bytes.write('ulaw', video.bytes.indexOf('sowt'));

  const { unsupported } = await probe(video);

  expect(unsupported).toEqual(isAndroid ? { track: 'sound', codec: 'ULAW' } : null);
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
