import { type Day, formatDay } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Spread, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDaySummary } from '../../utils/days/useDaySummary';
import { StatusBadge } from '../shared/StatusBadge';
import { ItemLine } from './ItemLine';
import { JobLine } from './JobLine';

export function TodayCard({ date, onOpen }: { date: Day; onOpen: (date: Day) => void }): ReactNode {
  const { status, job, video, report } = useDaySummary(date);
  return (
    <Frame role="button" onPress={() => onOpen(date)} $fill="primaryContainer">
      <Stack $gap={0}>
        <Spread>
          <Text $type="headline" $ink="onPrimaryContainer">
            Today
          </Text>
          <StatusBadge status={status} />
        </Spread>
        <Text $type="detail" $ink="onPrimaryContainer">
          {formatDay(date, 'long')}
        </Text>
      </Stack>
      <Stack>
        {job ? <JobLine prominent job={job} /> : <ItemLine prominent item="Video" text={video} />}
        {report !== null && <ItemLine prominent item="Report" text={report} />}
      </Stack>
    </Frame>
  );
}

const Frame = styled(Touchable)`
  gap: 18px;
  padding: 20px;
  border-radius: 28px;
`;
