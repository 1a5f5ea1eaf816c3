import { type Day, formatDay } from '@shiftreel/core';
import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { Flexible } from '../../components/Flexible';
import { COLUMN_WIDTH, Spread, Stack } from '../../components/layout';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDaySummary } from '../../utils/days/useDaySummary';
import { isUnderWay } from '../../utils/jobs/VideoJob';
import { StatusBadge } from '../shared/StatusBadge';
import { ItemLine } from './ItemLine';
import { JobLine } from './JobLine';

interface DayCardProps {
  date: Day;
  heading: string | undefined;
  onOpen: (date: Day) => void;
}

export const DayCard = memo(function DayCard({ date, heading, onOpen }: DayCardProps): ReactNode {
  const { status, job, video, report } = useDaySummary(date);
  return (
    <Entry $gap={10}>
      {heading !== undefined && <SectionHeading>{heading}</SectionHeading>}
      <Frame role="button" onPress={() => onOpen(date)} $fill="surface">
        <Spread>
          <Text $type="heading">{formatDay(date, 'short')}</Text>
          <StatusBadge status={status} quietTone="neutral" />
        </Spread>
        <Spread>
          <Flexible width={isUnderWay(job) ? COLUMN_WIDTH : 120}>
            {job ? <JobLine job={job} /> : <ItemLine item="Video" text={video} />}
          </Flexible>
          {report !== null && (
            <Flexible width={120}>
              <ItemLine item="Report" text={report} />
            </Flexible>
          )}
        </Spread>
      </Frame>
    </Entry>
  );
});

const Entry = styled(Stack)`
  padding-top: 12px;
`;

const Frame = styled(Touchable)`
  gap: 10px;
  padding: 14px 16px 16px;
  border-radius: 24px;
`;
