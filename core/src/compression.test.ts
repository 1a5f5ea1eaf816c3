import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { AUDIO_BITRATE, freeSpaceNeeded, planCompression, planRetry, targetThatFits } from './compression.ts';
import { MB, PLATFORM_LIMIT_BYTES } from './sizes.ts';
import { choiceCovering, PLATFORM_LIMIT_CHOICE, targetBytesFor } from './targets.ts';

const video = (overrides = {}) => ({
  bytes: 800 * MB,
  durationSec: 600,
  width: 3840,
  height: 2160,
  audioBitrate: AUDIO_BITRATE,
  ...overrides,
});

const anyVideo = fc.record({
  bytes: fc.integer({ min: MB, max: 20_000 * MB }),
  durationSec: fc.double({ min: 0.2, max: 6 * 3600, noNaN: true }),
  width: fc.integer({ min: 64, max: 7680 }),
  height: fc.integer({ min: 64, max: 7680 }),
  audioBitrate: fc.constantFrom(0, 64_000, AUDIO_BITRATE, 320_000),
});
const anyTarget = fc.integer({ min: 1, max: PLATFORM_LIMIT_BYTES });

describe('acceptance checks, with the numbers of the specification', () => {
  it('1. Platform-limit compression: 1.2 GB and 10 minutes is predicted within 500 MB', () => {
    const source = video({ bytes: Math.round(1.2 * 1024 * MB) });
    const plan = planCompression(source, targetBytesFor(PLATFORM_LIMIT_CHOICE, source.bytes));
    expect(plan.predictedBytes / MB).toBeCloseTo(485, 2);
    expect(plan.encoding).toEqual({ videoBitrate: 6_652_791, width: 3840, height: 2160 });
  });

  it('2. Percent mode: 25% of 800 MB is about 200 MB', () => {
    const plan = planCompression(video(), targetBytesFor({ mode: 'Percent', modeValue: 25 }, 800 * MB));
    expect(plan.predictedBytes / MB).toBeCloseTo(194, 2);
    expect(plan.encoding).toMatchObject({ width: 1920, height: 1080 });
  });

  it('3. Target too small: 5 MB for 60 minutes', () => {
    const plan = planCompression(video({ durationSec: 3600 }), 5 * MB);
    expect(plan.kind).toBe('tooSmall');
    expect(choiceCovering(plan.smallestTargetBytes, 'Megabytes', 800 * MB).modeValue).toBe(123);
  });
});

describe('planCompression', () => {
  it('keeps an original that fits, even where an encode would be too small', () => {
    const source = video({ bytes: 4 * MB, durationSec: 3600 });
    expect(planCompression(source, 4 * MB)).toEqual({ kind: 'original', predictedBytes: 4 * MB });
  });

  it('names the short side in 720p, for an upright video too', () => {
    const plan = planCompression(video({ width: 2160, height: 3840 }), 50 * MB);
    expect(plan.encoding).toMatchObject({ width: 720, height: 1280 });
  });

  it('takes heavy sound off the picture and keeps the total', () => {
    const usual = planCompression(video(), 100 * MB);
    const heavy = planCompression(video({ audioBitrate: 320_000 }), 100 * MB);
    expect(usual.encoding.videoBitrate - heavy.encoding.videoBitrate).toBe(192_000);
    expect(heavy.predictedBytes).toBe(usual.predictedBytes);
  });

  it('offers nothing for a video too long for the platform', () => {
    const plan = planCompression(video({ durationSec: 5 * 3600 }), PLATFORM_LIMIT_BYTES);
    expect(plan).toEqual({ kind: 'tooSmall', smallestTargetBytes: null });
  });

  it('never predicts past the target, never enlarges, and keeps sides even and in proportion', () => {
    fc.assert(
      fc.property(anyVideo, anyTarget, (source, target) => {
        const plan = planCompression(source, target);
        fc.pre(plan.kind === 'encode');
        const { width, height } = plan.encoding;
        expect(plan.predictedBytes).toBeLessThanOrEqual(target);
        expect([width % 2, height % 2]).toEqual([0, 0]);
        expect(width <= source.width && height <= source.height).toBe(true);
        expect(Math.abs(width / height / (source.width / source.height) - 1)).toBeLessThan(0.02);
      }),
    );
  });

  it('offers a smallest size that works in either mode', () => {
    fc.assert(
      fc.property(anyVideo, fc.constantFrom('Megabytes', 'Percent'), (source, mode) => {
        const { smallestTargetBytes } = planCompression(source, 1);
        fc.pre(smallestTargetBytes !== null);
        const target = targetBytesFor(choiceCovering(smallestTargetBytes, mode, source.bytes), source.bytes);
        expect(planCompression(source, target).kind).not.toBe('tooSmall');
      }),
    );
  });
});

describe('after an output that is too large', () => {
  const source = video({ width: 1280, height: 720, audioBitrate: 0 });
  const encoding = { videoBitrate: 1_000_000, width: 1280, height: 720 };

  it('re-encodes a near miss at 90% of the bitrate and the same size', () => {
    const retry = planRetry(source, { encoding, outputBytes: 103 * MB, targetBytes: 100 * MB });
    expect(retry).toEqual({ videoBitrate: 900_000, width: 1280, height: 720 });
  });

  it('also shrinks the picture for a wide miss', () => {
    const retry = planRetry(source, { encoding, outputBytes: 194 * MB, targetBytes: 100 * MB });
    expect(retry).toEqual({ videoBitrate: 900_000, width: 674, height: 380 });
  });

  it('offers a target above what came out, but no more than the original needs', () => {
    expect(targetThatFits(source, 100 * MB) / MB).toBeCloseTo(114.5, 1);
    expect(targetThatFits({ ...source, bytes: 105 * MB }, 100 * MB)).toBe(105 * MB);
    expect(targetThatFits(source, 490 * MB)).toBeNull();
  });
});

it('asks for 1.2 times the target in free space, and one more for an encoder that copies its output', () => {
  expect(freeSpaceNeeded(100 * MB, 1) / MB).toBeCloseTo(120);
  expect(freeSpaceNeeded(100 * MB, 2) / MB).toBeCloseTo(220);
});
