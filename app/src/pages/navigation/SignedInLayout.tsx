import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native';
import { type Day, localDay } from '@shiftreel/core';
import { type ReactNode, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { dayName } from '../../utils/days/dayNames';
import { useSendConfirmation } from '../../utils/days/useSendConfirmation';
import { NoticeContext, type NoticeStore } from '../../utils/notices/NoticeContext';
import { useWorkspace } from '../../utils/services/WorkspaceContext';
import { useHeldVideo } from '../../utils/videos/useHeldVideo';
import { IntakeProblemDialog } from './IntakeProblemDialog';

interface SignedInLayoutProps {
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>;
  state: NavigationState;
  children: ReactNode;
}

/** Answers what can happen on any page: a share, a tapped notification, a finished send, an unusable video. */
export function SignedInLayout({ navigation, state, children }: SignedInLayoutProps): ReactNode {
  const [notices] = useState((): NoticeStore => createStore(() => ({ notice: null })));
  useSendConfirmation((words, sentDate) => {
    const shown: { date?: Day } = state.routes[state.index]?.params ?? {};
    const text = shown.date === sentDate ? words : `${words} · ${dayName(sentDate, localDay())}`;
    notices.setState({ notice: { text } });
  });

  const hasShare = useHeldVideo()?.date === null;
  useEffect(() => {
    if (hasShare) navigation.navigate('Share');
  }, [hasShare, navigation]);

  const { dayToOpen } = useWorkspace();
  const date = useStore(dayToOpen);
  useEffect(() => {
    if (date === null) return;
    navigation.navigate('Day', { date }, { pop: true });
    dayToOpen.setState(null);
  }, [date, dayToOpen, navigation]);

  return (
    <NoticeContext value={notices}>
      {children}
      <IntakeProblemDialog />
    </NoticeContext>
  );
}
