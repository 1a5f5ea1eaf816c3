import { type Commit, MAX_DESCRIPTION_LENGTH } from '@shiftreel/core';
import { memo, type ReactNode, useMemo } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Trash2 } from '../../components/icons';
import { Fill, Overhang, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useNotices } from '../../utils/notices/NoticeContext';
import type { DraftLine } from '../../utils/report/Report';
import type { ReportEditor } from '../../utils/report/ReportEditor';
import type { ProjectsById } from '../../utils/report/useProjects';
import { CommitList } from './CommitList';
import { ProjectAndHours } from './ProjectAndHours';

interface LineCardProps {
  line: DraftLine;
  number: number;
  isNew: boolean;
  commitsBySha: ReadonlyMap<string, Commit>;
  projects: ProjectsById | undefined;
  editor: ReportEditor;
}

function originOf(line: DraftLine, commits: readonly Commit[]): string {
  if (line.source === 'Manual') return 'Manual line';
  return [...new Set(commits.map(({ repo }) => repo))].join(', ') || 'From commits';
}

export const LineCard = memo(function LineCard(props: LineCardProps): ReactNode {
  const { line, number, isNew, commitsBySha, projects, editor } = props;
  const { id, commitShas, projectId, hours } = line;
  const notices = useNotices();
  const commits = useMemo(
    () => commitShas.flatMap((sha) => commitsBySha.get(sha) ?? []),
    [commitShas, commitsBySha],
  );
  const remove = (): void =>
    notices.setState({ notice: { text: 'Line removed', undo: editor.removeLine(id) } });

  return (
    <Card role="group" aria-label={`Line ${number}`}>
      <Row $gap={12}>
        <Fill>
          <Text $type="label" $ink="onSurfaceVariant" numberOfLines={2}>
            {originOf(line, commits)}
          </Text>
        </Fill>
        <Overhang>
          <IconButton label="Remove line" icon={Trash2} ink="onSurfaceVariant" onPress={remove} />
        </Overhang>
      </Row>
      <TextField
        kind="paragraph"
        label="Description"
        placeholder="What did you work on?"
        value={line.description}
        maxLength={MAX_DESCRIPTION_LENGTH}
        autoFocus={isNew}
        onChangeText={(description) => editor.changeLine(id, { description })}
      />
      {commits.length > 0 && <CommitList commits={commits} />}
      <ProjectAndHours id={id} projectId={projectId} hours={hours} projects={projects} editor={editor} />
    </Card>
  );
});
