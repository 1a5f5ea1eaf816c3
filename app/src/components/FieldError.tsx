import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { CircleAlert } from './icons';
import { Row } from './layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row aria-live="polite" $gap={6}>
      <Icon glyph={CircleAlert} size={16} ink="error" />
      <Text $type="detail" $ink="error">
        {message}
      </Text>
    </Row>
  );
}
