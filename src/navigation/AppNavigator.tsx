import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, use, useCallback, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { NotificationTarget } from '@/domain/notifications/notification';
import { useActions, useAppData, useServices } from '@/hooks/useAppStore';
import { type ColorScheme, ColorSchemeContext, PALETTES } from '@/theme';

import { RootStack } from './RootStack';
import type { RootStackParamList } from './routes';
import { WarningBar } from './WarningBar';

function buildNavigationTheme(scheme: ColorScheme): Theme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, surface, primaryText, border } = PALETTES[scheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: surface, text: primaryText, border },
  };
}

const NAVIGATION_THEMES = { light: buildNavigationTheme('light'), dark: buildNavigationTheme('dark') };

export function AppNavigator(): ReactElement {
  const { notifications } = useServices();
  const { activateLocation } = useActions();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const hasTabs = useAppData(
    (state) => state.preferences.disclaimerAccepted && state.locations.saved.length > 0,
  );
  const hasWarnings = useAppData((state) => state.warnings.length > 0 || state.hasWriteFailure);

  const openTarget = useCallback(
    async (target: NotificationTarget): Promise<void> => {
      await activateLocation(target.locationId);
      if (target.screen === 'HourDetail') navigationRef.navigate('HourDetail', { time: target.time });
      else if (target.screen === 'Alerts') navigationRef.navigate('Alerts');
      else navigationRef.navigate('Tabs', { screen: 'Now' }, { pop: true });
    },
    [navigationRef, activateLocation],
  );

  useEffect(
    () => (isReady && hasTabs ? notifications.subscribeToTaps(openTarget) : undefined),
    [isReady, hasTabs, notifications, openTarget],
  );

  return (
    <>
      {hasWarnings && <WarningBar onOpen={openTarget} />}
      {/* Its own provider, so that screens drop their top inset while the warning bar holds it. */}
      <SafeAreaProvider>
        <BottomSheetModalProvider>
          <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEMES[use(ColorSchemeContext)]}
            onReady={() => setIsReady(true)}
          >
            <RootStack />
          </NavigationContainer>
        </BottomSheetModalProvider>
      </SafeAreaProvider>
    </>
  );
}
