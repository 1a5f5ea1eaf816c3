import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { GitCommitHorizontal } from '../../components/icons';
import type { OpenReport } from '../../utils/report/useReport';
import { counted } from './wording';

export function NewCommitsBanner({ open: { newCommits, editor } }: { open: OpenReport }): ReactNode {
  if (newCommits.length === 0) return null;
  return (
    <Banner
      icon={GitCommitHorizontal}
      text={counted(newCommits.length, 'new commit')}
      action={{ label: 'Add to report', onPress: () => editor.addNewCommits() }}
    />
  );
}
