import type { ComponentProps, ReactNode } from 'react';

import { Text } from './Text';

type HeadingProps = ComponentProps<typeof Text> & { level?: 1 | 2 };

export function Heading({ level = 2, ...text }: HeadingProps): ReactNode {
  return <Text role="heading" aria-level={level} $type="heading" {...text} />;
}
