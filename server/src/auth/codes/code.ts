import { randomInt } from 'node:crypto';

export const CODE_MINUTES = 10;

const CROCKFORD_BASE32 = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHARACTERS = new RegExp(`^[${CROCKFORD_BASE32}]{10}$`);

const withDash = (characters: string): string => `${characters.slice(0, 5)}-${characters.slice(5)}`;

export function newCode(): string {
  return withDash(Array.from({ length: 10 }, () => CROCKFORD_BASE32.charAt(randomInt(32))).join(''));
}

/** A code as typed, in its one spelling, or null if it cannot be a code. O reads as 0, and I and L as 1. */
export function readCode(text: string): string | null {
  const characters = text
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  return CHARACTERS.test(characters) ? withDash(characters) : null;
}
