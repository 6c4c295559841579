import type { SavedLocation } from '@/domain/location';
import { isWindRecent } from '@/domain/observations';
import { type Instant, isOlderThan, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { withTimeout } from '../asyncTools';
import { type AlertFeedName, ALERTS_MAX_AGE_MS, selectCurrentFeed } from '../selectors/alerts';
import { selectCache, selectMarineGridUrl, selectRequests } from '../selectors/locations';
import type { CacheName } from '../state';
import type { StoreContext } from '../StoreContext';
import { refreshAlertFeed } from './refreshAlerts';
import { refreshForecast } from './refreshForecast';
import { refreshObservations } from './refreshObservations';
import { refreshMarineForecast, refreshWaterDetection } from './refreshWater';

const FORECAST_MAX_AGE_MS = 30 * MINUTE_MS;
// How long a refresh waits for stations once the rest has loaded. A later answer is still stored.
const OBSERVATIONS_TIMEOUT_MS = 2 * SECOND_MS;

/** `due` respects cache ages, `all` bypasses them, and `alerts` loads the alert feeds alone. */
export type RefreshScope = 'due' | 'all' | 'alerts';

interface Refresh {
  context: StoreContext;
  location: SavedLocation;
  scope: RefreshScope;
}

function isDue(
  { context, location, scope }: Refresh,
  name: CacheName,
  fetchedAt: Instant | undefined,
): boolean {
  const isAlertFeed = name === 'landAlerts' || name === 'marineAlerts';
  if (scope !== 'due') return scope === 'all' || isAlertFeed;
  if (fetchedAt === undefined || selectRequests(context.getState(), location)[name]?.failure) return true;
  return isOlderThan(fetchedAt, isAlertFeed ? ALERTS_MAX_AGE_MS : FORECAST_MAX_AGE_MS, Date.now());
}

async function refreshForecastIfDue(refresh: Refresh): Promise<void> {
  const { forecast } = selectCache(refresh.context.getState(), refresh.location);
  const gridFetchedAt = forecast?.source === 'grid' ? forecast.fetchedAt : undefined;
  if (isDue(refresh, 'forecast', gridFetchedAt) || !hasCell(refresh))
    await refreshForecast(refresh.context, refresh.location);
}

async function refreshAlertFeedIfDue(refresh: Refresh, name: AlertFeedName): Promise<void> {
  const feed = selectCurrentFeed(refresh.context.getState(), refresh.location, name);
  if (isDue(refresh, name, feed?.fetchedAt)) await refreshAlertFeed(refresh.context, refresh.location, name);
}

async function refreshMarineSourcesIfDue(refresh: Refresh): Promise<void> {
  const { context, location } = refresh;
  const gridUrl = selectMarineGridUrl(context.getState(), location);
  const isGridDue = isDue(
    refresh,
    'marineForecast',
    selectCache(context.getState(), location).marineForecast?.fetchedAt,
  );
  await Promise.all([
    refreshAlertFeedIfDue(refresh, 'marineAlerts'),
    gridUrl && isGridDue && refreshMarineForecast(context, location, gridUrl),
  ]);
}

/** Probing waits for `landLoads`, so that it never delays the first rating. */
async function refreshWaterIfDue(refresh: Refresh, landLoads: Promise<unknown>): Promise<void> {
  const { context, location } = refresh;
  // With no detection this loads nothing, and an expired one still serves this refresh.
  await refreshMarineSourcesIfDue(refresh);
  const { water } = selectCache(context.getState(), location);
  if (water && (water.expiresAt > Date.now() || refresh.scope === 'alerts')) return;

  await landLoads;
  await refreshWaterDetection(context, location);
  const detected = selectCache(context.getState(), location).water;
  if (detected === water) return;
  await Promise.all([
    detected?.landPoint && refreshAlertFeed(context, location, 'landAlerts'),
    refreshMarineSourcesIfDue({ ...refresh, scope: 'all' }),
  ]);
}

async function refreshObservationsIfDue(refresh: Refresh, forecastLoad: Promise<void>): Promise<void> {
  const { context, location } = refresh;
  if (!hasCell(refresh)) await forecastLoad;
  const { observations } = selectCache(context.getState(), location);
  // A reading is replaced before it expires, or the rating would improve with no new data.
  const isWindExpiring = observations?.wind && !isWindRecent(observations.wind, Date.now() + MINUTE_MS);
  if ((isWindExpiring && refresh.scope === 'due') || isDue(refresh, 'observations', observations?.fetchedAt))
    await refreshObservations(context, location);
}

function hasCell({ context, location }: Refresh): boolean {
  return selectCache(context.getState(), location).cell !== undefined;
}

/** Loads the sources of `location` in parallel. Each is stored as it arrives, and each fails alone. */
export async function refreshSources(
  context: StoreContext,
  location: SavedLocation,
  scope: RefreshScope,
): Promise<void> {
  const refresh = { context, location, scope };
  const forecastLoad = refreshForecastIfDue(refresh);
  const landLoads = Promise.all([forecastLoad, refreshAlertFeedIfDue(refresh, 'landAlerts')]);
  const observationsLoad = refreshObservationsIfDue(refresh, forecastLoad);
  await Promise.all([landLoads, refreshWaterIfDue(refresh, landLoads)]);
  await withTimeout(observationsLoad, OBSERVATIONS_TIMEOUT_MS);
}
