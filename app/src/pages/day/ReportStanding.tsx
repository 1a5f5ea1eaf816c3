import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Check, Pencil, WandSparkles } from '../../components/icons';
import { Remark } from '../../components/Remark';
import type { DayFacts } from '../../utils/days/DayFacts';
import { sendDay } from '../../utils/days/sendDay';
import { describeGaps } from '../../utils/report/reportGaps';
import type { OpenReport } from '../../utils/report/useReport';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

interface ReportStandingProps {
  day: DayFacts;
  open: OpenReport;
  onEdit: () => void;
}

/** Where the report stands, and the one tap that moves it on. */
export function ReportStanding({ day, open, onEdit }: ReportStandingProps): ReactNode {
  const workspace = useWorkspace();
  const { report, faults } = open;
  const { status } = report;
  const gaps = describeGaps(faults).join(' · ');
  const retry = {
    label: 'Retry report',
    onPress: (): void => void sendDay(workspace, day.date, { video: false, report }),
  };

  if (status.state === 'Sent') return null;
  if (status.state === 'Failed' && !gaps) return <Banner tone="error" text={status.message} action={retry} />;
  if (status.state === 'Ready' && !gaps) return <Remark kind="done" text="Ready" />;

  return (
    <>
      <Remark kind={status.state === 'Draft' ? 'lacking' : 'error'} text={gaps || 'Not marked Ready yet'} />
      <NextStep open={open} onEdit={onEdit} />
    </>
  );
}

function NextStep({ open, onEdit }: Omit<ReportStandingProps, 'day'>): ReactNode {
  if (open.canSuggestHours) {
    return (
      <Button label="Use suggested hours" icon={WandSparkles} tone="tonal" onPress={open.suggestAndFinish} />
    );
  }
  if (open.faults.length > 0)
    return <Button label="Finish report" icon={Pencil} tone="tonal" onPress={onEdit} />;
  return <Button label="Mark ready" icon={Check} tone="tonal" onPress={() => open.editor.markReady()} />;
}
