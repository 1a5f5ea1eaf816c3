import { type Commit, MAX_DESCRIPTION_LENGTH } from '@shiftreel/core';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import type { DraftLine } from '../../utils/report/Report';
import type { ReportEditor } from '../../utils/report/ReportEditor';
import type { ProjectsById } from '../../utils/report/useProjects';
import { CommitList } from './CommitList';
import { LineHeader } from './LineHeader';
import { ProjectAndHours } from './ProjectAndHours';

interface LineCardProps {
  line: DraftLine;
  number: number;
  isNew: boolean;
  commitsBySha: ReadonlyMap<string, Commit>;
  projects: ProjectsById | undefined;
  editor: ReportEditor;
}

export const LineCard = memo(function LineCard(props: LineCardProps): ReactNode {
  const { line, number, isNew, commitsBySha, projects, editor } = props;
  const { id, commitShas, projectId, hours } = line;
  const commits = useMemo(
    () => commitShas.flatMap((sha) => commitsBySha.get(sha) ?? []),
    [commitShas, commitsBySha],
  );

  return (
    <Frame role="group" aria-label={`Line ${number}`}>
      <LineHeader id={id} source={line.source} commits={commits} editor={editor} />
      {/* A form of its own, or Chromium's autofill reads every field of the page after each key. */}
      <View role="form" aria-label={`Work on line ${number}`}>
        <TextField
          kind="paragraph"
          label="Description"
          placeholder="What did you work on?"
          value={line.description}
          maxLength={MAX_DESCRIPTION_LENGTH}
          autoFocus={isNew}
          onChangeText={(description) => editor.changeLine(id, { description })}
        />
      </View>
      {commits.length > 0 && <CommitList commits={commits} />}
      <ProjectAndHours id={id} projectId={projectId} hours={hours} projects={projects} editor={editor} />
    </Frame>
  );
});

// Or a browser would paint every line of a long report for each key.
const Frame = styled(Card)`
  margin-bottom: 12px;

  @supports (content-visibility: auto) {
    content-visibility: auto;
    contain-intrinsic-height: auto 200px;
  }
`;
