import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFrameFilter, planSections } from './planSections';

function footage(seconds: number, fps: number, keyFrameGapSec = 1) {
  return Array.from({ length: seconds * fps }, (_, index) => ({
    timestamp: index / fps,
    duration: 1 / fps,
    isKey: index % (keyFrameGapSec * fps) === 0,
    bytes: 100,
  }));
}

test.each([
  [24, 24],
  [30, 30],
  [50, 25],
  [60, 30],
  [120, 30],
])('of %i frames a second, %i are kept', (fps, kept) => {
  expect(footage(1, fps).filter(createFrameFilter())).toHaveLength(kept);
});

test('the frame on which a burst comes to rest is kept', () => {
  const burst = [
    { timestamp: 0, duration: 0.01 },
    { timestamp: 0.01, duration: 0.01 },
    { timestamp: 0.02, duration: 5 },
  ];

  expect(burst.map(createFrameFilter())).toEqual([true, false, true]);
});

test('sections begin at key frames', () => {
  expect(planSections(footage(30, 60, 3), 0, 3)).toEqual([
    { startSec: 0, endSec: 12, frames: 360, sourceBytes: 72_000 },
    { startSec: 12, endSec: 21, frames: 270, sourceBytes: 54_000 },
    { startSec: 21, endSec: 30, frames: 270, sourceBytes: 54_000 },
  ]);
});

test.each([
  { seconds: 70, lanes: 1, sections: 7 },
  { seconds: 70, lanes: 3, sections: 6 },
  { seconds: 70, lanes: 4, sections: 8 },
  { seconds: 10, lanes: 4, sections: 2 },
  { seconds: 7, lanes: 4, sections: 1 },
])('$seconds s on $lanes lanes make $sections sections', ({ seconds, lanes, sections }) => {
  expect(planSections(footage(seconds, 30), 0, lanes)).toHaveLength(sections);
});

test('frames that a trim hides are left out', () => {
  expect(planSections(footage(4, 4), 1.1, 1)).toEqual([
    { startSec: 1.1, endSec: 4, frames: 12, sourceBytes: 1200 },
  ]);
});

test('for any timing, sections have frames and cover the picture without gap or overlap', () => {
  const frame = fc.record({ ms: fc.oneof(fc.nat(50), fc.nat(20_000)), isKey: fc.boolean() });
  fc.assert(
    fc.property(
      fc.nat(20),
      fc.array(frame, { minLength: 1, maxLength: 100, size: 'max' }),
      (delay, timings) => {
        let clock = delay;
        const frames = timings.map(({ ms, isKey }) => {
          const timestamp = clock;
          clock += ms / 1000;
          return { timestamp, duration: ms / 1000, isKey, bytes: 1 };
        });
        const sections = planSections(frames, 0, 3);

        expect(sections.map(({ startSec }) => startSec)).toEqual([
          0,
          ...sections.slice(0, -1).map(({ endSec }) => endSec),
        ]);
        expect(sections.at(-1).endSec).toBeCloseTo(clock, 1);
        expect(
          sections.filter((section) => section.frames === 0 || section.endSec <= section.startSec),
        ).toEqual([]);
        expect(sections.reduce((sum, { sourceBytes }) => sum + sourceBytes, 0)).toBe(frames.length);
      },
    ),
  );
});
