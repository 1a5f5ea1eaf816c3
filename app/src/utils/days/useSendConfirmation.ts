import { useEffect, useEffectEvent } from 'react';

import type { Receipt } from '../jobs/Task';
import { useWorkspace } from '../services/WorkspaceContext';

function confirmationOf({ result }: Receipt): string | null {
  if (result.video?.ok) return result.report?.ok ? 'Video and report sent' : 'Video sent';
  return result.report?.ok ? 'Report sent' : null;
}

/** Calls back with a few words each time the platform has accepted something. */
export function useSendConfirmation(onSent: (words: string, date: string) => void): void {
  const { lastReceipt } = useWorkspace();
  const confirm = useEffectEvent((receipt: Receipt | null) => {
    const words = receipt && confirmationOf(receipt);
    if (words) onSent(words, receipt.date);
  });
  useEffect(() => lastReceipt.subscribe((receipt) => confirm(receipt)), [lastReceipt]);
}
