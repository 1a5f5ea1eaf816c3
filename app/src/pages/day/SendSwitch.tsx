import type { ReactNode } from 'react';

import { SwitchRow } from '../../components/SwitchRow';
import type { DayFacts } from '../../utils/days/DayFacts';
import { pendingItems } from '../../utils/days/planSend';
import { switchItem } from '../../utils/days/switchItem';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

const SWITCHES = { video: 'sendVideo', report: 'sendReport' } as const;

/** Locked once Send has been pressed for its item, since switching it off would not take that back. */
export function SendSwitch({ day, item }: { day: DayFacts; item: keyof typeof SWITCHES }): ReactNode {
  const workspace = useWorkspace();
  return (
    <SwitchRow
      label={`Send ${item}`}
      value={day.switches[SWITCHES[item]]}
      disabled={pendingItems(day)[item]}
      onChange={(on) => switchItem(workspace, day.date, SWITCHES[item], on)}
    />
  );
}
