import { AppState, Platform } from 'react-native';

import { afterInSystem, scheduler } from './clock';
import { nativeEvents, processState } from './state';

export const isAndroid = Platform.OS === 'android';

const SUSPEND_AFTER_MS = 100;
const BACKGROUND_TIME_MS = 30_000;

export const appStateEvents = nativeEvents();
export const backgroundTime = processState(() => ({ requested: false, endsAt: 0 }));

function enter(state: 'active' | 'background') {
  AppState.currentState = state;
  appStateEvents.emit('change', state);
}

/** Android behaves as the worst phones do, and stops JS timers. iOS suspends the app almost at once. */
export function minimize() {
  if (isAndroid) scheduler.jsTimersFrozen = true;
  enter('background');
  if (!isAndroid) wakeBriefly();
}

export function bringToFront() {
  Object.assign(scheduler, { jsTimersFrozen: false, suspended: false });
  enter('active');
}

export function wakeBriefly() {
  scheduler.suspended = false;
  backgroundTime.endsAt = Date.now() + BACKGROUND_TIME_MS;
  afterInSystem(SUSPEND_AFTER_MS, suspendUnlessExcused);
}

function suspendUnlessExcused() {
  if (AppState.currentState === 'active') return;
  if (backgroundTime.requested && Date.now() < backgroundTime.endsAt) {
    afterInSystem(SUSPEND_AFTER_MS, suspendUnlessExcused);
  } else {
    backgroundTime.requested = false;
    scheduler.suspended = true;
  }
}
