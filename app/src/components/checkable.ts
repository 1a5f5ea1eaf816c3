import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

type CheckableProps = Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'>;

/** The props that make a Touchable a switch or a radio button. */
export function checkable(role: 'switch' | 'radio', checked: boolean, onPress: () => void): CheckableProps {
  // In a browser, Pressable answers the space bar only for buttons.
  const spaceBar = {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return { role, 'aria-checked': checked, onPress, ...spaceBar };
}
