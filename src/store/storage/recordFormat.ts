import { z } from 'zod';

import type { CacheName, UserRecordName } from '../state';

// The format is in docs/storage.md. A change to a stored schema needs a new version and a migration here.
export const RECORD_VERSION = 1;

export const CACHE_INDEX_KEY = 'skeg/cacheIndex';

export function getUserRecordKey(name: UserRecordName): string {
  return `skeg/${name}`;
}

export function getCacheRecordKey(locationId: string, name: CacheName): string {
  return `skeg/cache/${locationId}/${name}`;
}

export function getUnreadableTextKey(recordKey: string): string {
  return `${recordKey}/unreadable`;
}

const envelopeSchema = z.object({ version: z.literal(RECORD_VERSION), data: z.unknown() });

export function serializeRecord(schema: z.ZodType, value: unknown): string {
  return JSON.stringify({ version: RECORD_VERSION, data: schema.encode(value) });
}

/** `undefined` when `text` is absent, corrupt, truncated or from a newer version. */
export function deserializeRecord<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null,
): z.output<Schema> | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}
