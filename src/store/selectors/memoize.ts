import { shallow } from 'zustand/vanilla/shallow';

import type { SavedLocation } from '@/domain/location';

import type { AppData } from '../state';

export type LocationSelector<Result> = (state: AppData, location: SavedLocation) => Result;

/**
 * Returns the same result for a location until one of `listInputs` changes. Every screen and the
 * notification planner then share one computation, and a clock tick alone re-renders nothing.
 */
export function memoizeByLocation<Result>(
  listInputs: LocationSelector<unknown[]>,
  compute: LocationSelector<Result>,
): LocationSelector<Result> {
  const entries = new WeakMap<SavedLocation, { inputs: unknown[]; result: Result }>();
  return (state, location) => {
    const inputs = listInputs(state, location);
    const entry = entries.get(location);
    if (entry && shallow(entry.inputs, inputs)) return entry.result;
    const result = compute(state, location);
    entries.set(location, { inputs, result });
    return result;
  };
}
