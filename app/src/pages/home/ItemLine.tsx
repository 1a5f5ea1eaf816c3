import type { SubmittedItem } from '@shiftreel/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Figure, Text } from '../../components/Text';
import { ITEM_ICONS } from '../shared/itemIcons';

interface ItemLineProps {
  item: SubmittedItem['type'];
  text: string;
  percent?: number | null;
  /** True on today's card. */
  prominent?: boolean;
}

export function ItemLine({ item, text, percent = null, prominent }: ItemLineProps): ReactNode {
  const ink = prominent ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Row $gap={prominent ? 10 : 8}>
      <View role="img" aria-label={item}>
        <Icon glyph={ITEM_ICONS[item]} size={prominent ? 20 : 16} ink={ink} />
      </View>
      <Text $type={prominent ? 'body' : 'detail'} $ink={ink}>
        {text}
      </Text>
      {percent !== null && (
        <Percent $type={prominent ? 'heading' : 'label'} $ink={ink}>
          {percent}%
        </Percent>
      )}
    </Row>
  );
}

const Percent = styled(Figure)`
  margin-left: auto;
`;
