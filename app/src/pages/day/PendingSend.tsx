import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Clock } from '../../components/icons';
import { TextButton } from '../../components/TextButton';
import type { DayFacts } from '../../utils/days/DayFacts';
import { pendingItems } from '../../utils/days/planSend';
import { dueRequest } from '../../utils/jobs/SendIntent';
import { useProgress } from '../../utils/jobs/useProgress';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

/** A press of Send that has yet to be answered: what it waits for, and the ways out. */
export function PendingSend({ day, hint }: { day: DayFacts; hint: string | null }): ReactNode {
  const { date, intent, job } = day;
  const { outbox } = useWorkspace();
  const { waitingFor } = useProgress(date);
  const waitsForVideo = dueRequest(intent, job) === null;
  const reason = waitsForVideo ? hint : waitingFor?.title;
  if (!reason) return <Banner tone="highlight" icon={Clock} text="Sending…" />;

  return (
    <Banner
      tone="highlight"
      icon={Clock}
      title="Set to send"
      text={reason}
      action={{ label: 'Withdraw', onPress: () => void outbox.withdraw(date) }}
    >
      {waitsForVideo && pendingItems(day).report && (
        <TextButton
          label="Send report now"
          ink="onPrimaryContainer"
          onPress={() => void outbox.sendReportNow(date)}
        />
      )}
    </Banner>
  );
}
