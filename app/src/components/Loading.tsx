import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Row } from './layout';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function Loading({ label }: { label: string }): ReactNode {
  return (
    <Centred role="status" $gap={12}>
      <Spinner />
      <Text $type="detail">{label}</Text>
    </Centred>
  );
}

const Centred = styled(Row)`
  justify-content: center;
  padding: 24px 0;
`;
