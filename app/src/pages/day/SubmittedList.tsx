import { formatSize, type SubmittedItem } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Fill, Row, Stack } from '../../components/layout';
import { SectionHeading } from '../../components/SectionHeading';
import { Figure, Text } from '../../components/Text';
import { useProfile } from '../../utils/auth/useProfile';
import { formatMoment } from '../../utils/days/formatTime';
import type { Submitted } from '../../utils/days/useSubmitted';
import { useServices } from '../../utils/services/ServicesContext';
import { ITEM_ICONS } from '../shared/itemIcons';

export function SubmittedList({ items, knownAt, error }: Submitted): ReactNode {
  const { hasManager } = useProfile();
  const isStale = useStore(useServices().device.connection) === 'none' || error !== null;
  return (
    <Stack role="region" aria-label="Already submitted" $gap={8}>
      <SectionHeading>Already submitted</SectionHeading>
      {items.length > 0 && (
        <Card role="list">
          {items.map((item) => (
            <Item key={item.type + item.submittedAt} {...item} />
          ))}
        </Card>
      )}
      {knownAt === null && <Note>{isStale ? 'Not known until the server can be reached' : 'Checking…'}</Note>}
      {knownAt !== null && items.length === 0 && <Note>Nothing yet for this date</Note>}
      {knownAt !== null && isStale && <Note>Showing last known · {formatMoment(knownAt)}</Note>}
      {items.length > 0 && !hasManager && (
        <Banner
          title="Nobody has been told yet"
          text="It is stored, and is delivered once your admin sets your manager"
        />
      )}
    </Stack>
  );
}

function Item({ type, submittedAt, sizeBytes }: SubmittedItem): ReactNode {
  return (
    <Row accessible role="listitem" $gap={12}>
      <IconDisc icon={ITEM_ICONS[type]} tone="success" size={40} />
      <Fill>
        <Text>{type}</Text>
        <Text $type="detail">{formatMoment(submittedAt)}</Text>
      </Fill>
      <Figure $type="detail">{formatSize(sizeBytes)}</Figure>
    </Row>
  );
}

const Note = styled(Text).attrs({ $type: 'detail' })`
  padding: 0 4px;
`;
