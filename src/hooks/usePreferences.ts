import type { Limits } from '@/domain/limits';
import type { Preferences } from '@/domain/preferences';
import type { UnitSystem } from '@/domain/units';

import { useAppData } from './useAppStore';

export function usePreferences(): Preferences {
  return useAppData((state) => state.preferences);
}

export function useUnits(): UnitSystem {
  return useAppData((state) => state.preferences.units);
}

export function useLimits(): Limits {
  return useAppData((state) => state.limits);
}
