import type { z } from 'zod';

import type { StorageService } from '@/services/Services';

import { createSerialRunner } from '../asyncTools';
import { selectActiveLocation } from '../selectors/locations';
import { type AppData, CACHE_RECORD_SCHEMAS, USER_RECORD_SCHEMAS } from '../state';
import type { StateAccess } from '../StoreContext';
import { CACHE_NAMES, readLocationCache, readUserRecords, USER_RECORD_NAMES } from './readRecords';
import { getCacheRecordKey, getUserRecordKey, serializeRecord } from './recordFormat';

interface StoredRecord {
  schema: z.ZodType;
  value: unknown;
}

export interface Persistence {
  isHydrated(): boolean;
  /** Rejects, and sets `hydration` to `failed`, when storage cannot be read. */
  hydrate(): Promise<void>;
  saveChanges(): Promise<void>;
}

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
export function createPersistence(storage: StorageService, { getState, setState }: StateAccess): Persistence {
  const runInOrder = createSerialRunner();
  // The values as last read or written; `null` until hydration ends.
  let savedRecords: Map<string, StoredRecord> | null = null;

  async function readCaches(locationIds: string[]): Promise<void> {
    const entries = await Promise.all(
      locationIds.map(async (id) => [id, await readLocationCache(storage, id)] as const),
    );
    setState({ caches: { ...getState().caches, ...Object.fromEntries(entries) } });
  }

  async function hydrate(): Promise<void> {
    const { records, unreadableRecords } = await readUserRecords(storage).catch((error: unknown) => {
      setState({ hydration: 'failed' });
      throw error;
    });
    setState({ ...records, unreadableRecords });
    // The first rating waits only for its own location.
    const activeId = selectActiveLocation(getState())?.id;
    await readCaches(activeId ? [activeId] : []);
    setState({ hydration: 'ready', now: Date.now() });
    await readCaches(records.locations.saved.map(({ id }) => id).filter((id) => id !== activeId));
    savedRecords = listRecords(getState());
  }

  async function writeRecord(
    saved: Map<string, StoredRecord>,
    key: string,
    record: StoredRecord | undefined,
  ): Promise<void> {
    if (record?.value === undefined) await storage.removeItem(key);
    else await storage.setItem(key, serializeRecord(record.schema, record.value));
    if (record) saved.set(key, record);
    else saved.delete(key);
  }

  async function writeChanges(): Promise<void> {
    const saved = savedRecords;
    if (!saved) return;
    const records = listRecords(getState());
    const changedKeys = [...new Set([...records.keys(), ...saved.keys()])].filter(
      (key) => records.get(key)?.value !== saved.get(key)?.value,
    );
    if (changedKeys.length === 0) return;

    const results = await Promise.allSettled(
      changedKeys.map((key) => writeRecord(saved, key, records.get(key))),
    );
    // A record that failed still differs from `saved`, so the next save retries it.
    const hasWriteFailure = results.some((result) => result.status === 'rejected');
    const unreadableRecords = getState().unreadableRecords.filter(
      (name) => !changedKeys.includes(getUserRecordKey(name)),
    );
    if (hasWriteFailure !== getState().hasWriteFailure) setState({ hasWriteFailure });
    if (unreadableRecords.length !== getState().unreadableRecords.length) setState({ unreadableRecords });
  }

  return { isHydrated: () => savedRecords !== null, hydrate, saveChanges: () => runInOrder(writeChanges) };
}
