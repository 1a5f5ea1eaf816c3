import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { CloudOff } from '../../components/icons';
import { Loading } from '../../components/Loading';

/** Stands in for a report that has yet to be generated or fetched. */
export function ReportPending({ error }: { error: Error | null }): ReactNode {
  if (!error) return <Loading label="Preparing the report" />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Not on this device yet"
      text="The report you sent shows here once the server can be reached."
    />
  );
}
