import * as Location from 'expo-location';

import type { LocationService } from './Services';

export const expoLocation: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // The fix is taken on every return to the foreground, which must not raise a system dialog.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
