import { z } from 'zod';

import type { Station, StationReading } from '@/domain/observations';

import { allowMissing, convertQuantity, quantitySchema, validateBody, wireTimeSchema } from './wire';

export const STATION_COUNT = 5;

const stationFeatureSchema = z.object({
  geometry: allowMissing(
    z.object({ coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]) }),
  ),
  properties: z.object({ stationIdentifier: z.string().min(1), name: allowMissing(z.string().min(1)) }),
});

const stationsSchema = z.object({ features: z.array(allowMissing(stationFeatureSchema)) });

const observationSchema = z.object({
  properties: z.object({
    timestamp: wireTimeSchema,
    // Never `seaLevelPressure`: the two can differ by 4 mb.
    barometricPressure: allowMissing(quantitySchema),
    windSpeed: allowMissing(quantitySchema),
    windGust: allowMissing(quantitySchema),
  }),
});

// A list of observations, or the single one that `/observations/latest` returns.
const observationsSchema = z.union([
  z
    .object({ features: z.array(allowMissing(observationSchema)) })
    .transform(({ features }) => features.filter((feature) => feature !== null)),
  observationSchema.transform((feature) => [feature]),
]);

/** Nearest first, as NWS lists them. */
export function parseStations(body: unknown): Station[] {
  return validateBody(stationsSchema, body, 'stations')
    .features.filter((feature) => feature !== null)
    .slice(0, STATION_COUNT)
    .map(({ geometry, properties }) => ({
      id: properties.stationIdentifier,
      // Names such as "Taunton, Taunton Municipal Airport" repeat the town.
      name: properties.name?.replace(/^([^,]+), (?=\1)/, '') ?? properties.stationIdentifier,
      coordinates: geometry && { lon: geometry.coordinates[0], lat: geometry.coordinates[1] },
    }));
}

/** Newest first. */
export function parseObservations(body: unknown): StationReading[] {
  return validateBody(observationsSchema, body, 'observations')
    .map(({ properties }) => ({
      time: properties.timestamp,
      pressureMb: convertQuantity('pressureMb', properties.barometricPressure),
      windMph: convertQuantity('speedMph', properties.windSpeed),
      gustMph: convertQuantity('speedMph', properties.windGust),
    }))
    .sort((first, second) => second.time - first.time);
}
