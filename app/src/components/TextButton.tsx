import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  /** For screen readers, where the label leans on what stands beside it. */
  fullLabel?: string;
  ink?: ColourRole;
}

export function TextButton({
  label,
  fullLabel,
  icon,
  ink = 'primary',
  busy,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Pill role="button" aria-label={fullLabel} aria-busy={busy} disabled={busy} onPress={onPress}>
      {busy ? <Spinner ink={ink} /> : icon && <Icon glyph={icon} size={18} ink={ink} />}
      <Text $type="label" $ink={ink}>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  padding: 4px 10px;
  border-radius: 24px;
`;
