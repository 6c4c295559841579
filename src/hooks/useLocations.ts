import type { SavedLocation, WaterType } from '@/domain/location';
import { selectActiveLocation, selectWaterType } from '@/store/selectors/locations';

import { useAppData } from './useAppStore';

/** For the screens after first launch, which are mounted only while there is a location. */
export function useActiveLocation(): SavedLocation {
  const location = useAppData(selectActiveLocation);
  if (!location) throw new Error('useActiveLocation was called with no saved location');
  return location;
}

export function useSavedLocations(): SavedLocation[] {
  return useAppData((state) => state.locations.saved);
}

/** `null` until detection has run. */
export function useWaterType(location: SavedLocation): WaterType | null {
  return useAppData((state) => selectWaterType(state, location));
}
