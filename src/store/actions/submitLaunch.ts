import type { Coordinates } from '@/domain/geo';
import { formatPlaceName, isDuplicateLaunch, type Place } from '@/domain/location';
import { SECOND_MS } from '@/domain/time';

import { withTimeout } from '../asyncTools';
import type { StoreContext } from '../StoreContext';
import { findPlace } from './fixActions';
import { addLaunch } from './locationActions';

// Shorter than a request and its retry, because the launch is saved anyway when there is no answer.
const COVERAGE_TIMEOUT_MS = 5 * SECOND_MS;

export type LaunchRefusal = 'outsideUs' | 'offline' | 'duplicate' | 'limitReached';

/** Resolves `true` only when NWS answers that it has no forecast for `point`. */
async function isOutsideCoverage({ services }: StoreContext, point: Coordinates): Promise<boolean> {
  const request = services.nwsClient.fetchPoint(point).then(
    (nwsPoint) => !nwsPoint?.gridUrl,
    () => false,
  );
  return (await withTimeout(request, COVERAGE_TIMEOUT_MS)) ?? false;
}

/**
 * Checks a new launch and adds it, or resolves with the refusal. An empty `typedName` takes the place's name.
 * `isCanceled` is called after the NWS requests, during which the paddler may have left the form.
 */
export async function submitLaunch(
  context: StoreContext,
  point: Place | Coordinates,
  typedName: string,
  isCanceled: () => boolean,
): Promise<LaunchRefusal | 'added' | 'canceled'> {
  const place = 'city' in point ? point : await findPlace(context, point);
  if (typeof place === 'string') return place;
  const name = typedName || formatPlaceName(place);
  if (isDuplicateLaunch(context.getState().locations.saved, place, name)) return 'duplicate';
  if (await isOutsideCoverage(context, place)) return 'outsideUs';
  if (isCanceled()) return 'canceled';
  return addLaunch(context, place, { name }) ? 'added' : 'limitReached';
}
