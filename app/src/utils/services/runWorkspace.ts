import { onAbort } from '../async/onAbort';
import { alertWhileAway } from '../days/alertWhileAway';
import { remindOfUnsentDays } from '../days/remindOfUnsentDays';
import type { Device } from '../device/Device';
import type { Workspace } from './Workspace';

/** Does a user's work in the background until the signal aborts, and resolves once all of it has stopped. */
export function runWorkspace(device: Device, workspace: Workspace, signal: AbortSignal): Promise<void> {
  const refreshIf = (isBack: boolean): void => {
    if (isBack) void workspace.refresh();
  };
  onAbort(
    signal,
    device.onScreen.subscribe(refreshIf),
    device.connection.subscribe((_, before) => refreshIf(before === 'none')),
    device.background.onAction(({ type, date }) => {
      if (type === 'cancel') void workspace.outbox.stopActivity(date);
      else workspace.dayToOpen.setState(date);
    }),
  );
  workspace.profile.refreshQuietly();
  remindOfUnsentDays(device, workspace, signal);
  alertWhileAway(device, workspace, signal);
  return workspace.runner.run(signal);
}
