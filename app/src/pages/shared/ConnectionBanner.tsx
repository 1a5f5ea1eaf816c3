import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { CloudOff } from '../../components/icons';
import { ApiError } from '../../utils/api/ApiError';
import { useServices } from '../../utils/services/ServicesContext';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

/** Shows while the device is offline or the page's last fetch has failed. */
export function ConnectionBanner({ error }: { error: Error | null }): ReactNode {
  const isOffline = useStore(useServices().device.connection) === 'none';
  const { refresh } = useWorkspace();
  const [busy, setBusy] = useState(false);
  if (!isOffline && !error) return null;

  const retry = (): void => {
    setBusy(true);
    void refresh().finally(() => setBusy(false));
  };
  const failure = error instanceof ApiError ? error.message : "Couldn't bring this page up to date";
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      text={isOffline ? "You're offline. Your work is kept" : failure}
      action={{ label: 'Retry', busy, onPress: retry }}
    />
  );
}
