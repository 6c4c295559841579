import {
  createSavedLocation,
  findRemovalRefusal,
  type LaunchSettings,
  MAX_LOCATION_COUNT,
  type Place,
} from '@/domain/location';

import { selectActiveLocation, selectActiveSession, selectLocationById } from '../selectors/locations';
import type { StoreContext } from '../StoreContext';
import { followPosition } from './positionActions';
import { refreshLocation } from './refreshActions';

/** Shows the location's cached forecast at once, then refreshes what is due. */
export function activateLocation(context: StoreContext, locationId: string): void {
  const location = selectLocationById(context.getState(), locationId);
  if (!location) return;
  context.setState({ now: Date.now(), locations: { ...context.getState().locations, activeId: locationId } });
  void refreshLocation(context, location, 'due');
  void followPosition(context);
}

/** Saves `place` as a launch and activates it. Returns `false` when the list is full. */
export function addLaunch(
  context: StoreContext,
  place: Place,
  settings: Partial<LaunchSettings> = {},
): boolean {
  const { locations } = context.getState();
  if (locations.saved.length >= MAX_LOCATION_COUNT) return false;
  const location = { ...createSavedLocation(place, 'manual', Date.now()), ...settings };
  context.setState({
    locations: { ...locations, saved: [...locations.saved, location] },
    removedLocation: null,
  });
  activateLocation(context, location.id);
  return true;
}

/** Activates the launch that is already at `place`, or adds one. Returns `false` when the list is full. */
export function activatePlace(context: StoreContext, place: Place): boolean {
  const existing = context
    .getState()
    .locations.saved.find(
      ({ source, lat, lon }) => source === 'manual' && lat === place.lat && lon === place.lon,
    );
  if (!existing) return addLaunch(context, place);
  activateLocation(context, existing.id);
  return true;
}

export function updateLaunch(
  context: StoreContext,
  locationId: string,
  settings: Partial<LaunchSettings>,
): void {
  const { locations } = context.getState();
  const previous = selectLocationById(context.getState(), locationId);
  if (!previous) return;
  // A launch that stops following the phone no longer stands in for a fix outside the US.
  const outsideUsFix = settings.source === 'manual' ? null : previous.outsideUsFix;
  const location = { ...previous, ...settings, outsideUsFix, updatedAt: Date.now() };
  context.setState({
    locations: {
      ...locations,
      saved: locations.saved.map((other) => (other === previous ? location : other)),
    },
  });
  // A launch that became open needs its marine cell, and a session needs a new plan.
  void refreshLocation(context, location, 'due');
}

/** The only launch, and the one that a session is watching, cannot be removed. */
export function removeLaunch({ getState, setState }: StoreContext, locationId: string): void {
  const state = getState();
  const { saved, activeId } = state.locations;
  const location = selectLocationById(state, locationId);
  if (!location || findRemovalRefusal(location, saved, selectActiveSession(state)?.locationId ?? null))
    return;
  const remaining = saved.filter((other) => other !== location);
  const wasActive = selectActiveLocation(state) === location;
  setState({
    locations: { saved: remaining, activeId: wasActive ? (remaining[0]?.id ?? null) : activeId },
    removedLocation: { location, index: saved.indexOf(location), wasActive },
  });
}

export function undoRemoveLaunch({ getState, setState }: StoreContext): void {
  const { locations, removedLocation } = getState();
  if (!removedLocation) return;
  const { location, index, wasActive } = removedLocation;
  setState({
    locations: {
      saved: [...locations.saved.slice(0, index), location, ...locations.saved.slice(index)],
      activeId: wasActive ? location.id : locations.activeId,
    },
    removedLocation: null,
  });
}

export function discardRemovedLaunch({ setState }: StoreContext): void {
  setState({ removedLocation: null });
}
