import { useNavigation } from '@react-navigation/native';
import { formatHours, totalHours } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Divider, Overhang, Spread } from '../../components/layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { DayFacts } from '../../utils/days/DayFacts';
import { hasChangedSinceSend } from '../../utils/days/planSend';
import type { Navigator } from '../../utils/navigation/Routes';
import { explainNoLines } from '../../utils/report/explainNoLines';
import type { ReportOfDay } from '../../utils/report/useReport';
import { NewCommitsBanner } from '../shared/NewCommitsBanner';
import { ReportPending } from '../shared/ReportPending';
import { ReportLines } from './ReportLines';
import { ReportStanding } from './ReportStanding';
import { SendSwitch } from './SendSwitch';

export function ReportSection({ day, report }: { day: DayFacts; report: ReportOfDay }): ReactNode {
  const navigation = useNavigation<Navigator>();
  const { open, error, source, projects } = report;
  const lines = open?.report.lines ?? [];
  const edit = (): void => navigation.navigate('Report', { date: day.date });
  const hours = totalHours(lines);
  return (
    <Card role="region" aria-label="Report">
      <Spread>
        <Heading>{hours > 0 ? `Report · ${formatHours(hours)}` : 'Report'}</Heading>
        <Overhang>
          <TextButton label="Edit" fullLabel="Edit report" onPress={edit} />
        </Overhang>
      </Spread>
      {!open && <ReportPending error={error} />}
      {open && lines.length === 0 && <Text $ink="onSurfaceVariant">{explainNoLines(source)}</Text>}
      {open && lines.length > 0 && (
        <>
          <ReportLines lines={lines} projects={projects.byId} />
          <ReportStanding day={day} open={open} onEdit={edit} />
        </>
      )}
      {hasChangedSinceSend(day) && (
        <Banner text="The report goes as it was when you pressed Send, without these changes" />
      )}
      {open && <NewCommitsBanner open={open} />}
      <Divider />
      <SendSwitch day={day} item="report" />
    </Card>
  );
}
