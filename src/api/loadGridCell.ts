import type { Coordinates } from '@/domain/geo';
import type { GridCell } from '@/domain/gridCell';
import type { Instant } from '@/domain/time';

import { formatPoint, type NwsClient } from './nwsClient';
import { NwsError } from './NwsError';

export async function loadGridCell(
  client: NwsClient,
  coordinates: Coordinates,
  now: Instant,
): Promise<GridCell> {
  const point = await client.fetchPoint(coordinates);
  // Far offshore, the point is known but has no forecast URLs.
  if (!point?.gridUrl)
    throw new NwsError('outsideCoverage', `NWS has no forecast for ${formatPoint(coordinates)}`);
  const { gridUrl, hourlyUrl, stationsUrl, isMarine, zoneId } = point;
  return { fetchedAt: now, gridUrl, hourlyUrl, stationsUrl, marineZoneId: isMarine ? zoneId : null };
}
