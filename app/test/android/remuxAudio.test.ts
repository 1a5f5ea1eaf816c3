import { KB, MB } from '@shiftreel/core';

import { clipBytes } from '../../../test/clips/clips';
import { inspectVideo, readAudioBytes } from '../../../test/support/inspectVideo';
import { Shiftreel } from '../native/androidModule';
import { pass, passUntil } from '../native/clock';
import { appFiles, disk, freeBytes } from '../native/disk';
import { handles } from '../native/fileSystem';
import { minimize } from '../native/lifecycle';
import { filesLeft, HALF, type PhoneApp, signedInApp, TODAY } from '../support/PhoneApp';
import { PCM_AUDIO, PLAIN_AAC, recording } from '../support/recording';

const OPUS_AUDIO = { ...PLAIN_AAC, mimeType: 'audio/opus', aacProfile: null };
const pcmVideo = recording('pcm', { size: MB, sound: PCM_AUDIO });

let app: PhoneApp;
beforeEach(async () => {
  app = await signedInApp();
});
afterEach(() => jest.restoreAllMocks());

/** Calls `callback` at the first native delay during which the remuxer's temporary file exists. */
function runDuringRemux(callback: () => void) {
  const { delay } = Shiftreel;
  const delaySpy = jest.spyOn(Shiftreel, 'delay').mockImplementation((ms) => {
    if (appFiles().some((uri) => uri.includes('/scratch/'))) {
      delaySpy.mockRestore();
      callback();
    }
    return delay(ms);
  });
}

test.each([
  ['PCM', 'pcm', PCM_AUDIO],
  ['Opus', 'noDuration', OPUS_AUDIO],
  ['AAC that Android reports as HE-AAC', 'mono', { ...PLAIN_AAC, aacProfile: 5 }],
  ['AAC that Android reports at 96 kHz', 'mono', { ...PLAIN_AAC, sampleRate: 96_000 }],
  ['a track that MediaExtractor does not list', 'pcm', null],
])('the audio packets of %s are copied into the compressed video', async (_, clipName, sound) => {
  await app.addVideo(recording(clipName, { size: MB, sound }), HALF);
  await app.reach('Uploaded');

  const expectedAudio = await readAudioBytes(clipBytes(clipName));
  expect((await readAudioBytes(app.uploaded)).equals(expectedAudio)).toBe(true);
});

test('both tracks of the remuxed video have the duration of the original', async () => {
  await app.addVideo(pcmVideo, HALF);
  await app.reach('Uploaded');

  expect(await inspectVideo(app.uploaded)).toMatchObject({
    picture: { codec: 'avc', durationSec: expect.closeTo(3) },
    sound: { codec: 'pcm-s16', durationSec: expect.closeTo(3) },
  });
});

test('video that starts after its audio keeps its offset', async () => {
  await app.addVideo(recording('delayedVideo', { size: MB, sound: OPUS_AUDIO }), HALF);
  await app.reach('Uploaded');

  expect(await inspectVideo(app.uploaded)).toMatchObject({
    picture: { durationSec: expect.closeTo(4.5, 1) },
    sound: { durationSec: expect.closeTo(4.5, 1) },
  });
});

test('the remux completes in the background with JS timers frozen', async () => {
  await app.addVideo(pcmVideo, HALF);
  minimize();

  await pass(30_000);

  expect(app.job.stage.state).toBe('Uploaded');
});

test('a cancel during the remux leaves no file or open handle', async () => {
  runDuringRemux(() => app.workspace.outbox.cancel(TODAY));

  await app.addVideo(pcmVideo, HALF);
  await passUntil(() => app.job === undefined);
  await pass(1000);

  expect(filesLeft()).toEqual([]);
  expect(handles.open).toBe(0);
});

test('a full disk during the remux fails the job with the cause', async () => {
  runDuringRemux(() => (disk.capacity -= freeBytes() - KB));

  await app.addVideo(pcmVideo, HALF);
  await app.reach('Failed');

  expect(app.shownJob.note).toMatch(/space/);
});
