import { MB } from '@shiftreel/core';

import { clipBytes, type ClipName, clipPath, holdsPosition, paddedClip } from '../clips/clips.ts';
import { inspectVideo, mediaDigest } from '../support/inspectVideo.ts';
import { test as base, expect } from './fixtures.ts';
import type { Size, VideoFile } from './support/AppDriver.ts';

const test = base.extend<{ throughApp: (file: VideoFile, size: Size) => Promise<Buffer> }>({
  throughApp: ({ app, site, employee }, use) =>
    use(async (file, size) => {
      await app.startVideo(file, size);
      await expect(app.videoSection).toContainText('Uploaded');
      const [stored] = await site.storedVideos(employee);
      return stored;
    }),
});

const USUAL = { width: 320, height: 180, rotation: 0, frames: 90 };

const KINDS: [ClipName, typeof USUAL][] = [
  ['sixtyFps', USUAL],
  ['variableRate', { ...USUAL, frames: 42 }],
  ['rotated', { ...USUAL, width: 180, height: 320, rotation: 90 }],
  ['oddSize', USUAL],
  ['silent', USUAL],
  ['mono', USUAL],
  ['pcm', USUAL],
  ['heavySound', USUAL],
  ['noDuration', USUAL],
  ['indexAtEnd', USUAL],
];

function h264WithSound(seconds: number, picture: object) {
  const durationSec = expect.closeTo(seconds, 1);
  return { picture: { codec: 'avc', durationSec, ...picture }, sound: { codec: 'aac', durationSec } };
}

for (const [name, picture] of KINDS) {
  test(`${name} nearly fills its target, upright, whole and with its sound`, async ({ throughApp }) => {
    const stored = await throughApp(clipPath(name), { percent: 80 });

    const expected = h264WithSound(3, picture);
    expect(await inspectVideo(stored)).toEqual(name === 'silent' ? { ...expected, sound: null } : expected);
    const share = stored.length / (0.8 * clipBytes(name).length);
    expect(share).toBeLessThanOrEqual(1);
    expect(share).toBeGreaterThanOrEqual(0.85);
  });
}

test('a video that is encoded in several sections has each frame once', async ({ throughApp }) => {
  const stored = await throughApp(paddedClip('halfMinute', 2 * MB), { megabytes: 1.1 });

  expect(await inspectVideo(stored)).toMatchObject(h264WithSound(30, { width: 160, frames: 300 }));
  expect(stored.length).toBeLessThanOrEqual(1.1 * MB);
});

test('near the floor the picture shrinks to fit, and Day shows its real size', async ({
  app,
  throughApp,
}) => {
  const stored = await throughApp(clipPath('ordinary'), { percent: 14 });

  const video = await inspectVideo(stored);
  expect(video).toMatchObject(h264WithSound(6, { frames: 180 }));
  expect(video.picture.width).toBeLessThan(640);
  expect(stored.length).toBeLessThanOrEqual(0.14 * clipBytes('ordinary').length);
  await expect(app.videoSection).toContainText(`${video.picture.width} × ${video.picture.height}`);
});

test('a compressed video leaves its position behind', async ({ throughApp }) => {
  const stored = await throughApp(paddedClip('gpsXyz', MB), { percent: 10 });

  expect(await inspectVideo(stored)).toMatchObject(h264WithSound(1, { frames: 30 }));
  expect(holdsPosition(stored)).toBe(false);
});

test('an original that fits goes bit for bit, but for its position', async ({ throughApp }) => {
  const stored = await throughApp(clipPath('gpsKeyed'), 'Platform limit');

  expect([holdsPosition(clipBytes('gpsKeyed')), holdsPosition(stored)]).toEqual([true, false]);
  expect(await mediaDigest(stored)).toBe(await mediaDigest(clipBytes('gpsKeyed')));
});

test('an original with GPS subtitles is uploaded without its position', async ({ throughApp }) => {
  const stored = await throughApp(clipPath('gpsSubtitles'), 'Platform limit');

  expect(holdsPosition(stored)).toBe(false);
  expect(await mediaDigest(stored)).toBe(await mediaDigest(clipBytes('gpsSubtitles')));
});
