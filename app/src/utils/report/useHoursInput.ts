import { formatHours, HOURS_STEP, MAX_DAY_HOURS, parseHours } from '@shiftreel/core';
import { useState } from 'react';

export interface HoursInput {
  text: string;
  error: string | null;
  type: (text: string) => void;
  /** Writes well-typed text in the usual way. Faulty text stays, to be mended. */
  leave: () => void;
  /** Null at the end of the range. */
  less: (() => void) | null;
  more: (() => void) | null;
}

interface Typed {
  text: string;
  hours: number;
  error: string | null;
}

/** Faulty text counts as no hours, so that an earlier value is never sent in its place. */
export function useHoursInput(hours: number, onChange: (hours: number) => void): HoursInput {
  const [lastTyped, setTyped] = useState<Typed | null>(null);
  const typed = lastTyped?.hours === hours ? lastTyped : null;
  const step = (by: number) => (): void => {
    setTyped(null);
    onChange(hours + by);
  };
  return {
    text: typed?.text ?? (hours > 0 ? formatHours(hours) : ''),
    error: typed?.error ?? null,
    type(text) {
      const parsed = parseHours(text);
      const read = parsed.ok ? { hours: parsed.value, error: null } : { hours: 0, error: parsed.message };
      setTyped({ text, ...read });
      onChange(read.hours);
    },
    leave() {
      if (!typed?.error) setTyped(null);
    },
    less: hours > 0 ? step(-HOURS_STEP) : null,
    more: hours < MAX_DAY_HOURS ? step(HOURS_STEP) : null,
  };
}
