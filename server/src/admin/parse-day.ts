import { type Day, isDay } from '@shiftreel/core';
import { InvalidArgumentError } from 'commander';

/** Reads a date argument. The year comes first, because 01/02/2027 is another day in another country. */
export function parseDay(text: string): Day {
  const day = text
    .trim()
    .split(/[-/.]/)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  if (!isDay(day))
    throw new InvalidArgumentError('Expected a real date with the year first, like 2027-01-31.');
  return day;
}
