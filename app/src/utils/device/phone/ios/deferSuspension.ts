import { Video } from 'react-native-compressor';

import type { Activity } from '../../Background';
import type { Watchable } from '../../Watchable';

/**
 * Asks iOS for half a minute more at each step taken while the app is away: time to hand over a transfer after
 * the user has left, to send once the transfer's end has woken the app, and to store and tell how the work ended.
 */
export function deferSuspension(unseen: Watchable<Activity | null>, onScreen: Watchable<boolean>): void {
  // The library rejects when the time is already granted, or already over. It gives it back when it runs out.
  unseen.subscribe(() => {
    if (!onScreen.getState()) void Promise.allSettled([Video.activateBackgroundTask()]);
  });
  onScreen.subscribe((isOnScreen) => {
    if (isOnScreen) void Promise.allSettled([Video.deactivateBackgroundTask()]);
  });
}
