import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { type FontSource, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { CrashBoundary } from './pages/crash/CrashBoundary';
import { Navigation } from './pages/navigation/Navigation';
import type { Services } from './utils/services/createServices';
import { ServicesContext } from './utils/services/ServicesContext';
import { useDeviceTheme } from './utils/theme/useDeviceTheme';

const FONT_FILES = Platform.select<Record<string, FontSource>>({
  web: {},
  default: { Inter_400Regular, Inter_600SemiBold, Inter_700Bold },
});

export function App({ services }: { services: Services }): ReactNode {
  const theme = useDeviceTheme(services.device);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  useEffect(() => void setBackgroundColorAsync(theme.colours.ground), [theme]);

  // If the fonts cannot be loaded, the system's will do.
  if (!hasFonts && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <ThemeProvider theme={theme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <CrashBoundary>
            <Navigation />
          </CrashBoundary>
        </SafeAreaProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
