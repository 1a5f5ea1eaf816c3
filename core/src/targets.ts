import { type Parsed, readDecimal } from './parsed.ts';
import { formatSize, MB, PLATFORM_LIMIT_BYTES } from './sizes.ts';

export const COMPRESSION_MODES = ['PlatformLimit', 'Megabytes', 'Percent'] as const;
export type CompressionMode = (typeof COMPRESSION_MODES)[number];

export interface SizeChoice {
  mode: CompressionMode;
  /** Percent in Percent mode, otherwise megabytes. */
  modeValue: number;
}

export const PLATFORM_LIMIT_CHOICE: SizeChoice = {
  mode: 'PlatformLimit',
  modeValue: PLATFORM_LIMIT_BYTES / MB,
};

export function targetBytesFor({ mode, modeValue }: SizeChoice, originalBytes: number): number {
  const wanted: Record<CompressionMode, number> = {
    PlatformLimit: PLATFORM_LIMIT_BYTES,
    Megabytes: modeValue * MB,
    Percent: (originalBytes * modeValue) / 100,
  };
  return Math.floor(Math.min(wanted[mode], PLATFORM_LIMIT_BYTES));
}

/** The smallest round choice in this mode whose target is at least `bytes`. */
export function choiceCovering(bytes: number, mode: CompressionMode, originalBytes: number): SizeChoice {
  if (mode === 'Percent') return { mode, modeValue: Math.min(100, Math.ceil((bytes * 100) / originalBytes)) };
  return { mode: 'Megabytes', modeValue: Math.ceil(Math.min(bytes, originalBytes) / MB) };
}

export function parseMegabytes(text: string, originalBytes: number): Parsed<number> {
  const digits = text.replace(/mb\s*$/i, '').trim();
  if (/^\d{1,3}[.,]\d{3}$/.test(digits)) {
    return { ok: false, message: 'Leave out the thousands separator, or use at most two decimals' };
  }
  const value = readDecimal(digits);
  if (Number.isNaN(value)) return { ok: false, message: 'Enter a size in megabytes' };
  if (value < 1) return { ok: false, message: 'Enter at least 1 MB' };
  // The original's size is shown rounded, so typing what is shown must be accepted.
  if (value > Math.ceil(originalBytes / MB)) {
    return { ok: false, message: `The original is only ${formatSize(originalBytes)}` };
  }
  return { ok: true, value };
}

export function parsePercent(text: string): Parsed<number> {
  const value = readDecimal(text.replace(/%\s*$/, '').trim());
  return value >= 1 && value <= 100
    ? { ok: true, value }
    : { ok: false, message: 'Enter a percentage from 1 to 100' };
}
