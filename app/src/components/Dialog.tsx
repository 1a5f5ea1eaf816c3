import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { colour } from '../utils/theme/colour';
import { type Action, Button } from './Button';
import { Heading } from './Heading';
import { Stack } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface DialogProps {
  title: string;
  text: string;
  /** Absent when there is nothing to decide. */
  confirm?: Action;
  /** True when confirming throws something away. */
  destructive?: boolean;
  alternative?: Action;
  closeLabel?: string;
  /** Called for every way out, before the chosen action. */
  onClose: () => void;
}

export function Dialog({
  title,
  text,
  confirm,
  destructive,
  alternative,
  closeLabel = 'Cancel',
  onClose,
}: DialogProps): ReactNode {
  const Close = confirm ? TextButton : Button;
  const choose = (action: Action): void => {
    onClose();
    action.onPress();
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <Panel onAccessibilityEscape={onClose}>
        <ScrollView
          style={{ flexGrow: 0 }}
          alwaysBounceVertical={false}
          contentContainerStyle={[BODY, confirm && ABOVE_TEXT_BUTTON]}
        >
          <Stack $gap={8}>
            <Heading $type="title">{title}</Heading>
            <Text $ink="onSurfaceVariant">{text}</Text>
          </Stack>
          <Stack $gap={8}>
            {confirm && (
              <Button
                {...confirm}
                tone={destructive ? 'danger' : 'primary'}
                onPress={() => choose(confirm)}
              />
            )}
            {alternative && <Button {...alternative} tone="tonal" onPress={() => choose(alternative)} />}
            <Close label={closeLabel} onPress={onClose} />
          </Stack>
        </ScrollView>
      </Panel>
    </Overlay>
  );
}

const BODY = { gap: 24, padding: 24 };
const ABOVE_TEXT_BUTTON = { paddingBottom: 12 };

const Panel = styled.View`
  width: 88%;
  max-width: 380px;
  max-height: 88%;
  margin: auto;
  border-radius: 28px;
  overflow: hidden;
  background-color: ${colour('surface')};
`;
