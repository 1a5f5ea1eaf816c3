import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Watchable } from '../Watchable';

/** An app that iOS calls inactive is only covered, by a system dialog for one, and runs on. */
export function watchOnScreen(): Watchable<boolean> {
  const onScreen = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => onScreen.setState(state !== 'background'));
  return onScreen;
}
