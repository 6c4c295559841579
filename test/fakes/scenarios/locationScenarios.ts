import type { Coordinates } from '@/domain/geo';
import type { AppStore } from '@/store/createAppStore';

import type { FakeServices } from '../fakeServices';
import { PLACES } from '../FakeZipResolver';
import { configureSampleWeather } from './sampleWeather';
import type { Scenario } from './scenario';

const VANCOUVER = { lat: 49.17, lon: -123.14 };
const PARIS = { lat: 48.85, lon: 2.35 };

function configureOutsideUs(services: FakeServices, position: Coordinates) {
  configureSampleWeather(services);
  services.location.position = position;
  services.nws.isCovered = ({ lat, lon }) => lat < 49 && lon < -60;
}

function buildFirstLaunchScenario(
  name: string,
  title: string,
  configure: (services: FakeServices) => void,
): Scenario {
  return {
    name,
    title,
    seed: null,
    configure(services) {
      configureSampleWeather(services);
      configure(services);
    },
  };
}

/** Saves the phone's position as the location that follows it. */
export async function seedGpsLocation({ actions }: AppStore) {
  await actions.updatePreferences({ disclaimerAccepted: true });
  await actions.activateCurrentPosition();
  await actions.refreshActiveLocation();
}

export const LOCATION_SCENARIOS: Scenario[] = [
  buildFirstLaunchScenario('first-launch', 'First launch, location allowed', () => {}),
  buildFirstLaunchScenario(
    'location-denied',
    'First launch, location denied',
    ({ location }) => (location.isPermitted = false),
  ),
  buildFirstLaunchScenario(
    'gps-timeout',
    'First launch, GPS times out',
    ({ location }) => (location.position = null),
  ),
  buildFirstLaunchScenario('near-border', 'First launch, just outside the US', (services) =>
    configureOutsideUs(services, VANCOUVER),
  ),
  buildFirstLaunchScenario('outside-us', 'First launch, far outside the US', (services) =>
    configureOutsideUs(services, PARIS),
  ),
  {
    name: 'moved',
    title: 'Moved, with no signal',
    configure: configureSampleWeather,
    seed: seedGpsLocation,
    afterSeed({ location, nws }) {
      location.position = PLACES.lothian;
      nws.failWith('dropped');
    },
  },
];
