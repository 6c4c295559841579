import { HOUR_MS } from '@/domain/time';
import type { AppStore } from '@/store/createAppStore';
import { getUserRecordKey } from '@/store/storage/recordFormat';

import type { FakeServices } from '../fakeServices';
import { configureSampleWeather } from './sampleWeather';
import { ageCaches, type Scenario, seedLaunch } from './scenario';
import { buildJsonResponse, buildProblemResponse } from '../nws/protocol';

function seedAgedCache(ageMs: number) {
  return async (store: AppStore) => {
    await seedLaunch(store);
    ageCaches(store, ageMs);
  };
}

async function seedWithoutCache(store: AppStore) {
  await seedLaunch(store);
  store.setState({ caches: {} });
}

function dropConnections({ nws }: FakeServices) {
  nws.failWith('dropped');
}

const SCENARIOS: Scenario[] = [
  {
    name: 'slow',
    title: 'Slow connection',
    seed: seedWithoutCache,
    afterSeed: ({ nws }) => (nws.intercept = (_, response) => ({ ...response, delayMs: 4000 })),
  },
  {
    name: 'offline',
    title: 'Offline, with a recent forecast',
    seed: seedAgedCache(HOUR_MS),
    afterSeed: dropConnections,
  },
  {
    name: 'stale',
    title: 'Offline, with a stale forecast',
    seed: seedAgedCache(12 * HOUR_MS),
    afterSeed: dropConnections,
  },
  {
    name: 'no-cache',
    title: 'Offline, with no forecast',
    seed: seedWithoutCache,
    afterSeed: dropConnections,
  },
  {
    name: 'service-down',
    title: 'The weather service is down',
    seed: seedAgedCache(HOUR_MS),
    afterSeed: ({ nws }) => nws.failWith(buildProblemResponse(503)),
  },
  {
    name: 'empty',
    title: 'The forecast comes back empty',
    seed: seedWithoutCache,
    afterSeed: ({ nws }) => nws.failWith(buildJsonResponse({ properties: {} }), ['grid', 'hourly']),
  },
  {
    name: 'limited',
    title: 'Only the hourly text loads',
    seed: seedWithoutCache,
    afterSeed: ({ nws }) => nws.failWith(buildProblemResponse(500), ['grid']),
  },
  {
    name: 'corrupt-limits',
    title: 'Saved limits are corrupt',
    async seed(store, { storage }) {
      await seedLaunch(store);
      await storage.setItem(getUserRecordKey('limits'), '{"version":1,"da');
    },
  },
  {
    name: 'read-failure',
    title: 'Storage fails to read once',
    afterSeed({ storage }) {
      let readCount = 0;
      storage.shouldFailRead = () => readCount++ === 0;
    },
  },
  {
    name: 'write-failure',
    title: 'Storage is full',
    seed: seedAgedCache(HOUR_MS),
    afterSeed: ({ storage }) => (storage.shouldFailWrite = () => true),
  },
  {
    name: 'crash',
    title: 'A screen crashes once',
    afterSeed({ notifications }) {
      const { subscribeToTaps } = notifications;
      notifications.subscribeToTaps = () => {
        notifications.subscribeToTaps = subscribeToTaps;
        throw new Error('Simulated crash');
      };
    },
  },
];

export const FAILURE_SCENARIOS = SCENARIOS.map((scenario): Scenario => ({
  configure: configureSampleWeather,
  ...scenario,
}));
