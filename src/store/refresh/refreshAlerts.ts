import { mergeAlertFeed } from '@/domain/alerts';
import type { SavedLocation } from '@/domain/location';

import { type AlertFeedName, selectAlertQuery } from '../selectors/alerts';
import { selectCache } from '../selectors/locations';
import type { StoreContext } from '../StoreContext';
import { trackRequest, updateCache } from './trackRequest';

/** A land point returns no marine alerts and a water point no land alerts, so a shore has two feeds. */
export async function refreshAlertFeed(
  context: StoreContext,
  location: SavedLocation,
  name: AlertFeedName,
): Promise<void> {
  const query = selectAlertQuery(context.getState(), location, name);
  if (query === null) return;
  const { nwsClient } = context.services;
  const { water } = selectCache(context.getState(), location);

  await trackRequest(context, location, name, async () => {
    const feed = await (name === 'landAlerts'
      ? nwsClient.fetchPointAlerts(water?.landPoint ?? location)
      : nwsClient.fetchMarineAlerts(water?.marine?.zoneIds ?? []));
    const alerts = mergeAlertFeed(feed, selectCache(context.getState(), location)[name]?.alerts ?? []);
    updateCache(context, location, {
      [name]: { fetchedAt: Date.now(), query, alerts, isIncomplete: feed.isIncomplete },
    });
  });
}
