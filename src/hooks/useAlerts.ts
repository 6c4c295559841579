import { useShallow } from 'zustand/react/shallow';

import type { RatedAlert } from '@/domain/alerts';
import type { SavedLocation } from '@/domain/location';
import { type AlertCheck, selectAlertCheck, selectAlerts } from '@/store/selectors/alerts';

import { useAppData } from './useAppStore';

export function useAlerts(location: SavedLocation): RatedAlert[] {
  return useAppData((state) => selectAlerts(state, location));
}

export function useAlertCheck(location: SavedLocation): AlertCheck {
  return useAppData(useShallow((state) => selectAlertCheck(state, location)));
}
