import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { colour } from '../utils/theme/colour';
import type { ColourRole } from '../utils/theme/colours';

interface ProgressBarProps {
  label: string;
  percent: number;
  role?: 'progressbar' | 'meter';
  track?: ColourRole;
}

export function ProgressBar({
  label,
  percent,
  role = 'progressbar',
  track = 'surfaceHigh',
}: ProgressBarProps): ReactNode {
  return (
    <Track
      accessible
      role={role}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      $track={track}
    >
      <Done style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View<{ $track: ColourRole }>`
  border-radius: 4px;
  background-color: ${({ theme, $track }) => theme.colours[$track]};
`;

const Done = styled.View`
  min-width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${colour('primary')};
`;
