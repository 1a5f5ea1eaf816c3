import { MAX_REPORT_LINES } from '@shiftreel/core';
import { type ReactNode, useMemo, useState } from 'react';
import styled from 'styled-components/native';

import { Plus } from '../../components/icons';
import { Spread } from '../../components/layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { CommitsOfDay } from '../../utils/report/useCommits';
import type { Projects } from '../../utils/report/useProjects';
import type { OpenReport } from '../../utils/report/useReport';
import { LineCard } from './LineCard';
import { NoLines } from './NoLines';
import { RebuildButton } from './RebuildButton';

interface LineListProps {
  open: OpenReport;
  source: CommitsOfDay;
  projects: Projects;
}

export function LineList({ open: { report, editor }, source, projects }: LineListProps): ReactNode {
  const [addedId, setAddedId] = useState<string>();
  const commits = useMemo(
    () => new Map(source.commits?.map((commit) => [commit.sha, commit])),
    [source.commits],
  );
  return (
    <Lines>
      {report.lines.length === 0 && <NoLines source={source} />}
      {report.lines.map((line, index) => (
        <LineCard
          key={line.id}
          line={line}
          number={index + 1}
          isNew={line.id === addedId}
          commitsBySha={commits}
          projects={projects.byId}
          editor={editor}
        />
      ))}
      <Spread $gap={0} style={{ marginHorizontal: -6 }}>
        {report.lines.length < MAX_REPORT_LINES ? (
          <TextButton
            label="Add manual line"
            icon={Plus}
            onPress={() => setAddedId(editor.addManualLine())}
          />
        ) : (
          <Text $type="detail">A report holds {MAX_REPORT_LINES} lines at most</Text>
        )}
        <RebuildButton editor={editor} refresh={source.refresh} />
      </Spread>
    </Lines>
  );
}

// As a flex box, a browser would lay out every line again whenever one changes.
const Lines = styled.View`
  @supports (content-visibility: auto) {
    display: block;
  }
`;
