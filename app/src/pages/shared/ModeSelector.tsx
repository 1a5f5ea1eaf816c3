import type { CompressionMode } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Segments } from '../../components/Segments';

const MODES = [
  { value: 'PlatformLimit', label: 'Platform limit' },
  { value: 'Megabytes', label: 'Megabytes' },
  { value: 'Percent', label: 'Percent' },
] as const;

interface ModeSelectorProps {
  label: string;
  value: CompressionMode;
  onChange: (mode: CompressionMode) => void;
}

export function ModeSelector(props: ModeSelectorProps): ReactNode {
  return <Segments options={MODES} {...props} />;
}
