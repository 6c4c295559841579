import { useShallow } from 'zustand/react/shallow';

import type { HourSlot } from '@/domain/rateForecast';
import { findRecommendedInterval, type RecommendedInterval } from '@/domain/recommendedInterval';

import { useAppData } from './useAppStore';

/** The best window within `slots` for the paddler's trip length. */
export function useRecommendedInterval(slots: readonly HourSlot[]): RecommendedInterval | null {
  return useAppData(
    useShallow((state) => findRecommendedInterval(slots, state.preferences.tripHours, state.now)),
  );
}
