import { expect, test } from 'vitest';

import { readAccount } from './account.ts';

test.each([
  [' Developer@Example.COM ', 'email', 'developer@example.com'],
  ['mailto:developer@example.com', 'email', 'developer@example.com'],
  ['R&D@example.com', 'email', 'r&d@example.com'],
  ['lead@example.xn--p1ai', 'email', 'lead@example.xn--p1ai'],
  ['+1 (202) 555-0143', 'phone', '+12025550143'],
  ['0044 (0)20 7946.0958', 'phone', '+442079460958'],
  ["'+12025550143", 'phone', '+12025550143'],
  ['\u202a+1\u00a0202\u2011555\u20110143\u202c', 'phone', '+12025550143'],
  ['Slack: U024BE7LH', 'provider', 'slack:U024BE7LH'],
])('%j is the %s account %s', (text, kind, name) => {
  expect(readAccount(text)).toEqual({ kind, name });
});

test.each([
  '',
  '@developer',
  'developer@example',
  '2025550143',
  '020 7946 0958',
  '4.42079E+11',
  'one@example.com, two@example.com',
])('%j names no one account', (text) => {
  expect(readAccount(text)).toBeNull();
});
