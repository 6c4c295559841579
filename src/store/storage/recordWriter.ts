import type { z } from 'zod';

import type { StorageService } from '@/services/Services';

import { type AppData, CACHE_RECORD_SCHEMAS, USER_RECORD_SCHEMAS } from '../state';
import { pruneCaches } from './pruneCaches';
import { CACHE_NAMES, USER_RECORD_NAMES } from './readRecords';
import { getCacheRecordKey, getUnreadableTextKey, getUserRecordKey, serializeRecord } from './recordFormat';

interface StoredRecord {
  schema: z.ZodType;
  value: unknown;
}

/** Resolves `false` when a write failed. The next call retries it. Calls must not overlap. */
export type WriteChanges = (state: AppData) => Promise<boolean>;

/** What storage should hold, by key. Only saved locations have their caches stored. */
function listRecords(state: AppData): Map<string, StoredRecord> {
  const records = new Map<string, StoredRecord>();
  for (const name of USER_RECORD_NAMES)
    records.set(getUserRecordKey(name), { schema: USER_RECORD_SCHEMAS[name], value: state[name] });
  for (const { id } of state.locations.saved) {
    for (const name of CACHE_NAMES) {
      records.set(getCacheRecordKey(id, name), {
        schema: CACHE_RECORD_SCHEMAS[name],
        value: state.caches[id]?.[name],
      });
    }
  }
  return records;
}

/** Writes a record only when its value in the store changes, so a default never replaces stored data. */
export function createRecordWriter(
  storage: StorageService,
  hydratedState: AppData,
  unreadableTextsByKey: ReadonlyMap<string, string>,
): WriteChanges {
  // As last read or written.
  const savedRecords = listRecords(hydratedState);
  let prunedLocations = hydratedState.locations.saved;

  async function writeRecord(key: string, record: StoredRecord): Promise<void> {
    // Another version of the app may be able to read what this one is about to replace.
    const unreadableText = unreadableTextsByKey.get(key);
    if (unreadableText !== undefined) await storage.setItem(getUnreadableTextKey(key), unreadableText);

    if (record.value === undefined) await storage.removeItem(key);
    else await storage.setItem(key, serializeRecord(record.schema, record.value));
    savedRecords.set(key, record);
  }

  async function pruneRemovedLocations({ locations }: AppData): Promise<void> {
    if (locations.saved === prunedLocations) return;
    await pruneCaches(storage, prunedLocations, locations.saved);
    prunedLocations = locations.saved;
  }

  return async (state) => {
    const records = listRecords(state);
    // Forgotten, so that undoing a removal stores the caches again.
    for (const key of savedRecords.keys()) if (!records.has(key)) savedRecords.delete(key);

    const writes = [...records]
      .filter(([key, { value }]) => value !== savedRecords.get(key)?.value)
      .map(([key, record]) => writeRecord(key, record));
    const results = await Promise.allSettled([...writes, pruneRemovedLocations(state)]);
    return results.every(({ status }) => status === 'fulfilled');
  };
}
