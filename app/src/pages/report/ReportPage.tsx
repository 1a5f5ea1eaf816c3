import { totalHours } from '@shiftreel/core';
import { type ReactNode, useCallback } from 'react';

import { Banner } from '../../components/Banner';
import { TriangleAlert } from '../../components/icons';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { PageHeader } from '../../components/PageHeader';
import { dayName } from '../../utils/days/dayNames';
import { useToday } from '../../utils/days/useToday';
import type { PageProps } from '../../utils/navigation/Routes';
import { useReport } from '../../utils/report/useReport';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { NewCommitsBanner } from '../shared/NewCommitsBanner';
import { ReportPending } from '../shared/ReportPending';
import { counted } from '../shared/wording';
import { CorrectionBanner } from './CorrectionBanner';
import { LineList } from './LineList';
import { ReportFooter } from './ReportFooter';

export function ReportPage({ navigation, route }: PageProps<'Report'>): ReactNode {
  const { date } = route.params;
  const name = dayName(date, useToday());
  const { open, error, source, projects } = useReport(date);
  const leave = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <Page>
      <PageHeader
        title="Report"
        subtitle={source.commits?.length ? `${name} · ${counted(source.commits.length, 'commit')}` : name}
        onBack={leave}
      />
      <PageBody>
        <ConnectionBanner error={error ?? source.error ?? projects.error} />
        {source.staleRepositories.length > 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title="Commits may be missing"
            text={`Couldn't reach ${source.staleRepositories.join(', ')}`}
          />
        )}
        {open && <NewCommitsBanner open={open} />}
        {open ? (
          <LineList open={open} source={source} projects={projects} />
        ) : (
          <ReportPending error={error} />
        )}
        <CorrectionBanner date={date} />
      </PageBody>
      {open && (
        <ReportFooter
          editor={open.editor}
          hours={totalHours(open.report.lines)}
          excess={open.faults.find(({ code }) => code === 'too_many_hours')?.message}
          isValid={open.faults.length === 0}
          canSuggestHours={open.canSuggestHours}
          onDone={leave}
        />
      )}
    </Page>
  );
}
