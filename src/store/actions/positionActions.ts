import { type Coordinates, getDistanceMi, KM_PER_MILE, roundCoordinates } from '@/domain/geo';
import { createSavedLocation, MAX_LOCATION_COUNT, type Place, type SavedLocation } from '@/domain/location';
import { SECOND_MS } from '@/domain/time';

import { withTimeout } from '../asyncTools';
import { refreshForecast } from '../refresh/refreshForecast';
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

const GPS_TIMEOUT_MS = 10 * SECOND_MS;
const MOVE_THRESHOLD_MI = 1 / KM_PER_MILE;
const NEARBY_MAX_DISTANCE_MI = 25;

export type PositionFailure = 'denied' | 'unavailable' | 'outsideUs' | 'offline' | 'limitReached';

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
  // The paddler's water temperature holds on the drive to the ramp; dropping it would improve the rating.
  const carriedSettings =
    previous && replacement && getDistanceMi(previous, replacement) <= NEARBY_MAX_DISTANCE_MI
      ? { waterTemperature: previous.waterTemperature, isDressedForImmersion: previous.isDressedForImmersion }
      : {};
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
  isUserRequest: boolean,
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
    if (isSessionLocation(getState(), current) || (!current && !isUserRequest)) return null;
    setGpsLocation(context, candidate, isUserRequest);
  }
  setState({ position: { status: 'found' } });
  void refreshLocation(context, selectGpsLocation(getState()) ?? candidate, 'due');
  return null;
}

async function updateGpsLocation(
  context: StoreContext,
  isUserRequest: boolean,
): Promise<PositionFailure | null> {
  if (isUserRequest) context.setState({ position: { status: 'locating' } });
  const fix = await takeFix(context, isUserRequest);
  const state = context.getState();
  if (typeof fix === 'string') {
    context.setState({ position: { status: fix } });
    return fix;
  }
  const current = selectGpsLocation(state);
  context.setState({ position: { status: 'found' } });
  if (!current && state.locations.saved.length >= MAX_LOCATION_COUNT) return 'limitReached';
  const isUnmoved =
    current &&
    hasCachedForecast(state, current) &&
    getDistanceMi(current.outsideUsFix ?? current, fix) <= MOVE_THRESHOLD_MI;
  if (!current || !(isUnmoved || isSessionLocation(state, current)))
    return moveToFix(context, fix, isUserRequest);

  if (isUserRequest) {
    context.setState({ locations: { ...state.locations, activeId: current.id } });
    void refreshLocation(context, current, 'due');
  }
  return null;
}

/** Asks for permission and makes the phone's position the active location. Resolves `null` on success. */
export function selectCurrentPosition(context: StoreContext): Promise<PositionFailure | null> {
  return context.runShared('selectCurrentPosition', () => updateGpsLocation(context, true));
}

/** Moves the active location with the phone, when it is the one that follows it. It stays fixed in a session. */
export async function followPosition(context: StoreContext): Promise<void> {
  const state = context.getState();
  if (selectActiveLocation(state)?.source !== 'gps' || selectActiveSession(state)) return;
  await context.runShared('followPosition', () => updateGpsLocation(context, false));
}
