import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { colour } from '../utils/theme/colour';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { X } from './icons';
import { COLUMN_WIDTH, Fill, GUTTER, Row } from './layout';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  /** Keeps one height whatever it holds, as a list that is being searched must. */
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and floats in the middle of a wider screen. */
export function Sheet({ title, tall = false, onClose, children }: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const Surface = useWindowDimensions().width > COLUMN_WIDTH ? FloatingPanel : Panel;
  return (
    <Overlay label={title} onClose={onClose}>
      <Surface $tall={tall} style={{ paddingBottom: bottom }} onAccessibilityEscape={onClose}>
        <Header>
          <Fill>
            <Heading $type="title" numberOfLines={2}>
              {title}
            </Heading>
          </Fill>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </Header>
        {children}
      </Surface>
    </Overlay>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      style={{ flexGrow: 0 }}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={BODY}
    >
      {children}
    </ScrollView>
  );
}

const BODY = { gap: 20, padding: GUTTER, paddingTop: 8 };

const Panel = styled.View<{ $tall: boolean }>`
  height: ${({ $tall }) => ($tall ? '720px' : 'auto')};
  max-height: 94%;
  margin-top: auto;
  border-radius: 28px 28px 0 0;
  overflow: hidden;
  background-color: ${colour('surface')};
  animation: sheet-rise 200ms ease-out;

  @keyframes sheet-rise {
    from {
      transform: translateY(32px);
    }
    to {
      transform: translateY(0px);
    }
  }
`;

const FloatingPanel = styled(Panel)`
  width: 460px;
  margin: auto;
  border-radius: 28px;
`;

const Header = styled(Row)`
  padding: 12px 8px 4px ${GUTTER}px;
`;
