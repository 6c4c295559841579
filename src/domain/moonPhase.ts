const MOON_PHASE_NAMES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
] as const;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];

// In this file `phase` runs from 0 (new) through 0.5 (full) to 1 (new again).

export function getMoonPhaseName(phase: number): MoonPhaseName {
  // The last sixteenth of the cycle rounds to index 8, which is the next new moon.
  return MOON_PHASE_NAMES[Math.round(phase * MOON_PHASE_NAMES.length)] ?? 'New moon';
}

/** The lit share of the disc, from 0 to 1. */
export function getLitFraction(phase: number): number {
  return (1 - Math.cos(2 * Math.PI * phase)) / 2;
}

/** A waxing moon is lit on the right in the northern hemisphere, and on the left in the southern. */
export function getLitSide(phase: number, lat: number): 'left' | 'right' {
  const isWaxing = phase < 0.5;
  const isNorthern = lat >= 0;
  return isWaxing === isNorthern ? 'right' : 'left';
}
