import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect } from 'react';
import { Modal } from 'react-native';
import styled from 'styled-components/native';

import { SafeFrame } from './SafeFrame';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** What sheets and dialogs stand on. Back, Escape and a tap beside the content close it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  // It is a window of its own, and would stay over the page that a share or a notification opens.
  const page = use(NavigationContext);
  useEffect(() => page?.addListener('blur', onClose), [page, onClose]);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <SafeFrame ground="scrim">
        <Outside aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        {children}
      </SafeFrame>
    </Modal>
  );
}

// Not a Pressable, which would take the keyboard's focus before the content does.
const Outside = styled.View`
  position: absolute;
  inset: 0;
`;
