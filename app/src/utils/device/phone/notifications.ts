import { daySchema } from '@shiftreel/core/wire';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
} from 'expo-notifications';

import type { NotificationAction } from '../Background';

export const CANCEL_ACTION = 'cancel';

export async function allowNotifications(): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  return granted || (canAskAgain && (await requestPermissionsAsync()).granted);
}

/** Reports each tap on a notification with a `date` in its data, also one that launched the app. */
export function watchNotificationTaps(listener: (action: NotificationAction) => void): void {
  function report({ actionIdentifier, notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    const { data: date } = daySchema.safeParse(notification.request.content.data?.date);
    if (date) listener({ type: actionIdentifier === CANCEL_ACTION ? 'cancel' : 'open', date });
  }

  addNotificationResponseReceivedListener(report);
  const launchTap = getLastNotificationResponse();
  if (launchTap) report(launchTap);
}
