import { loadObservations } from '@/api/loadObservations';
import type { SavedLocation } from '@/domain/location';

import { selectCache } from '../selectors/locations';
import type { StoreContext } from '../StoreContext';
import { trackRequest, updateCache } from './trackRequest';

export async function refreshObservations(context: StoreContext, location: SavedLocation): Promise<void> {
  const { nwsClient } = context.services;
  const { cell, stations: cachedStations, observations: cached } = selectCache(context.getState(), location);
  const stationsUrl = cell?.stationsUrl;
  if (!stationsUrl) return;

  await trackRequest(context, location, 'observations', async () => {
    const stations = cachedStations?.stations.length
      ? cachedStations
      : { stations: await nwsClient.fetchStations(stationsUrl), pressureSearch: null };
    updateCache(context, location, { stations });
    const { pressure, wind, pressureSearch } = await loadObservations(
      nwsClient,
      location,
      stations,
      Date.now(),
    );
    updateCache(context, location, {
      stations: { ...stations, pressureSearch },
      // A reading stands until a newer one replaces it or it is too old to show.
      observations: {
        fetchedAt: Date.now(),
        pressure: pressure ?? cached?.pressure ?? null,
        wind: wind ?? cached?.wind ?? null,
      },
    });
  });
}
