import { useShallow } from 'zustand/react/shallow';

import type { SavedLocation } from '@/domain/location';
import type { CurrentPressure } from '@/domain/observations';
import {
  type ForecastStatus,
  type RatedForecast,
  selectCurrentPressure,
  selectForecastStatus,
  selectRatedForecast,
} from '@/store/selectors/forecast';

import { useAppData } from './useAppStore';

export function useRatedForecast(location: SavedLocation): RatedForecast {
  return useAppData((state) => selectRatedForecast(state, location));
}

export function useForecastStatus(location: SavedLocation): ForecastStatus {
  return useAppData(useShallow((state) => selectForecastStatus(state, location)));
}

export function useCurrentPressure(location: SavedLocation): CurrentPressure {
  return useAppData(useShallow((state) => selectCurrentPressure(state, location)));
}
