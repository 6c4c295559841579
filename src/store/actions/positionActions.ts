import { getCarriedSettings, isSameWater } from '@/domain/followedLocation';
import { type Coordinates, getDistanceMi, KM_PER_MILE } from '@/domain/geo';
import { createSavedLocation, MAX_LOCATION_COUNT, type Place, type SavedLocation } from '@/domain/location';

import { findPlace, takeFix } from './fixActions';
import { refreshForecast } from '../refresh/refreshForecast';
import { updateCache } from '../refresh/trackRequest';
import {
  selectActiveLocation,
  selectActiveSession,
  selectCache,
  selectGpsLocation,
  selectRequests,
} from '../selectors/locations';
import type { AppData } from '../state';
import type { StoreContext } from '../StoreContext';
import { refreshLocation } from './refreshActions';

const MOVE_THRESHOLD_MI = 1 / KM_PER_MILE;
const NEARBY_MAX_DISTANCE_MI = 25;

export type PositionFailure = 'denied' | 'unavailable' | 'outsideUs' | 'offline' | 'limitReached';

function hasCachedForecast(state: AppData, location: SavedLocation | null): boolean {
  return location !== null && selectCache(state, location).forecast !== undefined;
}

function isSessionLocation(state: AppData, location: SavedLocation | null): boolean {
  return location !== null && selectActiveSession(state)?.locationId === location.id;
}

/** Replaces the location that follows the phone, or removes it when `replacement` is `null`. */
function setGpsLocation(
  { getState, setState }: StoreContext,
  replacement: SavedLocation | null,
  shouldActivate: boolean,
): void {
  const { saved, activeId } = getState().locations;
  const previous = selectGpsLocation(getState());
  const carriedSettings = previous && replacement ? getCarriedSettings(previous, replacement) : {};
  const others = saved.filter((location) => location !== previous);
  setState({
    locations: {
      saved: replacement ? [{ ...replacement, ...carriedSettings }, ...others] : others,
      activeId: shouldActivate || activeId === previous?.id ? (replacement?.id ?? null) : activeId,
    },
  });
}

/** Loads the forecast for `place`. With no other forecast to show, the location appears while it loads. */
async function loadCandidate(
  context: StoreContext,
  place: Place,
  outsideUsFix: Coordinates | null,
): Promise<SavedLocation | 'outsideUs'> {
  const candidate = { ...createSavedLocation(place, 'gps', Date.now()), outsideUsFix };
  const state = context.getState();
  const hasNothingToShow = state.locations.saved.every(
    (location) => location.source === 'gps' && !hasCachedForecast(state, location),
  );
  const previous = selectGpsLocation(state);
  // Known alerts stand until the candidate's own have loaded.
  if (previous && isSameWater(previous, candidate)) {
    const { landAlerts, marineAlerts } = selectCache(state, previous);
    updateCache(context, candidate, { landAlerts, marineAlerts });
  }
  if (hasNothingToShow && !selectActiveSession(state)) setGpsLocation(context, candidate, true);
  await refreshForecast(context, candidate);
  return selectRequests(context.getState(), candidate).forecast?.failure === 'outsideCoverage'
    ? 'outsideUs'
    : candidate;
}

async function loadLocationAt(
  context: StoreContext,
  fix: Coordinates,
): Promise<SavedLocation | 'outsideUs' | 'offline'> {
  const place = await findPlace(context, fix);
  if (typeof place === 'string') return place;
  const candidate = await loadCandidate(context, place, null);
  if (candidate !== 'outsideUs') return candidate;
  const nearest = context.services.zipResolver.findNearestZip(fix);
  return nearest && nearest.distanceMi <= NEARBY_MAX_DISTANCE_MI
    ? loadCandidate(context, nearest.place, fix)
    : 'outsideUs';
}

async function moveToFix(
  context: StoreContext,
  fix: Coordinates,
  shouldActivate: () => boolean,
): Promise<PositionFailure | null> {
  const { getState, setState } = context;
  setState({ position: { status: 'moved', fix } });
  const candidate = await loadLocationAt(context, fix);
  const current = selectGpsLocation(getState());

  if (candidate === 'outsideUs') {
    setState({ position: { status: 'outsideUs', fix } });
    if (!hasCachedForecast(getState(), current) && !isSessionLocation(getState(), current))
      setGpsLocation(context, null, false);
    return 'outsideUs';
  }
  if (candidate === 'offline') return 'offline';
  if (candidate.id !== current?.id) {
    if (!hasCachedForecast(getState(), candidate)) return 'offline';
    // A session may have started, or the location been removed, while the forecast loaded.
    if (isSessionLocation(getState(), current) || (!current && !shouldActivate())) return null;
    setGpsLocation(context, candidate, shouldActivate());
  }
  setState({ position: { status: 'found' } });
  void refreshLocation(context, selectGpsLocation(getState()) ?? candidate, 'due');
  return null;
}

async function updateGpsLocation(
  context: StoreContext,
  isUserRequest: boolean,
): Promise<PositionFailure | null> {
  const { activeId } = context.getState().locations;
  // A launch that the paddler chose while this ran stays active.
  const shouldActivate = (): boolean => isUserRequest && context.getState().locations.activeId === activeId;

  context.setState({ isAwaitingFix: true });
  const fix = await takeFix(context, isUserRequest);
  context.setState({ isAwaitingFix: false, position: { status: typeof fix === 'string' ? fix : 'found' } });
  if (typeof fix === 'string') return fix;

  const state = context.getState();
  const current = selectGpsLocation(state);
  if (!current && state.locations.saved.length >= MAX_LOCATION_COUNT) return 'limitReached';
  const isUnmoved =
    current &&
    hasCachedForecast(state, current) &&
    getDistanceMi(current.outsideUsFix ?? current, fix) <= MOVE_THRESHOLD_MI;
  if (!current || !(isUnmoved || isSessionLocation(state, current)))
    return moveToFix(context, fix, shouldActivate);

  // A session keeps its location, so Now shows how far away that is.
  if (!isUnmoved) context.setState({ position: { status: 'moved', fix } });
  if (shouldActivate()) {
    context.setState({ locations: { ...state.locations, activeId: current.id } });
    void refreshLocation(context, current, 'due');
  }
  return null;
}

/** Asks for permission and makes the phone's position the active location. Resolves `null` on success. */
export function activateCurrentPosition(context: StoreContext): Promise<PositionFailure | null> {
  return context.runShared('activateCurrentPosition', () => updateGpsLocation(context, true));
}

/** Moves the active location with the phone, when it is the one that follows it. It stays fixed in a session. */
export async function followPosition(context: StoreContext): Promise<void> {
  const state = context.getState();
  if (selectActiveLocation(state)?.source !== 'gps' || selectActiveSession(state)) return;
  await context.runShared('followPosition', () => updateGpsLocation(context, false));
}
