import type { ReactNode } from 'react';

import type { ColourRole } from '../utils/theme/colours';
import { Icon } from './Icon';
import { CircleAlert, CircleCheck, CircleDashed, type Glyph } from './icons';
import { Row } from './layout';
import { Text } from './Text';

const KINDS = {
  error: { glyph: CircleAlert, ink: 'error' },
  lacking: { glyph: CircleDashed, ink: 'onSurfaceVariant' },
  done: { glyph: CircleCheck, ink: 'primary' },
} satisfies Record<string, { glyph: Glyph; ink: ColourRole }>;

/** A short line on the state of what stands above it. */
export function Remark({ kind, text }: { kind: keyof typeof KINDS; text: string }): ReactNode {
  return (
    <Row aria-live="polite">
      <Icon {...KINDS[kind]} size={16} />
      <Text $type="detail" $ink={KINDS[kind].ink}>
        {text}
      </Text>
    </Row>
  );
}
