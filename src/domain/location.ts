import { z } from 'zod';

import { type Coordinates, coordinatesSchema } from './geo';
import { timeZoneSchema } from './localTime';
import { type Instant, instantSchema } from './time';

export const MAX_LOCATION_COUNT = 10;

const waterTypeSchema = z.enum(['open', 'sheltered']);

export type WaterType = z.infer<typeof waterTypeSchema>;

const waterTemperatureSchema = z.object({ tempF: z.number(), enteredAt: instantSchema });

export type WaterTemperature = z.infer<typeof waterTemperatureSchema>;

export const savedLocationSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  /** `null` in the few places that are over 100 miles from any ZIP. */
  zip: z.string().nullable(),
  state: z.string(),
  timeZone: timeZoneSchema,
  /** A `gps` location follows the phone; a `manual` one stays where it was saved. */
  source: z.enum(['gps', 'manual']),
  updatedAt: instantSchema,
  /** The GPS fix that NWS rejected, when this location is the nearest ZIP to it. */
  outsideUsFix: coordinatesSchema.nullable(),
  /** The paddler's choice; `null` uses the detected type. */
  waterType: waterTypeSchema.nullable(),
  waterTemperature: waterTemperatureSchema.nullable(),
  isDressedForImmersion: z.boolean(),
  /** The bearing from the launch out to the water. */
  facingDeg: z.number().nullable(),
});

export type SavedLocation = z.infer<typeof savedLocationSchema>;

/** What the paddler can edit on a launch. */
export type LaunchSettings = Pick<
  SavedLocation,
  'name' | 'source' | 'waterType' | 'waterTemperature' | 'isDressedForImmersion' | 'facingDeg'
>;

/** A named point with its time zone, such as a row of the ZIP table. */
export interface Place extends Coordinates {
  zip: string | null;
  city: string;
  state: string;
  timeZone: string;
}

/** "Annapolis, MD" */
export function formatPlaceName(place: Place): string {
  return `${place.city}, ${place.state}`;
}

export function createSavedLocation(
  place: Place,
  source: SavedLocation['source'],
  now: Instant,
): SavedLocation {
  return {
    id: `${source}_${place.lat}_${place.lon}_${now}`,
    name: formatPlaceName(place),
    zip: place.zip,
    state: place.state,
    lat: place.lat,
    lon: place.lon,
    timeZone: place.timeZone,
    source,
    updatedAt: now,
    outsideUsFix: null,
    waterType: null,
    waterTemperature: null,
    isDressedForImmersion: false,
    facingDeg: null,
  };
}

export type RemovalRefusal = 'onlyLaunch' | 'inSession';

/** Why `location` cannot be removed from `saved`; `null` when it can. */
export function findRemovalRefusal(
  location: SavedLocation,
  saved: readonly SavedLocation[],
  sessionLocationId: string | null,
): RemovalRefusal | null {
  if (saved.length === 1) return 'onlyLaunch';
  return location.id === sessionLocationId ? 'inSession' : null;
}

/** One ZIP can hold several ramps, so only the same point under the same name is a duplicate. */
export function isDuplicateLaunch(
  saved: readonly SavedLocation[],
  point: Coordinates,
  name: string,
): boolean {
  return saved.some(
    (other) =>
      other.source === 'manual' && other.lat === point.lat && other.lon === point.lon && other.name === name,
  );
}
