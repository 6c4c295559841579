import { useMemo } from 'react';

import { computeMoonEvents } from '@/domain/astronomy';
import { type BiteDay, buildBiteDay, findNoonPressureChangeMb } from '@/domain/bite';
import { OUTLOOK_DAY_COUNT } from '@/domain/forecast';
import { addLocalDays, getLocalDate, getLocalDayInterval } from '@/domain/localTime';
import type { SavedLocation } from '@/domain/location';
import { useCurrentPressure, useRatedForecast } from '@/hooks/useForecast';

/** One for each day of the outlook, with or without a forecast. */
export function useBiteDays(location: SavedLocation): BiteDay[] {
  const { days, currentHourStart } = useRatedForecast(location);
  const currentPressure = useCurrentPressure(location);
  const { lat, lon, timeZone } = location;
  const today = getLocalDate(currentHourStart, timeZone);

  // Keyed by date and position alone, so that a refresh or a new hour does not compute them again.
  const moonEventsByDay = useMemo(
    () =>
      Array.from({ length: OUTLOOK_DAY_COUNT }, (_, dayIndex) =>
        computeMoonEvents(getLocalDayInterval(addLocalDays(today, dayIndex), timeZone), {
          lat,
          lon,
          timeZone,
        }),
      ),
    [today, lat, lon, timeZone],
  );

  return days.map(({ forecast }, dayIndex) =>
    buildBiteDay(
      forecast,
      moonEventsByDay[dayIndex] ?? [],
      dayIndex === 0 ? currentPressure.changeMb : findNoonPressureChangeMb(forecast),
    ),
  );
}
