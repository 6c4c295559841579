import { detectWater } from '@/api/detectWater';
import { hasStatus, NwsError } from '@/api/NwsError';
import { isOlderGrid } from '@/domain/forecast';
import type { SavedLocation } from '@/domain/location';
import { hasMarineZones, type WaterDetection } from '@/domain/marine';
import { HOUR_MS } from '@/domain/time';

import { selectCache } from '../selectors/locations';
import type { LocationCache } from '../state';
import type { StoreContext } from '../StoreContext';
import { requireUpcomingHours } from './requireUpcomingHours';
import { trackRequest, updateCache } from './trackRequest';

/** The marine alerts to list from a detection until its zones have been queried. */
function getInterimMarineAlerts(water: WaterDetection, cache: LocationCache): LocationCache['marineAlerts'] {
  // Alerts cached for a zone that is no longer near would never be refreshed away.
  if (!water.marine) return undefined;
  // On the water, the location's own point gave marine alerts, and the land point's are about to replace them.
  return cache.marineAlerts ?? (water.landPoint ? cache.landAlerts : undefined);
}

export function refreshWaterDetection(context: StoreContext, location: SavedLocation): Promise<void> {
  return trackRequest(context, location, 'water', async () => {
    const { cell } = selectCache(context.getState(), location);
    if (!cell && hasMarineZones(location.state))
      throw new NwsError('unavailable', `Water detection needs the grid cell of ${location.id}`);
    const water = await detectWater(context.services.nwsClient, location, cell ?? null, Date.now());
    const marineAlerts = getInterimMarineAlerts(water, selectCache(context.getState(), location));
    updateCache(context, location, { water, marineAlerts });
  });
}

export function refreshMarineForecast(
  context: StoreContext,
  location: SavedLocation,
  gridUrl: string,
): Promise<void> {
  return trackRequest(context, location, 'marineForecast', async () => {
    const { updateTime, hours } = await context.services.nwsClient
      .fetchMarineGrid(gridUrl)
      .then(requireUpcomingHours)
      .catch((error: unknown) => {
        expireRemappedDetection(context, location, error);
        throw error;
      });
    const version = { fetchedAt: Date.now(), updateTime, gridUrl };
    if (isOlderGrid(version, selectCache(context.getState(), location).marineForecast ?? null)) return;
    updateCache(context, location, { marineForecast: { ...version, hours } });
  });
}

// A 404 means that the marine cell was remapped, so it is detected again, at most once an hour.
function expireRemappedDetection(context: StoreContext, location: SavedLocation, error: unknown): void {
  const { water } = selectCache(context.getState(), location);
  if (water && hasStatus(error, 404))
    updateCache(context, location, { water: { ...water, expiresAt: water.checkedAt + HOUR_MS } });
}
