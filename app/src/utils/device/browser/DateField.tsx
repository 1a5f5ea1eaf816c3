import { EARLIEST_DAY, isDay, isFutureDay } from '@shiftreel/core';
import { type ReactElement, useState } from 'react';
import { useTheme } from 'styled-components/native';

import { FONTS } from '../../theme/typography';
import type { DateFieldProps } from '../Device';

export function DateField({ label, value, latest, onChange }: DateFieldProps): ReactElement {
  const { scheme, colours } = useTheme();
  // A date that is being typed passes through ones that are incomplete or lie in the future.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  const change = (text: string): void => {
    const isAllowed = isDay(text) && !isFutureDay(text, latest);
    setUnfinished(isAllowed ? null : text);
    if (isAllowed) onChange(text);
  };

  return (
    <input
      type="date"
      required
      aria-label={label}
      aria-invalid={unfinished !== null}
      min={EARLIEST_DAY}
      max={latest}
      value={unfinished ?? value}
      onChange={(event) => change(event.target.value)}
      onBlur={() => setUnfinished(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 52,
        padding: '0 14px',
        border: `1px solid ${unfinished === null ? colours.outline : colours.error}`,
        borderRadius: 14,
        outlineColor: unfinished === null ? colours.primary : colours.error,
        background: 'none',
        color: colours.onSurface,
        colorScheme: scheme,
        font: `1rem ${FONTS.regular}`,
      }}
    />
  );
}
