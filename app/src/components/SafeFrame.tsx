import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

interface SafeFrameProps {
  ground: 'ground' | 'scrim';
  children: ReactNode;
}

/** Fills the window, and keeps its children clear of the status bar and the keyboard. They clear the home bar. */
export function SafeFrame({ ground, children }: SafeFrameProps): ReactNode {
  const { colours } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is given back.
      keyboardVerticalOffset={-bottom}
      style={{
        flex: 1,
        paddingTop: top,
        paddingRight: right,
        paddingLeft: left,
        backgroundColor: colours[ground],
      }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
