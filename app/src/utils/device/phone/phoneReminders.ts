import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, Reminders } from '../Reminders';
import { inTurn } from './inTurn';
import { allowNotifications } from './notifications';

const CHANNEL = 'reminders';

export const phoneReminders: Reminders = {
  allow: allowNotifications,
  replaceAll: (reminders) => inTurn(CHANNEL, () => schedule(reminders)),
};

async function schedule(reminders: Reminder[]): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance: AndroidImportance.DEFAULT });
  }
  await cancelAllScheduledNotificationsAsync();
  for (const { date, at, title, text } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body: text, data: { date } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}
