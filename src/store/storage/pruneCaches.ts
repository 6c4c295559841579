import { z } from 'zod';

import type { SavedLocation } from '@/domain/location';
import type { StorageService } from '@/services/Services';

import { CACHE_NAMES } from './readRecords';
import { CACHE_INDEX_KEY, deserializeRecord, getCacheRecordKey, serializeRecord } from './recordFormat';

const cacheIndexSchema = z.array(z.string());

/**
 * Removes the caches of every location but `saved`. The index repeats the ids of the `locations`
 * record, so that caches can still be found after that record was lost.
 */
export async function pruneCaches(
  storage: StorageService,
  previouslySaved: readonly SavedLocation[],
  saved: readonly SavedLocation[],
): Promise<void> {
  const indexedIds = deserializeRecord(cacheIndexSchema, await storage.getItem(CACHE_INDEX_KEY)) ?? [];
  const savedIds = saved.map(({ id }) => id);
  const removedKeys = [...new Set([...indexedIds, ...previouslySaved.map(({ id }) => id)])]
    .filter((id) => !savedIds.includes(id))
    .flatMap((id) => CACHE_NAMES.map((name) => getCacheRecordKey(id, name)));
  await Promise.all(removedKeys.map((key) => storage.removeItem(key)));
  await storage.setItem(CACHE_INDEX_KEY, serializeRecord(cacheIndexSchema, savedIds));
}
