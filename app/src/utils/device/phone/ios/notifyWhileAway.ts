import { formatDay } from '@shiftreel/core';
import {
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
} from 'expo-notifications';

import type { Activity } from '../../Background';
import type { Watchable } from '../../Watchable';
import { CANCEL_ACTION } from '../notifications';
import { oneAtATime } from '../oneAtATime';

const PROGRESS = 'progress';

/** Tells the stage without a percent, which a suspended app could not keep true. */
export function notifyWhileAway(unseen: Watchable<Activity | null>): void {
  // Cancel opens the app, because one that iOS has closed would not hear of it otherwise.
  void setNotificationCategoryAsync(PROGRESS, [
    {
      identifier: CANCEL_ACTION,
      buttonTitle: 'Cancel',
      options: { isDestructive: true, opensAppToForeground: true },
    },
  ]);
  const notify = oneAtATime(replaceNotification);
  // The last launch may have left one.
  void notify(null);
  unseen.subscribe((activity) => void notify(activity));
}

async function replaceNotification(activity: Activity | null): Promise<void> {
  if (!activity) return dismissNotificationAsync(PROGRESS);
  const { date, stage, needsUser, title, text } = activity;
  const message = needsUser
    ? ({ title, body: text, interruptionLevel: 'active' } as const)
    : ({ title: stage, body: formatDay(date, 'long'), interruptionLevel: 'passive' } as const);
  await scheduleNotificationAsync({
    identifier: PROGRESS,
    content: { ...message, categoryIdentifier: PROGRESS, data: { date } },
    trigger: null,
  });
}
