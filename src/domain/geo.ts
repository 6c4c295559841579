import { z } from 'zod';

import { roundTo } from './numbers';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

export const KM_PER_MILE = 1.609344;
export const MILES_PER_DEGREE = 69.09;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Great-circle distance, by the haversine formula. */
export function getDistanceMi(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return ((2 * Math.asin(Math.min(1, Math.sqrt(haversine)))) / RADIANS_PER_DEGREE) * MILES_PER_DEGREE;
}

/** A flat-earth step, which is accurate over a few kilometers. */
export function offsetCoordinates(origin: Coordinates, bearingDeg: number, distanceKm: number): Coordinates {
  const distanceDeg = distanceKm / KM_PER_MILE / MILES_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const lon = origin.lon + (distanceDeg * Math.sin(bearing)) / Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return { lat: origin.lat + distanceDeg * Math.cos(bearing), lon: ((lon + 540) % 360) - 180 };
}

/** Three decimals is about 100 m, enough for a forecast. ZIP points skip this, and are sent with four. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundTo(lat, 3), lon: roundTo(lon, 3) };
}

/** The smaller angle between two bearings, from 0 to 180. */
export function getAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** "SW" */
export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length] ?? '';
}
