import { type ReactNode, useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { X } from '../../components/icons';
import type { DayFacts } from '../../utils/days/DayFacts';
import { pendingItems } from '../../utils/days/planSend';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

export function CancelJobButton({ day }: { day: DayFacts }): ReactNode {
  const { outbox } = useWorkspace();
  const [isAsking, setIsAsking] = useState(false);
  const reportWaits = pendingItems(day).report;
  const cancel = (sendReport: boolean): void => void outbox.cancel(day.date, { sendReport });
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
          confirm={{ label: reportWaits ? 'Cancel both' : 'Cancel video', onPress: () => cancel(false) }}
          destructive
          alternative={reportWaits ? { label: 'Send report now', onPress: () => cancel(true) } : undefined}
          closeLabel="Keep video"
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
