import { type Coordinates, roundCoordinates } from '@/domain/geo';
import type { Place } from '@/domain/location';
import { SECOND_MS } from '@/domain/time';

import { withTimeout } from '../asyncTools';
import type { StoreContext } from '../StoreContext';

const GPS_TIMEOUT_MS = 10 * SECOND_MS;

/** The phone's position, rounded, within the GPS timeout. */
export async function takeFix(
  { services }: StoreContext,
  mayPrompt: boolean,
): Promise<Coordinates | 'denied' | 'unavailable'> {
  try {
    const isPermitted = await (mayPrompt
      ? services.location.requestPermission()
      : services.location.hasPermission());
    if (!isPermitted) return 'denied';
    const position = await withTimeout(services.location.getPosition(), GPS_TIMEOUT_MS);
    return position ? roundCoordinates(position) : 'unavailable';
  } catch {
    return 'unavailable';
  }
}

/** Names `coordinates` after the nearest ZIP, or by asking NWS where there is none. */
export async function findPlace(
  { services }: StoreContext,
  coordinates: Coordinates,
): Promise<Place | 'outsideUs' | 'offline'> {
  const nearest = services.zipResolver.findNearestZip(coordinates);
  if (nearest) return { ...nearest.place, ...coordinates };
  try {
    const point = await services.nwsClient.fetchPoint(coordinates);
    if (!point?.gridUrl || !point.timeZone || !point.nearestTown) return 'outsideUs';
    return { ...coordinates, ...point.nearestTown, zip: null, timeZone: point.timeZone };
  } catch {
    return 'offline';
  }
}
