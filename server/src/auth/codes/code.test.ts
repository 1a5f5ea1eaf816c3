import fc from 'fast-check';
import { expect, test } from 'vitest';

import { newCode, readCode } from './code.ts';

const CODE = /^[0-9A-HJKMNP-TV-Z]{5}-[0-9A-HJKMNP-TV-Z]{5}$/;

test('new codes have the one shape and use all 32 characters', () => {
  const codes = Array.from({ length: 500 }, newCode);

  expect(codes.filter((code) => !CODE.test(code))).toEqual([]);
  expect(new Set(codes.join('').replaceAll('-', '')).size).toBe(32);
});

test('case, spaces and dashes do not matter', () => {
  const slips = fc.array(fc.tuple(fc.boolean(), fc.constantFrom('', ' ', '-', '–')), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(fc.stringMatching(CODE), slips, (code, slipsByPlace) => {
      const characters = code.replace('-', '');
      const typed = slipsByPlace.map(
        ([small, gap], place) => (small ? characters[place].toLowerCase() : characters[place]) + gap,
      );
      expect(readCode(typed.join(''))).toBe(code);
    }),
  );
});

test('letters that look like digits are read as those digits', () => {
  expect(readCode('OoIiL-l2345')).toBe('00111-12345');
});

test.each(['', 'ABCDE-1234', 'ABCDE-123456', 'ABCDE-1234U'])('"%s" is no code', (text) => {
  expect(readCode(text)).toBeNull();
});
