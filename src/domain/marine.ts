import { z } from 'zod';

import { type Coordinates, coordinatesSchema, offsetCoordinates, roundCoordinates } from './geo';
import type { WaterType } from './location';
import { instantSchema } from './time';

const OPEN_WATER_MAX_DISTANCE_KM = 6;
const PROBE_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const PROBE_RINGS = [
  { distanceKm: 2, rotationDeg: 0 },
  { distanceKm: 6, rotationDeg: 22.5 },
  { distanceKm: 12, rotationDeg: 0 },
];

const MARINE_ZONE_PATTERN = /^(AM|AN|GM|LC|LE|LH|LM|LO|LS|PH|PK|PM|PS|PZ|SL)Z/;

// The coasts, the Great Lakes, the tidal Potomac and Delaware, and every territory.
const MARINE_STATES = new Set(
  'AK AL AS CA CT DC DE FL GA GU HI IL IN LA MA MD ME MI MN MP MS NC NH NJ NY OH OR PA PR RI SC TX VA VI WA WI'.split(
    ' ',
  ),
);

export const waterDetectionSchema = z.object({
  checkedAt: instantSchema,
  expiresAt: instantSchema,
  /** The nearest marine water; `null` when there is none within the outer ring. */
  marine: z
    .object({ distanceKm: z.number(), zoneIds: z.array(z.string()), gridUrl: z.string().nullable() })
    .nullable(),
  /** For a location on the water, the nearest land, whose alerts also apply. */
  landPoint: coordinatesSchema.nullable(),
});

export type WaterDetection = z.infer<typeof waterDetectionSchema>;

export interface ProbeRing {
  distanceKm: number;
  points: Coordinates[];
}

export function isMarineZone(zoneId: string): boolean {
  return MARINE_ZONE_PATTERN.test(zoneId);
}

export function hasMarineZones(state: string): boolean {
  return MARINE_STATES.has(state);
}

/** Nearest ring first. NWS has no nearest-zone query, so water is found by asking about these points. */
export function listProbeRings(origin: Coordinates): ProbeRing[] {
  return PROBE_RINGS.map(({ distanceKm, rotationDeg }) => ({
    distanceKm,
    points: PROBE_BEARINGS_DEG.map((bearingDeg) =>
      roundCoordinates(offsetCoordinates(origin, bearingDeg + rotationDeg, distanceKm)),
    ),
  }));
}

export function getDetectedWaterType({ marine }: WaterDetection): WaterType {
  return marine && marine.distanceKm <= OPEN_WATER_MAX_DISTANCE_KM ? 'open' : 'sheltered';
}
