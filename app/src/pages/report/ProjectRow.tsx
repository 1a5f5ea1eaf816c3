import type { Project } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Icon } from '../../components/Icon';
import { Check } from '../../components/icons';
import { Fill } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface ProjectRowProps {
  project: Project;
  isChosen: boolean;
  onPress: () => void;
}

export function ProjectRow({ project: { id, name }, isChosen, onPress }: ProjectRowProps): ReactNode {
  return (
    <Line
      role="button"
      aria-label={`${name}, ${id}${isChosen ? ', chosen' : ''}`}
      onPress={onPress}
      $fill={isChosen ? 'secondaryContainer' : undefined}
    >
      <Fill>
        <Text>{name}</Text>
        <Text $type="detail">{id}</Text>
      </Fill>
      {isChosen && <Icon glyph={Check} ink="primary" />}
    </Line>
  );
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px 12px;
  border-radius: 16px;
`;
