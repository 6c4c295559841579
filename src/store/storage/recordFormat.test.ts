import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { configureShore } from '@test/faults/shoreEnvironment';
import { seedEveryRecord } from '@test/support/storedRecords';
import { restartStore, selectActive } from '@test/support/storeTools';
import { createTestEnvironment, getActiveLocation } from '@test/support/testEnvironment';

import { selectAlerts } from '../selectors/alerts';
import { selectRatedForecast } from '../selectors/forecast';
import { selectCache } from '../selectors/locations';
import { CACHE_RECORD_SCHEMAS, USER_RECORD_SCHEMAS } from '../state';
import { CACHE_NAMES, USER_RECORD_NAMES } from './readRecords';
import {
  CACHE_INDEX_KEY,
  getCacheRecordKey,
  getUserRecordKey,
  RECORD_VERSION,
  serializeRecord,
} from './recordFormat';

const VERSIONS = Array.from({ length: RECORD_VERSION }, (_, index) => index + 1);

function getSnapshotPath(version: number) {
  return path.join(__dirname, `../../../test/fixtures/storage-v${version}.json`);
}

async function writeCurrentSnapshot() {
  const { storage } = await createTestEnvironment({
    configure(services) {
      configureShore(services);
      // Three hours keep the file small, and the last gives the session a worsening to schedule.
      services.nws.getWeather = ({ hourOffset }) =>
        hourOffset < 0 || hourOffset > 2 ? null : { gustMph: hourOffset === 2 ? 24 : 8, waveFt: 1 };
    },
    seed: seedEveryRecord,
  });
  const snapshot = Object.fromEntries(
    [...storage.items].sort().map(([key, text]) => [key, JSON.parse(text)]),
  );
  writeFileSync(getSnapshotPath(RECORD_VERSION), `${JSON.stringify(snapshot, null, 2)}\n`);
}

async function openSnapshot(version: number) {
  const snapshot = JSON.parse(readFileSync(getSnapshotPath(version), 'utf8'));
  const services = await createTestEnvironment({ seed: null });
  for (const [key, record] of Object.entries(snapshot))
    services.storage.items.set(key, JSON.stringify(record));
  return { snapshot, store: await restartStore(services) };
}

beforeAll(async () => {
  if (process.env.WRITE_STORAGE_SNAPSHOT) await writeCurrentSnapshot();
});

describe.each(VERSIONS)('the snapshot of version %i', (version) => {
  it("opens with the user's data", async () => {
    const { store } = await openSnapshot(version);

    expect(store.getState()).toMatchObject({
      unreadableRecords: [],
      preferences: { disclaimerAccepted: true },
      limits: { windCaution: 8 },
      locations: { saved: [{ name: 'Harness Creek', waterTemperature: { tempF: 72 } }] },
      session: { state: 'active' },
      notifiedEvents: [expect.anything(), expect.anything()],
    });
  });

  it('opens with its rating and alerts', async () => {
    const { store } = await openSnapshot(version);

    expect(selectActive(store, selectRatedForecast).upcomingSlots[0].rated.rating).toBe('Avoid');
    expect(selectActive(store, selectAlerts)).toHaveLength(2);
  });
});

it("reads every record of this version's snapshot whole, and would write it back unchanged", async () => {
  const { snapshot, store } = await openSnapshot(RECORD_VERSION);
  const { id } = getActiveLocation(store);
  const cache = selectActive(store, selectCache);

  const entries = [
    ...USER_RECORD_NAMES.map((name) => [
      getUserRecordKey(name),
      serializeRecord(USER_RECORD_SCHEMAS[name], store.getState()[name]),
    ]),
    ...CACHE_NAMES.map((name) => [
      getCacheRecordKey(id, name),
      serializeRecord(CACHE_RECORD_SCHEMAS[name], cache[name]),
    ]),
  ];

  expect(snapshot).toEqual({
    ...Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)])),
    [CACHE_INDEX_KEY]: { version: RECORD_VERSION, data: [id] },
  });
});
