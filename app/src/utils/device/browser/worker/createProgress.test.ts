import { expect, test } from 'vitest';

import { createProgress } from './createProgress';

test.each([
  ['encoded sound keeps the progress alive after the last frame', true, [0.45, 0.9, 0.95, 1]],
  ['copied sound does not count', false, [0.5, 1]],
])('%s', (_, encodesSound, expected) => {
  const reported: number[] = [];
  const progress = createProgress(encodesSound, (fraction) => reported.push(fraction));

  for (const fraction of [0.5, 0.5001, 1]) progress.picture(fraction);
  for (const fraction of [0.5, 1]) progress.sound(fraction);

  expect(reported).toEqual(expected);
});
