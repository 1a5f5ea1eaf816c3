import { type ReactNode, useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { X } from '../../components/icons';
import type { DayFacts } from '../../utils/days/DayFacts';
import { reportGoesWithVideo } from '../../utils/jobs/SendIntent';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

export function CancelJobButton({ day }: { day: DayFacts }): ReactNode {
  const { outbox } = useWorkspace();
  const [isAsking, setIsAsking] = useState(false);
  const reportWaits = day.reportEnabled && reportGoesWithVideo(day.intent, day.job);
  const cancel = (): void => void outbox.cancelVideo(day.date);
  const sendReport = (): void => void outbox.cancel(day.date, { sendReport: true });
  return (
    <>
      <IconButton label="Cancel video" icon={X} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title="Cancel this video?"
          text={
            reportWaits
              ? 'The report is waiting to go with it. You can hold both back, or send the report without the video.'
              : "It won't be sent. Your original recording stays where it is."
          }
          confirm={{ label: reportWaits ? 'Cancel both' : 'Cancel video', onPress: cancel }}
          destructive
          alternative={reportWaits ? { label: 'Send report now', onPress: sendReport } : undefined}
          closeLabel="Keep video"
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
