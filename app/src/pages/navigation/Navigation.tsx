import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { Day } from '@shiftreel/core';
import { type ReactNode, useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';

import { useProfile } from '../../utils/auth/useProfile';
import { linking } from '../../utils/navigation/linking';
import type { Routes } from '../../utils/navigation/Routes';
import { useServices } from '../../utils/services/ServicesContext';
import { WorkspaceContext } from '../../utils/services/WorkspaceContext';
import { CompressionPage } from '../compression/CompressionPage';
import { CrashPage } from '../crash/CrashPage';
import { DayPage } from '../day/DayPage';
import { HomePage } from '../home/HomePage';
import { ReportPage } from '../report/ReportPage';
import { SharePage } from '../share/SharePage';
import { SignInPage } from '../sign-in/SignInPage';
import { SignedInLayout } from './SignedInLayout';

const { Navigator, Screen } = createStackNavigator<Routes>();

// Without `flex`, a browser would let a page grow past the window and carry its footer out of sight.
const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const DOCUMENT_TITLE = {
  formatter: (options?: StackNavigationOptions): string =>
    options?.title ? `${options.title} · Shiftreel` : 'Shiftreel',
};

const byDate = ({ params }: { params: { date: Day } }): Day => params.date;

export function Navigation(): ReactNode {
  const services = useServices();
  const workspace = useStore(services.workspace);
  const failure = useStore(services.openingFailure);
  const { ground } = useTheme().colours;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  if (failure) return <CrashPage onRestart={failure.retry} />;
  if (workspace === undefined) return null;
  return (
    <NavigationContainer
      key={workspace?.session.userId}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      // A phone's links are sign-in codes and shares, which reach the app through its device.
      linking={services.device.client === 'browser' ? linking : undefined}
    >
      {workspace ? (
        <WorkspaceContext value={workspace}>
          <SignedInPages />
        </WorkspaceContext>
      ) : (
        <Navigator screenOptions={SCREEN_OPTIONS}>
          <Screen name="SignIn" component={SignInPage} options={{ title: 'Sign in' }} />
        </Navigator>
      )}
    </NavigationContainer>
  );
}

function SignedInPages(): ReactNode {
  const { reportEnabled } = useProfile();
  return (
    <Navigator screenOptions={SCREEN_OPTIONS} layout={(props) => <SignedInLayout {...props} />}>
      <Screen name="Home" component={HomePage} />
      <Screen name="Day" component={DayPage} getId={byDate} options={{ title: 'Day' }} />
      <Screen
        name="Compression"
        component={CompressionPage}
        getId={byDate}
        options={{ title: 'Compress video' }}
      />
      {reportEnabled && (
        <Screen name="Report" component={ReportPage} getId={byDate} options={{ title: 'Report' }} />
      )}
      <Screen name="Share" component={SharePage} options={{ title: 'Shared video' }} />
    </Navigator>
  );
}
