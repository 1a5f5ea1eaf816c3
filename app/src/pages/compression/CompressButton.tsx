import type { Day } from '@shiftreel/core';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Minimize2 } from '../../components/icons';
import { useDay } from '../../utils/days/useDay';
import { carriesVideo } from '../../utils/jobs/SendIntent';
import { isSendable } from '../../utils/jobs/VideoJob';
import type { CompressionSetup } from '../../utils/videos/useCompressionSetup';

interface CompressButtonProps {
  date: Day;
  busy: boolean;
  start: CompressionSetup['start'];
}

export function CompressButton({ date, busy, start }: CompressButtonProps): ReactNode {
  const { job, intent } = useDay(date);
  const [isAsking, setIsAsking] = useState(false);
  const compress = (): void => void start?.();
  return (
    <>
      <Button
        label="Compress"
        icon={Minimize2}
        busy={busy}
        disabled={!start && !busy}
        onPress={isSendable(job) ? () => setIsAsking(true) : compress}
      />
      {isAsking && (
        <Dialog
          title="Replace this day's video?"
          text={`The video you picked earlier isn't sent yet. This one takes its place${carriesVideo(intent, job) ? ', and you press Send again' : ''}.`}
          confirm={{ label: 'Replace', onPress: compress }}
          destructive
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
