import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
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
  replaceAll: oneAtATime(schedule),
};

async function schedule(reminders: Reminder[]): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance: AndroidImportance.DEFAULT });
  }
  await cancelAllScheduledNotificationsAsync();
  for (const { date, at, title, text } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body: text, sound: true, data: { date } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}
