import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { IconDisc } from '../../components/IconDisc';
import { RefreshCw, TriangleAlert } from '../../components/icons';
import { Stack } from '../../components/layout';
import { Page, PageFooter } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { Text } from '../../components/Text';

export function CrashPage({ onRestart }: { onRestart: () => void }): ReactNode {
  return (
    <Page>
      <PageBody>
        <Message role="alert" $gap={16}>
          <IconDisc icon={TriangleAlert} tone="error" size={72} />
          <Heading level={1} $type="headline">
            Something went wrong
          </Heading>
          <Text $ink="onSurfaceVariant">
            Shiftreel could not show this screen. Your drafts and videos are kept.
          </Text>
        </Message>
      </PageBody>
      <PageFooter>
        <Button label="Try again" icon={RefreshCw} onPress={onRestart} />
      </PageFooter>
    </Page>
  );
}

const Message = styled(Stack)`
  margin: auto 0;
  padding: 16px;
`;
