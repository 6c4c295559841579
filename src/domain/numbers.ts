/** Rounds half up, and never returns `-0`. */
export function roundTo(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale + 0;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function listKnown(values: readonly (number | null)[]): number[] {
  return values.filter((value) => value !== null);
}

/** `null` when every value is missing; likewise for `findMinimum` and `computeMean`. */
export function findMaximum(values: readonly (number | null)[]): number | null {
  const known = listKnown(values);
  return known.length > 0 ? Math.max(...known) : null;
}

export function findMinimum(values: readonly (number | null)[]): number | null {
  const known = listKnown(values);
  return known.length > 0 ? Math.min(...known) : null;
}

export function computeMean(values: readonly (number | null)[]): number | null {
  const known = listKnown(values);
  return known.length > 0 ? known.reduce((sum, value) => sum + value, 0) / known.length : null;
}
