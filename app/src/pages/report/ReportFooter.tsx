import { formatHours, totalHours } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Check, WandSparkles } from '../../components/icons';
import { Overhang, Spread } from '../../components/layout';
import { Remark } from '../../components/Remark';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { OpenReport } from '../../utils/report/useReport';
import { Footer } from '../shared/Footer';

export function ReportFooter({ open, onDone }: { open: OpenReport; onDone: () => void }): ReactNode {
  const { report, editor, faults, canSuggestHours } = open;
  const excess = faults.find(({ code }) => code === 'too_many_hours');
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
      {excess && <Remark kind="error" text={excess.message} />}
      <Sum>
        <Text role="status" $ink="onSurfaceVariant">
          Total{' '}
          <Text $type="title" $ink={excess ? 'error' : 'onSurface'}>
            {formatHours(totalHours(report.lines))}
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
        <Button label="Ready" icon={Check} disabled={faults.length > 0} onPress={markReady} />
      </ButtonRow>
    </Footer>
  );
}

const Sum = styled(Spread)`
  padding: 0 4px 4px;
`;
