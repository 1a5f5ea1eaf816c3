import {
  type CompressionMode,
  MB,
  type Parsed,
  parseMegabytes,
  parsePercent,
  PLATFORM_LIMIT_CHOICE,
  type SizeChoice,
} from '@shiftreel/core';

import type { Preferences } from '../preferences/Preferences';

/** Compression setup as typed. Each mode keeps its own text. */
export interface SizeForm {
  mode: CompressionMode;
  megabytes: string;
  percent: string;
}

export function defaultSizeForm(
  { defaultMode, megabytes, percent }: Preferences,
  originalBytes: number,
): SizeForm {
  return {
    mode: defaultMode,
    // The last size, unless this video is smaller: a form should not open on an error.
    megabytes: String(Math.min(megabytes, Math.ceil(originalBytes / MB))),
    percent: String(percent),
  };
}

export function formShowing({ mode, modeValue }: SizeChoice): Partial<SizeForm> {
  if (mode === 'PlatformLimit') return { mode };
  return mode === 'Percent' ? { mode, percent: String(modeValue) } : { mode, megabytes: String(modeValue) };
}

export function readSizeForm(
  { mode, megabytes, percent }: SizeForm,
  originalBytes: number,
): Parsed<SizeChoice> {
  if (mode === 'PlatformLimit') return { ok: true, value: PLATFORM_LIMIT_CHOICE };
  const parsed = mode === 'Percent' ? parsePercent(percent) : parseMegabytes(megabytes, originalBytes);
  return parsed.ok ? { ok: true, value: { mode, modeValue: parsed.value } } : parsed;
}
