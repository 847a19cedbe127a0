import { memoize } from 'es-toolkit/function/memoize';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { logError } from './core/errors';
import { AppServicesContext, ViewAdaptersContext } from './hooks/useServices';
import { SessionRoot } from './navigation/SessionRoot';
import type { DeviceAdapters, ViewAdapters } from './platform/adapters';
import { CrashScreen } from './screens/recovery/CrashScreen';
import { createAppServices } from './services/appServices';
import { darkTheme, lightTheme } from './theme';
import { fontSources } from './theme/fonts';

void preventAutoHideAsync();

// Android can recreate the activity, and so remount App, in a process whose services still run.
const getAppServices = memoize((device: DeviceAdapters) => {
  const appServices = createAppServices(device);
  void appServices.accountService.restoreSession();
  return appServices;
});

interface AppProps {
  device: DeviceAdapters;
  views: ViewAdapters;
}

export function App({ device, views }: AppProps): ReactElement | null {
  const appServices = getAppServices(device);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppServicesContext value={appServices}>
      <ViewAdaptersContext value={views}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={theme}>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={CrashScreen} onError={logError}>
                  <SessionRoot />
                </ErrorBoundary>
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ViewAdaptersContext>
    </AppServicesContext>
  );
}
