import type { ReactNode } from 'react';

import { Heading } from './Heading';

const INSET = { paddingTop: 12, paddingHorizontal: 4 };

/** Stands on the ground, above the cards that it names. */
export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Heading $type="label" $ink="onSurfaceVariant" style={INSET}>
      {children}
    </Heading>
  );
}
