import type { StorageService } from '@/services/Services';

import {
  CACHE_RECORD_SCHEMAS,
  type CacheName,
  DEFAULT_USER_RECORDS,
  type LocationCache,
  USER_RECORD_SCHEMAS,
  type UserRecordName,
  type UserRecords,
} from '../state';
import { deserializeRecord, getCacheRecordKey, getUserRecordKey } from './recordFormat';

export const USER_RECORD_NAMES = Object.keys(USER_RECORD_SCHEMAS) as UserRecordName[];
export const CACHE_NAMES = Object.keys(CACHE_RECORD_SCHEMAS) as CacheName[];

interface UserRecordsResult {
  records: UserRecords;
  /** The raw text of each record that has its default because it could not be read. */
  unreadableTextsByKey: Map<string, string>;
}

/** Rejects when storage fails, because defaults must not stand in for data that may still be there. */
export async function readUserRecords(storage: StorageService): Promise<UserRecordsResult> {
  const result: UserRecordsResult = { records: { ...DEFAULT_USER_RECORDS }, unreadableTextsByKey: new Map() };
  await Promise.all(
    USER_RECORD_NAMES.map(async (name) => {
      const key = getUserRecordKey(name);
      const text = await storage.getItem(key);
      if (text === null) return;
      const value = deserializeRecord(USER_RECORD_SCHEMAS[name], text);
      if (value === undefined) result.unreadableTextsByKey.set(key, text);
      else Object.assign(result.records, { [name]: value });
    }),
  );
  return result;
}

/** A cache record that cannot be read is left out, and the next refresh fetches it again. */
export async function readLocationCache(storage: StorageService, locationId: string): Promise<LocationCache> {
  const entries = await Promise.all(
    CACHE_NAMES.map(async (name) => {
      const text = await storage.getItem(getCacheRecordKey(locationId, name)).catch(() => null);
      return [name, deserializeRecord(CACHE_RECORD_SCHEMAS[name], text)];
    }),
  );
  return Object.fromEntries(entries);
}
