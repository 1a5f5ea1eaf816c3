import type { Day } from '@shiftreel/core';
import { memo, type ReactNode, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { Pencil } from '../../components/icons';
import { dayFacts } from '../../utils/days/DayFacts';
import { hasUnsentCorrection } from '../../utils/days/dayStatus';
import { useDerivedFromDays } from '../../utils/days/useDerivedFromDays';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

/** Says that a sent report has been changed since, and offers the way back to it. */
export const CorrectionBanner = memo(function CorrectionBanner({ date }: { date: Day }): ReactNode {
  const { drafts } = useWorkspace();
  const [isAsking, setIsAsking] = useState(false);
  if (!useDerivedFromDays((workspace) => hasUnsentCorrection(dayFacts(workspace, date)))) return null;
  return (
    <>
      <Banner
        icon={Pencil}
        text="Edited after sending"
        action={{ label: 'Discard changes', onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <Dialog
          title="Discard your changes?"
          text="The report goes back to the one you sent."
          confirm={{ label: 'Discard', onPress: () => drafts.discard(date) }}
          destructive
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
});
