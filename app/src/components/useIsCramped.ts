import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 740;

function followKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True when height is scarce: on a short screen, with large text, or with the keyboard open. */
export function useIsCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const hasKeyboard = useSyncExternalStore(followKeyboard, () => Keyboard.isVisible());
  return hasKeyboard || height / fontScale < ROOMY_HEIGHT;
}
