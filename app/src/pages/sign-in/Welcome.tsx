import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Heading } from '../../components/Heading';
import { IconDisc } from '../../components/IconDisc';
import { CloudUpload, GitCommitHorizontal, Minimize2 } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';

const PROMISES = [
  { icon: Minimize2, text: 'Videos shrink to the size you need' },
  { icon: CloudUpload, text: 'Uploads pick up where they stopped' },
  { icon: GitCommitHorizontal, text: 'Reports start from your commits' },
];

export function Welcome(): ReactNode {
  return (
    <Centred $gap={36}>
      <Stack $gap={16}>
        <Mark size={84} />
        <Stack $gap={6}>
          <Heading level={1} $type="display">
            Shiftreel
          </Heading>
          <Text $type="lead" $ink="onSurfaceVariant">
            Your day&apos;s video and hours, sent&nbsp;in&nbsp;one&nbsp;go.
          </Text>
        </Stack>
      </Stack>
      <Stack $gap={14}>
        {PROMISES.map(({ icon, text }) => (
          <Row key={text} $gap={14}>
            <IconDisc icon={icon} />
            <Text>{text}</Text>
          </Row>
        ))}
      </Stack>
    </Centred>
  );
}

const Centred = styled(Stack)`
  margin: auto 0;
  padding: 16px 12px 0;
`;
