import { z } from 'zod';

import { stationSchema } from './observations';
import { instantSchema } from './time';

/** Where NWS keeps the forecast for a location. */
export const gridCellSchema = z.object({
  fetchedAt: instantSchema,
  gridUrl: z.string(),
  /** `null` on water, where NWS has no hourly text. */
  hourlyUrl: z.string().nullable(),
  stationsUrl: z.string().nullable(),
  /** Set when the location itself is on marine water. */
  marineZoneId: z.string().nullable(),
});

export type GridCell = z.infer<typeof gridCellSchema>;

export const stationsCacheSchema = z.object({
  /** Nearest first. */
  stations: z.array(stationSchema),
  /** The outcome of trying stations for pressure; its `stationId` is `null` when none reported it. */
  pressureSearch: z.object({ stationId: z.string().nullable(), searchedAt: instantSchema }).nullable(),
});

export type StationsCache = z.infer<typeof stationsCacheSchema>;
