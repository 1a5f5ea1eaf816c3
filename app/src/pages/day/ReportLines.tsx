import { formatHours, type ReportLine } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Fill, Row } from '../../components/layout';
import { Figure, Text } from '../../components/Text';
import type { ProjectsById } from '../../utils/report/useProjects';
import { counted, projectName } from '../shared/wording';

/** More would push the report's own actions out of sight. */
const LINES_SHOWN = 4;

interface ReportLinesProps {
  lines: readonly ReportLine[];
  projects: ProjectsById | undefined;
}

export function ReportLines({ lines, projects }: ReportLinesProps): ReactNode {
  return (
    <>
      {lines.slice(0, LINES_SHOWN).map(({ id, description, projectId, hours }) => (
        <Row key={id} accessible $gap={16}>
          <Fill>
            <Text numberOfLines={2}>{description || 'No description'}</Text>
            <Text $type="detail" numberOfLines={1}>
              {projectName(projectId, projects) ?? 'No project'}
            </Text>
          </Fill>
          {hours > 0 && <Figure $type="heading">{formatHours(hours)}</Figure>}
        </Row>
      ))}
      {lines.length > LINES_SHOWN && (
        <Text $type="detail">and {counted(lines.length - LINES_SHOWN, 'more line')}</Text>
      )}
    </>
  );
}
