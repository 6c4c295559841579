import * as Location from 'expo-location';

import { expoLocation } from './expoLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 38.99, longitude: -76.55 } })),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
}));

it('reads the permission without asking for it', async () => {
  expect(await expoLocation.hasPermission()).toBe(false);
});

it('asks for the foreground permission', async () => {
  expect(await expoLocation.requestPermission()).toBe(true);
});

it('takes a balanced fix with no system dialog', async () => {
  expect(await expoLocation.getPosition()).toEqual({ lat: 38.99, lon: -76.55 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
});
