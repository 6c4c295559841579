import { type ReactElement, useMemo } from 'react';

import { getLocalNoon } from '@/domain/localTime';
import type { RatedDay } from '@/domain/rateForecast';
import { containsInstant, type Instant } from '@/domain/time';
import { formatUnambiguousHour } from '@/domain/timeText';
import { useLimits, useUnits } from '@/hooks/usePreferences';

import { ChartCard } from './ChartCard';
import { buildTemperatureChart, buildWindChart } from './charts';
import type { DayProps } from './DayProps';
import { SelectedHourCard } from './SelectedHourCard';
import { useHourCursor } from './useHourCursor';

/** The current hour today, and noon on a later day. */
function findInitialIndex({ forecast, slots }: RatedDay, currentHourStart: Instant): number {
  const isToday = containsInstant(forecast.interval, currentHourStart);
  const initialTime = isToday ? currentHourStart : getLocalNoon(forecast.interval);
  return slots.findIndex((slot) => slot.time === initialTime);
}

/** The bar and both charts. It holds their one cursor, so that a drag re-renders nothing outside it. */
export function DayCharts({ day, timeZone, currentHourStart, isStale }: DayProps): ReactElement | null {
  const { slots } = day;
  const limits = useLimits();
  const units = useUnits();
  const cursor = useHourCursor(slots.length, findInitialIndex(day, currentHourStart));
  const charts = useMemo(
    () => [buildWindChart(slots, limits, units), buildTemperatureChart(slots, limits, units)],
    [slots, limits, units],
  );

  const slot = slots[cursor.index];
  if (!slot) return null;
  const cursorProps = { slots, cursor, timeText: formatUnambiguousHour(slot.time, timeZone) };
  return (
    <>
      <SelectedHourCard {...cursorProps} slot={slot} isStale={isStale} />
      {charts.map((chart) => (
        <ChartCard key={chart.id} {...cursorProps} chart={chart} timeZone={timeZone} />
      ))}
    </>
  );
}
