import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useAppColorScheme } from '@/hooks/useAppColorScheme';
import { useAppLifecycle, useKeepAwakeWhilePaddling } from '@/hooks/useAppLifecycle';
import {
  type AppDependencies,
  AppDependenciesContext,
  useActions,
  useAppData,
  useServices,
} from '@/hooks/useAppStore';
import { AppNavigator } from '@/navigation/AppNavigator';
import { StorageFailureScreen } from '@/screens/storageFailure/StorageFailureScreen';
import { ColorSchemeContext } from '@/theme';
import { FONT_ASSETS } from '@/theme/fontAssets';

// The checks run outside the error boundary, so that paddling mode outlives a screen that fails.
function HydratedApp(): ReactElement {
  useAppLifecycle();
  useKeepAwakeWhilePaddling();
  return (
    <ErrorBoundary>
      <AppNavigator />
    </ErrorBoundary>
  );
}

function ThemedApp(): ReactElement | null {
  const { device } = useServices();
  const { hydrate } = useActions();
  const hydration = useAppData((state) => state.hydration);
  const scheme = useAppColorScheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = hydration !== 'loading' && (areFontsLoaded || fontError !== null);

  // A failure is shown through `hydration`.
  useEffect(() => void hydrate().catch(() => undefined), [hydrate]);
  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {hydration === 'failed' ? <StorageFailureScreen /> : <HydratedApp />}
    </ColorSchemeContext>
  );
}

export function App({ store, services }: AppDependencies): ReactElement {
  const dependencies = useMemo(() => ({ store, services }), [store, services]);
  return (
    <AppDependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemedApp />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppDependenciesContext>
  );
}
