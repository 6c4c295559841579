import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import { expoDevice } from './expoDevice';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

beforeEach(() => jest.clearAllMocks());

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the theme %s as the color scheme %s, with its background', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  expoDevice.setColorScheme(theme, 'navy');

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith('navy');
});

it('releases the keep-awake tag that it took', () => {
  expoDevice.setKeepAwake(true);
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;

  expoDevice.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

it('plays the warning haptic', () => {
  expoDevice.playWarningHaptic();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});

it('plays the selection haptic', () => {
  expoDevice.playSelectionHaptic();

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('copies text', async () => {
  await expoDevice.copyText('feedback@skeg.example');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('feedback@skeg.example');
});

it("opens the app's system settings", () => {
  expoDevice.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it("falls back to the app's system settings where there is no exact-alarm page", async () => {
  jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Simulated failure'));

  expoDevice.openExactAlarmSettings();
  await Promise.resolve();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('hides the splash screen', () => {
  expoDevice.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
