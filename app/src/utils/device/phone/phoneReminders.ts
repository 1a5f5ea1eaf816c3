import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, Reminders } from '../Reminders';
import { allowNotifications } from './notifications';
import { oneAtATime } from './oneAtATime';

const CHANNEL = 'reminders';

export const phoneReminders: Reminders = {
  allow: allowNotifications,
  async showNow(reminder) {
    await prepareChannel();
    await notify(reminder, { channelId: CHANNEL });
  },
  replaceAll: oneAtATime(schedule),
};

async function schedule(reminders: Reminder[]): Promise<void> {
  await prepareChannel();
  await cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders) {
    await notify(reminder, {
      type: SchedulableTriggerInputTypes.DATE,
      date: reminder.at,
      channelId: CHANNEL,
    });
  }
}

async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance: AndroidImportance.DEFAULT });
}

async function notify(
  { date, title, text }: Omit<Reminder, 'at'>,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await scheduleNotificationAsync({ content: { title, body: text, sound: true, data: { date } }, trigger });
}
