import type { ReactNode } from 'react';

import { Stack } from './layout';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** Shows a control's label. Screen readers get it from the control itself. */
export function Field({ label, hint, children }: FieldProps): ReactNode {
  return (
    <Stack $gap={8}>
      <Text aria-hidden $type="label" $ink="onSurfaceVariant">
        {label}
      </Text>
      {children}
      {hint !== undefined && <Text $type="detail">{hint}</Text>}
    </Stack>
  );
}
