import type { Day } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { PageHeader } from '../../components/PageHeader';
import { useProfile } from '../../utils/auth/useProfile';
import { dayCaption, dayName } from '../../utils/days/dayNames';
import { useDay } from '../../utils/days/useDay';
import { useDaySummary } from '../../utils/days/useDaySummary';
import { useSubmitted } from '../../utils/days/useSubmitted';
import { useToday } from '../../utils/days/useToday';
import type { PageProps } from '../../utils/navigation/Routes';
import { type ReportOfDay, useReport } from '../../utils/report/useReport';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { Footer } from '../shared/Footer';
import { StatusBadge } from '../shared/StatusBadge';
import { WhileInFront } from '../shared/WhileInFront';
import { ReportSection } from './ReportSection';
import { SendControls } from './SendControls';
import { SubmittedList } from './SubmittedList';
import { VideoSection } from './VideoSection';

export function DayPage({ navigation, route }: PageProps<'Day'>): ReactNode {
  const { date } = route.params;
  const today = useToday();
  const { status } = useDaySummary(date);
  const { reportEnabled } = useProfile();
  return (
    <Page>
      <PageHeader
        title={dayName(date, today)}
        subtitle={dayCaption(date, today)}
        onBack={() => navigation.goBack()}
      >
        <StatusBadge status={status} />
      </PageHeader>
      {reportEnabled ? <SectionsWithReport date={date} /> : <Sections date={date} />}
    </Page>
  );
}

/** Apart, so that no commits or projects are fetched for a user without reports. */
function SectionsWithReport({ date }: { date: Day }): ReactNode {
  return <Sections date={date} report={useReport(date)} />;
}

function Sections({ date, report }: { date: Day; report?: ReportOfDay }): ReactNode {
  const day = useDay(date);
  const submitted = useSubmitted(date);
  return (
    <WhileInFront>
      <PageBody>
        <ConnectionBanner error={submitted.error ?? report?.error ?? report?.source.error ?? null} />
        <VideoSection day={day} />
        {report && <ReportSection day={day} report={report} />}
        <SubmittedList {...submitted} />
      </PageBody>
      <Footer>
        <SendControls day={day} report={report?.open} />
        <DoubleTapGuard />
      </Footer>
    </WhileInFront>
  );
}
