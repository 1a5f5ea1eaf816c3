import { expect, test } from 'vitest';

import { formatDuration } from './formatDuration';

test.each([
  [0.2, '0:01'],
  [59.6, '1:00'],
  [600, '10:00'],
  [3605, '1:00:05'],
  [90_000, '25:00:00'],
])('%d seconds read as %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});
