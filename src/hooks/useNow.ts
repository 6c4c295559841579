import type { Instant } from '@/domain/time';

import { useAppData } from './useAppStore';

/** Changes every few seconds, so call it in the smallest component that shows the time. */
export function useNow(): Instant {
  return useAppData((state) => state.now);
}
