import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { GitCommitHorizontal } from '../../components/icons';
import { useProfile } from '../../utils/auth/useProfile';
import { explainNoLines, NO_COMMITS } from '../../utils/report/explainNoLines';
import type { CommitsOfDay } from '../../utils/report/useCommits';

export function NoLines({ source }: { source: CommitsOfDay }): ReactNode {
  const { gitEmails } = useProfile();
  const title = explainNoLines(source);
  const searched = title === NO_COMMITS && gitEmails.length > 0;
  return (
    <EmptyState
      icon={GitCommitHorizontal}
      title={title}
      text={searched ? `Looked for commits by ${gitEmails.join(', ')}` : undefined}
    />
  );
}
