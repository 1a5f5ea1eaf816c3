import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { CircleCheck } from '../../components/icons';
import { PageFooter } from '../../components/Page';
import { useNotices } from '../../utils/notices/NoticeContext';
import { useServices } from '../../utils/services/ServicesContext';

const NOTICE_MS = 6000;

/** A page's main actions. Above them, never over them, stands what the app has to say on any page. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <PageFooter>
      {isFocused && <SaveFailure />}
      {isFocused && <CurrentNotice />}
      {children}
    </PageFooter>
  );
}

function SaveFailure(): ReactNode {
  const { saver } = useServices();
  if (!useStore(saver.failing)) return null;
  return (
    <Banner
      tone="error"
      text="Your latest changes aren't saved on this device yet. Free some space"
      action={{ label: 'Save again', onPress: () => void saver.flush() }}
    />
  );
}

function CurrentNotice(): ReactNode {
  const notices = useNotices();
  const { notice } = useStore(notices);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => notices.setState({ notice: null }), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notices, notice]);

  if (!notice) return null;
  const undo = (): void => {
    notices.setState({ notice: null });
    notice.undo?.();
  };
  return (
    <Banner
      tone="inverse"
      icon={CircleCheck}
      text={notice.text}
      action={notice.undo && { label: 'Undo', onPress: undo }}
    />
  );
}
