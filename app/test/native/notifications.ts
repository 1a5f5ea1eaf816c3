import { AppState } from 'react-native';

import { afterNatively } from './clock';
import { bringToFront } from './lifecycle';
import { nativeEvents, phoneState, processState } from './state';

/** Longer than iOS lets an app run that has asked for no time. */
const DELIVERY_MS = 300;

export const notifications = phoneState(() => ({
  userAllows: true,
  timesAsked: 0,
  shown: new Map(),
  scheduled: new Map(),
  categories: new Map(),
}));
const taps = { events: nativeEvents(), state: processState(() => ({ last: null })) };

export const notificationsAllowed = () => notifications.timesAsked > 0 && notifications.userAllows;
const permission = async () => ({
  granted: notificationsAllowed(),
  canAskAgain: notifications.timesAsked === 0,
});

export function tapNotification(content, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
  taps.state.last = { actionIdentifier, notification: { request: { content } } };
  taps.events.emit('onDidReceiveNotificationResponse', taps.state.last);
  bringToFront();
}

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      notifications.timesAsked += 1;
      return permission();
    },
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(id: string, content, trigger) {
      if (trigger && trigger.type !== 'channel') notifications.scheduled.set(id, { content, trigger });
      // Without a handler, nothing is shown over the app itself.
      else if (notificationsAllowed() && AppState.currentState !== 'active')
        afterNatively(DELIVERY_MS, () => notifications.shown.set(id, content));
      return id;
    },
    cancelAllScheduledNotificationsAsync: async () => notifications.scheduled.clear(),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) => afterNatively(DELIVERY_MS, () => notifications.shown.delete(id)),
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) => void notifications.categories.set(id, actions),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: {
    ...taps.events,
    getLastNotificationResponse: () => taps.state.last,
    clearLastNotificationResponse: () => void (taps.state.last = null),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
