import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import styled from 'styled-components/native';

const DOUBLE_TAP_MS = 350;

/** A page's main button stands where the last page's stood. This catches the second half of a double tap. */
export function DoubleTapGuard(): ReactNode {
  const [hasJustOpened, setHasJustOpened] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setHasJustOpened(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setHasJustOpened(true);
      };
    }, []),
  );
  return hasJustOpened && <Cover collapsable={false} />;
}

const Cover = styled.View`
  position: absolute;
  inset: 0;
`;
