import { addLocalDays, getLocalDate, getWallClock } from '@/domain/localTime';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { AppStore } from '@/store/createAppStore';

import { PLACES } from '../FakeZipResolver';
import { seedGpsLocation } from './locationScenarios';
import { configureSampleWeather } from './sampleWeather';
import { ageCaches, isOnBay, type Scenario, seedLaunch } from './scenario';
import { parseCellUrl } from '../nws/FakeNws';
import { buildProblemResponse } from '../nws/protocol';
import { buildStation } from '../nws/stationBodies';

const WINDY_HOUR = { windMph: 18, gustMph: 26 };

async function seedThreeLaunches(store: AppStore) {
  await seedLaunch(store, PLACES.annapolis);
  await seedLaunch(store, PLACES.lothian, { name: 'Jug Bay' });
  await seedLaunch(store, PLACES.brookeville, {
    name: 'Triadelphia Reservoir',
    waterTemperature: { tempF: 58, enteredAt: Date.now() },
  });
  await store.actions.activatePlace(PLACES.annapolis);
}

async function seedThreeUnloadedLaunches(store: AppStore) {
  await seedThreeLaunches(store);
  store.setState(({ caches }) => ({
    caches: Object.fromEntries(
      Object.entries(caches).map(([id, cache]) => [id, { ...cache, forecast: undefined }]),
    ),
  }));
}

function buildOfflineScenario(name: string, title: string, cacheAgeMs: number): Scenario {
  return {
    name,
    title,
    configure: configureSampleWeather,
    async seed(store) {
      await seedThreeLaunches(store);
      ageCaches(store, cacheAgeMs);
    },
    afterSeed: ({ nws }) => nws.failWith('dropped'),
  };
}

export const PADDLER_SCENARIOS: Scenario[] = [
  {
    name: 'best-window',
    title: '1. Calm tomorrow, with a squall at 11 PM',
    configure({ nws }) {
      const { timeZone } = PLACES.annapolis;
      const today = getLocalDate(nws.startHour, timeZone);
      nws.getWeather = ({ time }) => {
        const localHour = getWallClock(time, timeZone).getUTCHours();
        const date = getLocalDate(time, timeZone);
        if (date === addLocalDays(today, 1))
          return localHour === 23 ? { ...WINDY_HOUR, stormPct: 70, shortForecast: 'Thunderstorms' } : {};
        // Every other day has at most two Ideal hours in a row.
        return date === today || localHour % 3 === 0 ? { windMph: 12, gustMph: 17 } : {};
      };
    },
  },
  {
    name: 'cold-water',
    title: '2. Warm air over cold water',
    seed: (store) =>
      seedLaunch(store, PLACES.annapolis, { waterTemperature: { tempF: 45, enteredAt: Date.now() } }),
  },
  {
    name: 'open-water',
    title: '3. Calm on land, windy on the bay',
    configure({ nws }) {
      nws.isMarine = isOnBay;
      nws.getWeather = ({ isMarine }) =>
        isMarine ? { windMph: 17, gustMph: 20, waveFt: 2 } : { windMph: 7, gustMph: 10 };
    },
  },
  {
    name: 'offshore-wind',
    title: '4. A light wind from behind the launch',
    configure: ({ nws }) => (nws.getWeather = () => ({ windMph: 8, gustMph: 11, windDirDeg: 270 })),
    seed: (store) => seedLaunch(store, PLACES.annapolis, { facingDeg: 90 }),
  },
  {
    name: 'measured-wind',
    title: '5. More wind measured than forecast',
    configure({ nws }) {
      nws.getWeather = () => ({ windMph: 6 });
      nws.stations = [buildStation({ windMph: 18, ageMin: 20 })];
    },
  },
  {
    name: 'launch-failure',
    title: '6. Three launches, one failing',
    configure: configureSampleWeather,
    seed: seedThreeUnloadedLaunches,
    afterSeed({ nws }) {
      nws.intercept = ({ endpoint, url }, response) => {
        const isJugBay =
          (endpoint === 'grid' || endpoint === 'hourly') &&
          Math.abs(parseCellUrl(url).lat - PLACES.lothian.lat) < 0.01;
        return isJugBay ? buildProblemResponse(500) : response;
      };
    },
  },
  {
    name: 'water-unchecked',
    title: '7. The marine cell fails to load',
    configure({ nws }) {
      nws.isMarine = isOnBay;
      nws.failWith(buildProblemResponse(404, 'InvalidGridpoint'), ['marineGrid']);
    },
  },
  { name: 'launches', title: 'Three launches', configure: configureSampleWeather, seed: seedThreeLaunches },
  {
    name: 'launches-slow',
    title: 'Three launches, loading slowly',
    configure: configureSampleWeather,
    seed: seedThreeUnloadedLaunches,
    afterSeed: ({ nws }) => (nws.intercept = (_, response) => ({ ...response, delayMs: 8000 })),
  },
  buildOfflineScenario('launches-offline', 'Three launches, offline', HOUR_MS),
  buildOfflineScenario('launches-stale', 'Three launches, offline and stale', 12 * HOUR_MS),
  {
    name: 'following',
    title: 'A launch that follows the phone',
    configure: configureSampleWeather,
    seed: seedGpsLocation,
  },
  {
    name: 'location-off',
    title: 'A saved launch, with location turned off',
    configure: ({ location }) => (location.isPermitted = false),
  },
  {
    name: 'ten-launches',
    title: 'Ten launches',
    configure: configureSampleWeather,
    async seed(store) {
      for (const place of Object.values(PLACES).reverse()) await seedLaunch(store, place);
    },
  },
  {
    name: 'old-water-temperature',
    title: 'A water temperature from weeks ago',
    seed: (store) =>
      seedLaunch(store, PLACES.annapolis, {
        waterTemperature: { tempF: 66, enteredAt: Date.now() - 20 * DAY_MS - HOUR_MS },
      }),
  },
];
