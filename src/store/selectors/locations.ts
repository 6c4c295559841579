import type { SavedLocation, WaterType } from '@/domain/location';
import { getDetectedWaterType } from '@/domain/marine';
import type { PaddleSession } from '@/domain/paddleSession';

import type { AppData, LocationCache, LocationRequests } from '../state';

export function selectLocationById(
  state: AppData,
  locationId: string | null | undefined,
): SavedLocation | null {
  return state.locations.saved.find((location) => location.id === locationId) ?? null;
}

export function selectActiveLocation(state: AppData): SavedLocation | null {
  return selectLocationById(state, state.locations.activeId) ?? state.locations.saved[0] ?? null;
}

export function selectGpsLocation(state: AppData): SavedLocation | null {
  return state.locations.saved.find((location) => location.source === 'gps') ?? null;
}

export function selectActiveSession(state: AppData): PaddleSession | null {
  return state.session?.state === 'active' ? state.session : null;
}

/** The location that notifications are about: the session's, or else the active one. */
export function selectWatchedLocation(state: AppData): SavedLocation | null {
  return selectLocationById(state, selectActiveSession(state)?.locationId) ?? selectActiveLocation(state);
}

export function selectIsWatching(state: AppData): boolean {
  return selectActiveSession(state) !== null || !state.preferences.alertsOnlyWhilePaddling;
}

export function selectCache(state: AppData, location: SavedLocation): LocationCache {
  return state.caches[location.id] ?? {};
}

export function selectRequests(state: AppData, location: SavedLocation): LocationRequests {
  return state.requests[location.id] ?? {};
}

/** The paddler's choice, or else the detected type; `null` until detection has run. */
export function selectWaterType(state: AppData, location: SavedLocation): WaterType | null {
  const { water } = selectCache(state, location);
  return location.waterType ?? (water ? getDetectedWaterType(water) : null);
}

/** The grid of the marine cell, for an open launch that has one. */
export function selectMarineGridUrl(state: AppData, location: SavedLocation): string | null {
  if (selectWaterType(state, location) !== 'open') return null;
  return selectCache(state, location).water?.marine?.gridUrl ?? null;
}
