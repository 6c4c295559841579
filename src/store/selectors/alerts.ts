import { formatPoint } from '@/api/nwsClient';
import {
  type AlertCache,
  hasAlertEnded,
  listActiveAlerts,
  type RatedAlert,
  sortAlerts,
} from '@/domain/alerts';
import type { SavedLocation } from '@/domain/location';
import { findMinimum } from '@/domain/numbers';
import { type Instant, isOlderThan, MINUTE_MS } from '@/domain/time';

import type { AppData } from '../state';
import { selectCache, selectRequests, selectWaterType } from './locations';
import { memoizeByLocation } from './memoize';

export const ALERTS_MAX_AGE_MS = 5 * MINUTE_MS;

export type AlertFeedName = 'landAlerts' | 'marineAlerts';

/** Only `checked` allows "No active alerts". */
export interface AlertCheck {
  status: 'checking' | 'checked' | 'failed' | 'outsideUs';
  /** When every feed that the location needs had last loaded. */
  checkedAt: Instant | null;
  isIncomplete: boolean;
}

/** What the feed must be queried for; `null` when the location has no such feed. */
export function selectAlertQuery(
  state: AppData,
  location: SavedLocation,
  name: AlertFeedName,
): string | null {
  const { water } = selectCache(state, location);
  if (name === 'landAlerts') return formatPoint(water?.landPoint ?? location);
  return water?.marine?.zoneIds.join(',') ?? null;
}

/** The cached feed, unless it answered a different query. */
export function selectCurrentFeed(
  state: AppData,
  location: SavedLocation,
  name: AlertFeedName,
): AlertCache | null {
  const feed = selectCache(state, location)[name];
  return feed?.query === selectAlertQuery(state, location, name) ? feed : null;
}

function listCachedAlerts(state: AppData, location: SavedLocation): AlertCache['alerts'] {
  const { landAlerts, marineAlerts } = selectCache(state, location);
  return [...(landAlerts?.alerts ?? []), ...(marineAlerts?.alerts ?? [])];
}

/** The active alerts, most severe first. */
export const selectAlerts = memoizeByLocation(
  (state, location) => [
    selectWaterType(state, location),
    ...listCachedAlerts(state, location).filter((alert) => !hasAlertEnded(alert, state.now)),
  ],
  (state, location): RatedAlert[] =>
    // Until the water type is known, alerts have their stricter, open-water effect.
    sortAlerts(
      listActiveAlerts(
        listCachedAlerts(state, location),
        selectWaterType(state, location) ?? 'open',
        state.now,
      ),
    ),
);

export function selectAlertCheck(state: AppData, location: SavedLocation): AlertCheck {
  const { water } = selectCache(state, location);
  const requests = selectRequests(state, location);
  const feedNames: AlertFeedName[] = water?.marine ? ['landAlerts', 'marineAlerts'] : ['landAlerts'];
  const feeds = feedNames.map((name) => selectCurrentFeed(state, location, name));
  const checkedAt =
    water && !feeds.includes(null) ? findMinimum(feeds.map((feed) => feed?.fetchedAt ?? null)) : null;
  const result = { checkedAt, isIncomplete: feeds.some((feed) => feed?.isIncomplete) };

  if (requests.landAlerts?.failure === 'outsideCoverage') return { ...result, status: 'outsideUs' };
  if (feedNames.some((name) => requests[name]?.failure) || (!water && requests.water?.failure))
    return { ...result, status: 'failed' };
  const isCurrent = checkedAt !== null && !isOlderThan(checkedAt, ALERTS_MAX_AGE_MS + MINUTE_MS, state.now);
  const isPending = feedNames.some((name) => requests[name]?.isPending);
  return { ...result, status: isCurrent && !isPending ? 'checked' : 'checking' };
}

/** NWS rejected the phone's position or the location's own point, so no alert list covers the paddler. */
export function selectIsOutsideUs(state: AppData, location: SavedLocation): boolean {
  return (
    state.position.status === 'outsideUs' ||
    location.outsideUsFix !== null ||
    selectAlertCheck(state, location).status === 'outsideUs'
  );
}
