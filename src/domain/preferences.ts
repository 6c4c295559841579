import { z } from 'zod';

import { UNIT_SYSTEMS } from './units';

export const MIN_TRIP_HOURS = 1;
export const MAX_TRIP_HOURS = 8;

const tripHoursSchema = z.number().int().min(MIN_TRIP_HOURS).max(MAX_TRIP_HOURS);

export const preferencesSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  units: z.enum(UNIT_SYSTEMS),
  alertsOnlyWhilePaddling: z.boolean(),
  disclaimerAccepted: z.boolean(),
  keepScreenOn: z.boolean(),
  /** The trip length that the best window is searched for. */
  tripHours: tripHoursSchema,
});

export type Preferences = z.infer<typeof preferencesSchema>;

export type ThemePreference = Preferences['theme'];

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  units: 'us',
  alertsOnlyWhilePaddling: true,
  disclaimerAccepted: false,
  keepScreenOn: true,
  tripHours: 3,
};
