import type { Coordinates } from '@/domain/geo';
import { SECOND_MS } from '@/domain/time';
import { withTimeout } from '@/store/asyncTools';

import { useServices } from './useAppStore';

// Shorter than a request and its retry, because the launch is saved anyway when there is no answer.
const COVERAGE_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns a function that resolves `true` only when NWS answers that it has no forecast for a point. */
export function useCoverageCheck(): (point: Coordinates) => Promise<boolean> {
  const { nwsClient } = useServices();
  return async (point) => {
    const request = nwsClient.fetchPoint(point).then(
      (nwsPoint) => !nwsPoint?.gridUrl,
      () => false,
    );
    return (await withTimeout(request, COVERAGE_TIMEOUT_MS)) ?? false;
  };
}
