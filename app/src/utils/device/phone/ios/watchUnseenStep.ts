import { createStore } from 'zustand/vanilla';

import type { Activity } from '../../Background';
import type { Watchable } from '../../Watchable';

/** The activity while the app is away, and null otherwise. It changes with the step, not with each percent. */
export function watchUnseenStep(
  activity: Watchable<Activity | null>,
  onScreen: Watchable<boolean>,
): Watchable<Activity | null> {
  const unseen = createStore<Activity | null>(() => null);
  function update(): void {
    const next = onScreen.getState() ? null : activity.getState();
    if (stepOf(next) !== stepOf(unseen.getState())) unseen.setState(next, true);
  }
  activity.subscribe(update);
  onScreen.subscribe(update);
  return unseen;
}

function stepOf(activity: Activity | null): string | null {
  return activity && [activity.date, activity.stage, activity.needsUser].join();
}
