import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { DeviceService } from './Services';

const KEEP_AWAKE_TAG = 'paddling-mode';

export const expoDevice: DeviceService = {
  setColorScheme(theme, backgroundColor) {
    // This themes what the OS draws: the keyboard, the navigation bar and system dialogs.
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void SystemUI.setBackgroundColorAsync(backgroundColor);
  },
  setKeepAwake(isKeptAwake) {
    const request = isKeptAwake
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG);
    // Android rejects both once its activity is gone, when there is no screen to keep on.
    request.catch(() => undefined);
  },
  playWarningHaptic: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  playSelectionHaptic: () => void Haptics.selectionAsync(),
  copyText: async (text) => void (await Clipboard.setStringAsync(text)),
  openSystemSettings: () => void Linking.openSettings(),
  // The page exists from Android 12.
  openExactAlarmSettings: () =>
    void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
      Linking.openSettings(),
    ),
  hideSplashScreen: () => SplashScreen.hide(),
};
