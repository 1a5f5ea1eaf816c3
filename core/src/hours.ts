import { type Parsed, readDecimal } from './parsed.ts';

/** Quarters are exact in binary floating point, so sums of hours need no rounding. */
export const HOURS_STEP = 0.25;
export const MAX_DAY_HOURS = 24;

const CLOCK = /^(\d*):([0-5]\d)$/;
const HOURS_AND_MINUTES = /^([\d.,]+)(?:h|hrs?|hours?)(?:([0-5]?\d)(?:m|mins?|minutes?)?)?$/;
const MINUTES = /^(\d+)(?:m|mins?|minutes?)$/;

export function isQuarterHours(hours: number): boolean {
  return Number.isInteger(hours / HOURS_STEP);
}

function readHours(text: string): number {
  const [, minutesOnly] = MINUTES.exec(text) ?? [];
  if (minutesOnly) return Number(minutesOnly) / 60;

  const [, hours = text, minutes = '0'] = CLOCK.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? [];
  return readDecimal(hours || '0') + Number(minutes) / 60;
}

/** Reads `1.5`, `1,5`, `1:30`, `90m` and `1h 30m` alike. An empty field is 0. Nothing is rounded. */
export function parseHours(text: string): Parsed<number> {
  // Only spaces beside a unit go: "1 5" must not become 15.
  const value = readHours(
    text
      .trim()
      .toLowerCase()
      .replace(/\s*([a-z]+)\s*/g, '$1'),
  );
  if (Number.isNaN(value)) return { ok: false, message: 'Enter hours like 1.5, 1:30 or 90m' };
  if (value > MAX_DAY_HOURS) return { ok: false, message: `A day has only ${MAX_DAY_HOURS} hours` };
  if (!isQuarterHours(value)) return { ok: false, message: 'Use quarter hours, like 1.25 or 1:15' };
  return { ok: true, value };
}

export function formatHours(hours: number): string {
  return `${hours} h`;
}

export function totalHours(lines: readonly { hours: number }[]): number {
  return lines.reduce((sum, line) => sum + line.hours, 0);
}
