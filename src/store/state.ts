import { z } from 'zod';

import type { NwsErrorKind } from '@/api/NwsError';
import { alertCacheSchema } from '@/domain/alerts';
import { forecastCacheSchema, marineForecastCacheSchema } from '@/domain/forecast';
import type { Coordinates } from '@/domain/geo';
import { gridCellSchema, stationsCacheSchema } from '@/domain/gridCell';
import { DEFAULT_LIMITS, limitsSchema } from '@/domain/limits';
import { type SavedLocation, savedLocationSchema } from '@/domain/location';
import { waterDetectionSchema } from '@/domain/marine';
import type { NotificationContent } from '@/domain/notifications/notification';
import { notifiedEventSchema } from '@/domain/notifications/notifiedEvents';
import { observationsCacheSchema } from '@/domain/observations';
import { paddleSessionSchema } from '@/domain/paddleSession';
import { DEFAULT_PREFERENCES, preferencesSchema } from '@/domain/preferences';
import type { Instant } from '@/domain/time';

/** The stored records that cannot be fetched again. */
export const USER_RECORD_SCHEMAS = {
  preferences: preferencesSchema,
  limits: limitsSchema,
  locations: z.object({ saved: z.array(savedLocationSchema), activeId: z.string().nullable() }),
  session: paddleSessionSchema.nullable(),
  notifiedEvents: z.array(notifiedEventSchema),
};

/** The stored records that each location has. */
export const CACHE_RECORD_SCHEMAS = {
  cell: gridCellSchema,
  forecast: forecastCacheSchema,
  water: waterDetectionSchema,
  marineForecast: marineForecastCacheSchema,
  landAlerts: alertCacheSchema,
  marineAlerts: alertCacheSchema,
  stations: stationsCacheSchema,
  observations: observationsCacheSchema,
};

export type UserRecordName = keyof typeof USER_RECORD_SCHEMAS;
export type CacheName = keyof typeof CACHE_RECORD_SCHEMAS;

export type UserRecords = { [Name in UserRecordName]: z.infer<(typeof USER_RECORD_SCHEMAS)[Name]> };
export type LocationCache = { [Name in CacheName]?: z.infer<(typeof CACHE_RECORD_SCHEMAS)[Name]> };

export type FailureKind = NwsErrorKind;

export interface RequestStatus {
  isPending: boolean;
  startedAt: Instant;
  /** The outcome of the last finished request, which stands while the next one runs. */
  failure: FailureKind | null;
}

export type LocationRequests = Partial<Record<CacheName, RequestStatus>>;

/** The outcome of the last GPS fix. `moved` means that the forecast for `fix` has not loaded yet. */
export type PositionState =
  | { status: 'unknown' | 'found' | 'denied' | 'unavailable' }
  | { status: 'moved' | 'outsideUs'; fix: Coordinates };

interface RemovedLocation {
  location: SavedLocation;
  index: number;
  wasActive: boolean;
}

export interface AppData extends UserRecords {
  hydration: 'loading' | 'ready' | 'failed';
  /** Advanced by the foreground timer and by each action that depends on it. */
  now: Instant;
  lastTickAt: Instant;
  isForeground: boolean;
  /** By location id. */
  caches: Record<string, LocationCache>;
  requests: Record<string, LocationRequests>;
  position: PositionState;
  isAwaitingFix: boolean;
  /** `null` until the OS has been asked. */
  hasNotificationPermission: boolean | null;
  /** Notifications to show inside the app until dismissed. */
  warnings: NotificationContent[];
  removedLocation: RemovedLocation | null;
  /** Records that were corrupt or from a newer version, and have not been replaced. */
  unreadableRecords: UserRecordName[];
  hasWriteFailure: boolean;
}

export const DEFAULT_USER_RECORDS: UserRecords = {
  preferences: DEFAULT_PREFERENCES,
  limits: DEFAULT_LIMITS,
  locations: { saved: [], activeId: null },
  session: null,
  notifiedEvents: [],
};

export function createInitialData(): AppData {
  return {
    ...DEFAULT_USER_RECORDS,
    hydration: 'loading',
    now: Date.now(),
    lastTickAt: Date.now(),
    isForeground: false,
    caches: {},
    requests: {},
    position: { status: 'unknown' },
    isAwaitingFix: false,
    hasNotificationPermission: null,
    warnings: [],
    removedLocation: null,
    unreadableRecords: [],
    hasWriteFailure: false,
  };
}
