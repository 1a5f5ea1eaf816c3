import { Video } from 'react-native-compressor';

import type { Activity } from '../../Background';
import type { Watchable } from '../../Watchable';

/**
 * Asks iOS for half a minute more at each step taken while the app is away: time to hand over a transfer after
 * the user has left, or to send once the transfer's end has woken the app.
 */
export function deferSuspension(unseen: Watchable<Activity | null>): void {
  unseen.subscribe((activity) => {
    // The library rejects when the time is already granted, or already over.
    void Promise.allSettled([activity ? Video.activateBackgroundTask() : Video.deactivateBackgroundTask()]);
  });
}
