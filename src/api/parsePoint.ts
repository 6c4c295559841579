import { z } from 'zod';

import { timeZoneSchema } from '@/domain/localTime';
import { isMarineZone } from '@/domain/marine';

import { allowMissing, validateBody } from './wire';

const pointSchema = z.object({
  properties: z.object({
    type: allowMissing(z.string()),
    // Null far offshore. An absent key is a malformed response.
    forecastGridData: z.string().nullable(),
    forecastHourly: allowMissing(z.string()),
    observationStations: allowMissing(z.string()),
    forecastZone: allowMissing(z.string()),
    timeZone: allowMissing(timeZoneSchema),
    relativeLocation: allowMissing(
      z.object({ properties: z.object({ city: z.string(), state: z.string() }) }),
    ),
  }),
});

export interface NwsPoint {
  gridUrl: string | null;
  hourlyUrl: string | null;
  stationsUrl: string | null;
  isMarine: boolean;
  zoneId: string | null;
  timeZone: string | null;
  nearestTown: { city: string; state: string } | null;
}

export function parsePoint(body: unknown): NwsPoint {
  const { properties } = validateBody(pointSchema, body, 'points');
  const zoneId = /\/([A-Z]{3}\d{3})$/.exec(properties.forecastZone ?? '')?.[1] ?? null;
  // Older responses have no `type`.
  const isMarine = properties.type === 'marine' || isMarineZone(zoneId ?? '');
  return {
    gridUrl: properties.forecastGridData,
    // On water this URL answers 404 MarineForecastNotSupported.
    hourlyUrl: isMarine ? null : properties.forecastHourly,
    stationsUrl: properties.observationStations,
    isMarine,
    zoneId,
    timeZone: properties.timeZone,
    nearestTown: properties.relativeLocation?.properties ?? null,
  };
}
