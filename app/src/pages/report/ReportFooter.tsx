import { formatHours } from '@shiftreel/core';
import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Check, WandSparkles } from '../../components/icons';
import { Overhang, Spread } from '../../components/layout';
import { Remark } from '../../components/Remark';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { ReportEditor } from '../../utils/report/ReportEditor';
import { Footer } from '../shared/Footer';

interface ReportFooterProps {
  editor: ReportEditor;
  hours: number;
  /** What is wrong with the total, if anything. */
  excess: string | undefined;
  isValid: boolean;
  canSuggestHours: boolean;
  onDone: () => void;
}

export const ReportFooter = memo(function ReportFooter(props: ReportFooterProps): ReactNode {
  const { editor, hours, excess, isValid, canSuggestHours, onDone } = props;
  const saveDraft = (): void => {
    editor.keep();
    onDone();
  };
  const markReady = (): void => {
    editor.markReady();
    onDone();
  };
  return (
    <Footer>
      {excess !== undefined && <Remark kind="error" text={excess} />}
      <Sum>
        <Text role="status" $ink="onSurfaceVariant">
          Total{' '}
          <Text $type="title" $ink={excess ? 'error' : 'onSurface'}>
            {formatHours(hours)}
          </Text>
        </Text>
        {canSuggestHours && (
          <Overhang>
            <TextButton
              label="Use suggested hours"
              icon={WandSparkles}
              onPress={() => editor.suggestHours()}
            />
          </Overhang>
        )}
      </Sum>
      <ButtonRow>
        <Button label="Save draft" tone="tonal" onPress={saveDraft} />
        <Button label="Ready" icon={Check} disabled={!isValid} onPress={markReady} />
      </ButtonRow>
    </Footer>
  );
});

const Sum = styled(Spread)`
  padding: 0 4px 4px;
`;
