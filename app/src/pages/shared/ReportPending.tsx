import type { ReactNode } from 'react';

import { Loading } from '../../components/Loading';
import { Text } from '../../components/Text';

/** Stands in for a report that has yet to be generated or fetched. */
export function ReportPending({ error }: { error: Error | null }): ReactNode {
  if (!error) return <Loading label="Preparing the report" />;
  return (
    <Text $ink="onSurfaceVariant">The report you sent will show here once the server can be reached.</Text>
  );
}
