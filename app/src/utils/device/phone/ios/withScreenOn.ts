import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { DeviceError } from '../../DeviceError';
import type { Watchable } from '../../Watchable';

const TAG = 'compressing';

/** Keeps the screen on. If the user leaves all the same, iOS fails the encoder with one of several errors. */
export async function withScreenOn(onScreen: Watchable<boolean>, encode: () => Promise<void>): Promise<void> {
  const screenStates = new Set([onScreen.getState()]);
  const unsubscribe = onScreen.subscribe((isOnScreen) => screenStates.add(isOnScreen));
  try {
    await activateKeepAwakeAsync(TAG);
    await encode();
  } catch (cause) {
    throw screenStates.has(false) ? new DeviceError('interrupted', { cause }) : cause;
  } finally {
    unsubscribe();
    await deactivateKeepAwake(TAG);
  }
}
