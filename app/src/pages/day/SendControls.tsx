import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Send } from '../../components/icons';
import { Text } from '../../components/Text';
import type { DayFacts } from '../../utils/days/DayFacts';
import { pendingItems, planSend } from '../../utils/days/planSend';
import { sendDay } from '../../utils/days/sendDay';
import { lastSubmitted } from '../../utils/days/submissions';
import type { OpenReport } from '../../utils/report/useReport';
import { useWorkspace } from '../../utils/services/WorkspaceContext';
import { PendingSend } from './PendingSend';

export function SendControls({ day, report }: { day: DayFacts; report: OpenReport | undefined }): ReactNode {
  const workspace = useWorkspace();
  const [warning, setWarning] = useState<string | null>(null);
  const plan = planSend(day, report?.faults.length === 0 ? report.report : undefined);
  const isPending = Object.values(pendingItems(day)).includes(true);
  const isCorrection = plan.report && lastSubmitted(day.submissions, 'Report');
  const send = (): void => void sendDay(workspace, day.date, plan);

  return (
    <>
      {isPending && <PendingSend day={day} hint={plan.hint} />}
      {!isPending && plan.hint !== null && (
        <Text $type="detail" $centred>
          {plan.hint}
        </Text>
      )}
      <Button
        label={plan.label}
        icon={Send}
        tone={plan.report?.status.state === 'Sent' ? 'tonal' : 'primary'}
        disabled={!plan.enabled}
        onPress={plan.warning === null ? send : () => setWarning(plan.warning)}
      />
      {warning !== null && (
        <Dialog
          title={warning}
          text={
            isCorrection
              ? 'This report replaces the earlier one, and management is told that it is a correction.'
              : 'This video is added to the one you sent.'
          }
          confirm={{ label: 'Send again', onPress: send }}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
