import Feather from '@expo/vector-icons/Feather';
import { loadAsync as loadFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { locales, selectLanguage } from './i18n/locale';
import { LocaleContext } from './i18n/useLocale';
import { RootNavigator } from './navigation/RootNavigator';
import { loadAppRuntime, type AppRuntime } from './runtime/appRuntime';
import { AppRuntimeContext, usePreference } from './runtime/contexts';
import type { DeviceServices } from './services/deviceServices';
import { AppSynchronization } from './sync/AppSynchronization';
import { fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: DeviceServices;
}

function LoadedApp(): ReactNode {
  const [preference] = usePreference('language');
  const deviceLanguage = selectLanguage(useLocales());
  useEffect(() => SplashScreen.hide(), []);
  return (
    <LocaleContext value={locales[preference === 'system' ? deviceLanguage : preference]}>
      <ErrorBoundary>
        <AppSynchronization />
        <RootNavigator />
        <ToastHost />
      </ErrorBoundary>
    </LocaleContext>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the stored state are loaded. */
function AppLoader({ services }: AppProps): ReactNode {
  const [result, setResult] = useState<{ runtime?: AppRuntime; error?: unknown }>({});
  useEffect(() => {
    Promise.all([loadAppRuntime(services), loadFonts({ ...fontAssets, ...Feather.font })]).then(
      ([runtime]) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  // Android can destroy the activity, and with it this tree, while the JavaScript keeps running.
  useEffect(() => () => void result.runtime?.sessionManager.closeActiveAccount(), [result]);

  if (result.error) throw result.error;
  if (!result.runtime) return null;
  return (
    <AppRuntimeContext value={result.runtime}>
      <LoadedApp />
    </AppRuntimeContext>
  );
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <AppLoader services={services} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
