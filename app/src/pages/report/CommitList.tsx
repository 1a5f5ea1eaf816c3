import type { Commit } from '@shiftreel/core';
import { memo, type ReactNode, useState } from 'react';

import { Icon } from '../../components/Icon';
import { GitCommitHorizontal } from '../../components/icons';
import { Fill, Overhang, Row, Stack } from '../../components/layout';
import { Figure, Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { formatTime } from '../../utils/days/formatTime';

const SHOWN_AT_FIRST = 4;

export const CommitList = memo(function CommitList({ commits }: { commits: readonly Commit[] }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Stack $gap={8}>
      {(showsAll ? commits : commits.slice(0, SHOWN_AT_FIRST)).map(({ sha, message, authoredAt }) => (
        <Row key={sha} accessible>
          <Icon glyph={GitCommitHorizontal} size={16} />
          <Fill>
            <Text $type="detail" numberOfLines={2}>
              {message}
            </Text>
          </Fill>
          <Figure $type="detail">{formatTime(authoredAt)}</Figure>
        </Row>
      ))}
      {commits.length > SHOWN_AT_FIRST && (
        <Row>
          <Overhang>
            <TextButton
              label={showsAll ? 'Show fewer commits' : `Show all ${commits.length} commits`}
              onPress={() => setShowsAll(!showsAll)}
            />
          </Overhang>
        </Row>
      )}
    </Stack>
  );
});
