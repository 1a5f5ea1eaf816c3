import { MB, PLATFORM_LIMIT_CHOICE } from '@shiftreel/core';
import { expect, it } from 'vitest';

import { planJob } from './planJob';

const hevc = {
  bytes: 300 * MB,
  durationSec: 600,
  width: 1920,
  height: 1080,
  audioBitrate: 128_000,
  unsupported: { track: 'picture', codec: 'HEVC' },
};

it('uploads a video that the device cannot decode as it is, when it fits', () => {
  expect(planJob(hevc, PLATFORM_LIMIT_CHOICE).plan).toMatchObject({
    encoding: null,
    predictedBytes: 300 * MB,
  });
});

it('refuses to compress it, with the cause, and offers the original where that is allowed', () => {
  expect(planJob(hevc, { mode: 'Percent', modeValue: 50 }).obstacle).toEqual({
    message: "This device can't compress the video's HEVC picture, but it can be sent as it is",
    offer: PLATFORM_LIMIT_CHOICE,
  });
  expect(planJob({ ...hevc, bytes: 900 * MB }, PLATFORM_LIMIT_CHOICE).obstacle).toEqual({
    message: "This device can't compress the video's HEVC picture, and the video is over the 500 MB limit",
    offer: null,
  });
});
