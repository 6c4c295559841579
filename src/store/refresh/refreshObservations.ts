import { loadObservations } from '@/api/loadObservations';
import type { SavedLocation } from '@/domain/location';

import { selectCache } from '../selectors/locations';
import type { StoreContext } from '../StoreContext';
import { trackRequest, updateCache } from './trackRequest';

export async function refreshObservations(context: StoreContext, location: SavedLocation): Promise<void> {
  const { nwsClient } = context.services;
  const { cell, stations: cachedStations } = selectCache(context.getState(), location);
  const stationsUrl = cell?.stationsUrl;
  if (!stationsUrl) return;

  await trackRequest(context, location, 'observations', async () => {
    const stations = cachedStations?.stations.length
      ? cachedStations
      : { stations: await nwsClient.fetchStations(stationsUrl), pressureSearch: null };
    updateCache(context, location, { stations });
    updateCache(context, location, await loadObservations(nwsClient, location, stations, Date.now()));
  });
}
