import type { Commit, ReportLine } from '@shiftreel/core';
import { memo, type ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { Trash2 } from '../../components/icons';
import { Fill, Overhang, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useNotices } from '../../utils/notices/NoticeContext';
import type { ReportEditor } from '../../utils/report/ReportEditor';

interface LineHeaderProps extends Pick<ReportLine, 'id' | 'source'> {
  commits: readonly Commit[];
  editor: ReportEditor;
}

export const LineHeader = memo(function LineHeader({
  id,
  source,
  commits,
  editor,
}: LineHeaderProps): ReactNode {
  const notices = useNotices();
  const repositories = [...new Set(commits.map(({ repo }) => repo))].join(', ');
  const remove = (): void => {
    const { notice: earlier } = notices.getState();
    const restore = editor.removeLine(id);
    // A double tap also removes the line that moved up, so each Undo offers the one before it.
    const undo = (): void => {
      restore();
      if (earlier?.undo) notices.setState({ notice: earlier });
    };
    notices.setState({ notice: { text: 'Line removed', undo } });
  };
  return (
    <Row $gap={12}>
      <Fill>
        <Text $type="label" $ink="onSurfaceVariant" numberOfLines={2}>
          {source === 'Manual' ? 'Manual line' : repositories || 'From commits'}
        </Text>
      </Fill>
      <Overhang>
        <IconButton label="Remove line" icon={Trash2} ink="onSurfaceVariant" onPress={remove} />
      </Overhang>
    </Row>
  );
});
