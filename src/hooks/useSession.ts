import type { PaddleSession } from '@/domain/paddleSession';
import { selectActiveSession } from '@/store/selectors/locations';

import { useAppData } from './useAppStore';

export function useActiveSession(): PaddleSession | null {
  return useAppData(selectActiveSession);
}

/** The id of the location that paddling mode is watching; `null` while it is off. */
export function useSessionLocationId(): string | null {
  return useAppData((state) => selectActiveSession(state)?.locationId ?? null);
}
