import { NwsError } from '@/api/NwsError';
import type { ParsedGrid } from '@/api/parseGridpoint';
import { floorToHour, type Instant } from '@/domain/time';

/** Makes an expired grid a failed request, so that it never replaces cached hours. */
export function requireUpcomingHours<Hour extends { time: Instant }>(
  grid: ParsedGrid<Hour>,
): ParsedGrid<Hour> {
  const currentHourStart = floorToHour(Date.now());
  if (grid.hours.some(({ time }) => time >= currentHourStart)) return grid;
  throw new NwsError('unreadable', 'Every hour of the gridpoint response has passed');
}
