import type { WaterType } from './location';

/** `null` leaves the rating as it is. */
export type RatingEffect = 'Caution' | 'Avoid' | null;

interface AlertTraits {
  event: string;
  severity: string;
  isMarine: boolean;
  hasGeometry: boolean;
}

const NO_EFFECT_EVENTS = new Set([
  'Red Flag Warning',
  'Fire Weather Watch',
  'Freeze Warning',
  'Freeze Watch',
  'Frost Advisory',
  'Air Stagnation Advisory',
  'Air Quality Alert',
  'Hydrologic Outlook',
  'Hazardous Weather Outlook',
  'Avalanche Warning',
  'Avalanche Watch',
  'Avalanche Advisory',
  'Child Abduction Emergency',
  'Blue Alert',
]);

// The paddler's own feels-like limits decide whether heat or cold is Avoid.
const CAUTION_WARNINGS = new Set(['Extreme Heat Warning', 'Excessive Heat Warning', 'Extreme Cold Warning']);

const AVOID_ADVISORIES = new Set([
  'Small Craft Advisory',
  'Lake Wind Advisory',
  'Wind Advisory',
  'Brisk Wind Advisory',
  'Dense Fog Advisory',
  'Tsunami Advisory',
]);

// With a polygon, these describe a storm on radar.
const STORM_STATEMENTS = new Set(['Special Weather Statement', 'Marine Weather Statement']);

const MARINE_STORM_EVENTS = new Set(['Special Marine Warning', 'Marine Weather Statement']);

const SURF_EVENTS = new Set(['Rip Current Statement', 'Beach Hazards Statement', 'High Surf Advisory']);

function getOpenWaterEffect({ event, severity, hasGeometry }: AlertTraits): RatingEffect {
  if (NO_EFFECT_EVENTS.has(event)) return null;
  if (CAUTION_WARNINGS.has(event) || event.endsWith('Watch')) return 'Caution';
  if (event.endsWith('Warning') || AVOID_ADVISORIES.has(event)) return 'Avoid';
  if (STORM_STATEMENTS.has(event) && hasGeometry) return 'Avoid';
  return severity === 'Severe' || severity === 'Extreme' ? 'Avoid' : 'Caution';
}

export function getRatingEffect(alert: AlertTraits, waterType: WaterType): RatingEffect {
  const effect = getOpenWaterEffect(alert);
  if (waterType === 'open' || effect === null) return effect;
  if (SURF_EVENTS.has(alert.event)) return null;
  return alert.isMarine && !MARINE_STORM_EVENTS.has(alert.event) ? 'Caution' : effect;
}
