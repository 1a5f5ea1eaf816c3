import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import {
  Check,
  CircleAlert,
  CircleDashed,
  CircleX,
  type Glyph,
  Loader,
  Pencil,
} from '../../components/icons';
import type { DayStatus } from '../../utils/days/dayStatus';
import type { Tone } from '../../utils/theme/tones';

const BADGES: Record<DayStatus, { label: string; icon: Glyph; tone?: Tone }> = {
  NotStarted: { label: 'Not started', icon: CircleDashed },
  Draft: { label: 'Draft', icon: Pencil },
  InProgress: { label: 'In progress', icon: Loader, tone: 'primary' },
  Sent: { label: 'Sent', icon: Check, tone: 'success' },
  PartlySent: { label: 'Partly sent', icon: CircleAlert, tone: 'warning' },
  Failed: { label: 'Failed', icon: CircleX, tone: 'error' },
};

interface StatusBadgeProps {
  status: DayStatus;
  /** For the statuses that have no colour: whichever stands out from what lies behind. */
  quietTone?: Tone;
}

export function StatusBadge({ status, quietTone = 'plain' }: StatusBadgeProps): ReactNode {
  return <Badge tone={quietTone} {...BADGES[status]} />;
}
