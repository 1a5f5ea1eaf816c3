import { EARLIEST_DAY } from '@shiftreel/core';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { WEB_FONT_FAMILY } from '../../theme/typography';
import type { DateFieldProps } from '../Device';

export function DateField({ label, value, latest, invalid, onChange }: DateFieldProps): ReactElement {
  const { scheme, colours } = useTheme();
  return (
    <input
      type="date"
      required
      aria-label={label}
      aria-invalid={invalid}
      min={EARLIEST_DAY}
      max={latest}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 52,
        padding: '0 14px',
        border: `1px solid ${invalid ? colours.error : colours.outline}`,
        borderRadius: 14,
        outlineColor: invalid ? colours.error : colours.primary,
        background: 'none',
        color: colours.onSurface,
        colorScheme: scheme,
        font: `1rem ${WEB_FONT_FAMILY}`,
      }}
    />
  );
}
