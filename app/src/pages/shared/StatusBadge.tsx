import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Check, CircleAlert, CircleDashed, CircleX, Loader, Pencil } from '../../components/icons';
import type { DayStatus } from '../../utils/days/dayStatus';

const BADGES: Record<DayStatus, BadgeProps> = {
  NotStarted: { label: 'Not started', icon: CircleDashed, tone: 'neutral' },
  Draft: { label: 'Draft', icon: Pencil, tone: 'neutral' },
  InProgress: { label: 'In progress', icon: Loader, tone: 'primary' },
  Sent: { label: 'Sent', icon: Check, tone: 'success' },
  PartlySent: { label: 'Partly sent', icon: CircleAlert, tone: 'warning' },
  Failed: { label: 'Failed', icon: CircleX, tone: 'error' },
};

export function StatusBadge({ status }: { status: DayStatus }): ReactNode {
  return <Badge {...BADGES[status]} />;
}
