import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapProvider } from './components/DoubleTapGuard';
import { ErrorBoundary } from './components/ErrorBoundary';
import { DialogProvider } from './components/overlay/DialogProvider';
import { OverlayHost } from './components/overlay/Overlay';
import { ToastProvider } from './components/overlay/ToastProvider';
import { SystemBars } from './components/SystemBars';
import { useAppState } from './hooks/useAppState';
import { RuntimeContext, useServices } from './hooks/useRuntime';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Adapters } from './platform/adapters';
import { CrashScreen } from './screens/startup/CrashScreen';
import { DatabaseErrorScreen } from './screens/startup/DatabaseErrorScreen';
import { PALETTES, type ThemeName } from './theme/palettes';
import { ThemeContext } from './theme/theme';
import { FONT_ASSETS } from './theme/typography';

function ThemedProviders({ themeName, children }: { themeName: ThemeName; children: ReactNode }): ReactNode {
  return (
    <ThemeContext value={themeName}>
      <SystemBars />
      <DoubleTapProvider>
        <ToastProvider>
          <OverlayHost>
            <DialogProvider>{children}</DialogProvider>
          </OverlayHost>
        </ToastProvider>
      </DoubleTapProvider>
    </ThemeContext>
  );
}

function RunningApp(): ReactNode {
  const { display } = useServices();
  const preference = useAppState(({ settings }) => settings.theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => display.setColorScheme(preference), [display, preference]);

  return (
    <ThemedProviders themeName={preference === 'system' ? systemTheme : preference}>
      <RootNavigator />
    </ThemedProviders>
  );
}

function Startup({ adapters, onRestart }: { adapters: Adapters; onRestart: () => void }): ReactNode {
  const startup = useStartup(adapters);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = startup.status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) adapters.system.hideSplashScreen();
  }, [adapters, isReady]);

  if (!isReady) return null;
  if (startup.status === 'failed') {
    return (
      <ThemedProviders themeName="dark">
        <DatabaseErrorScreen adapters={adapters} error={startup.error} onRetry={onRestart} />
      </ThemedProviders>
    );
  }
  return (
    <ErrorBoundary fallback={<CrashScreen onRestart={onRestart} />}>
      <RuntimeContext value={startup.runtime}>
        <RunningApp />
      </RuntimeContext>
    </ErrorBoundary>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Startup key={launchCount} adapters={adapters} onRestart={() => setLaunchCount(launchCount + 1)} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.dark.background },
});
