import { memo, type ReactNode, useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { RefreshCw } from '../../components/icons';
import { TextButton } from '../../components/TextButton';
import { useNotices } from '../../utils/notices/NoticeContext';
import type { ReportEditor } from '../../utils/report/ReportEditor';
import type { CommitsOfDay } from '../../utils/report/useCommits';

interface RebuildButtonProps {
  editor: ReportEditor;
  refresh: CommitsOfDay['refresh'];
}

export const RebuildButton = memo(function RebuildButton({ editor, refresh }: RebuildButtonProps): ReactNode {
  const notices = useNotices();
  const [step, setStep] = useState<'asking' | 'fetching' | null>(null);

  const rebuild = async (): Promise<void> => {
    setStep('fetching');
    const commits = await refresh();
    if (commits) {
      editor.rebuild(commits);
      notices.setState({ notice: { text: 'Report rebuilt' } });
    }
    setStep(null);
  };

  return (
    <>
      <TextButton
        label="Rebuild from commits"
        icon={RefreshCw}
        busy={step === 'fetching'}
        onPress={() => setStep('asking')}
      />
      {step === 'asking' && (
        <Dialog
          title="Rebuild from commits?"
          text="Lines made from commits are written anew, and keep their projects and hours. Manual lines stay as they are."
          confirm={{ label: 'Rebuild', onPress: () => void rebuild() }}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
});
