import type { MoonEvent, MoonEventKind } from './astronomy';
import type { DayForecast } from './forecast';
import { getLocalNoon } from './localTime';
import { getMoonPhaseName, type MoonPhaseName } from './moonPhase';
import { findForecastPressureChangeMb } from './observations';
import { areOverlapping, HOUR_MS, type Instant, type Interval } from './time';

/** In ascending order. */
export const BITE_SCORES = ['Poor', 'Fair', 'Good', 'Excellent'] as const;

export type BiteScore = (typeof BITE_SCORES)[number];

type SolunarKind = 'major' | 'minor';

export interface SolunarWindow extends Interval {
  kind: SolunarKind;
  /** The event at its center. */
  event: MoonEventKind;
}

interface BiteReason {
  name: string;
  points: number;
}

export interface BiteDay {
  forecast: DayForecast;
  score: BiteScore;
  /** Only what earned points. */
  reasons: BiteReason[];
  windows: SolunarWindow[];
  /** Over three hours; with `null` the score is from moon and light only. */
  pressureChangeMb: number | null;
}

const SOLUNAR_KINDS: Record<MoonEventKind, SolunarKind> = {
  transit: 'major',
  lowerTransit: 'major',
  rise: 'minor',
  set: 'minor',
};

const WINDOW_DURATIONS_MS: Record<SolunarKind, number> = { major: 2 * HOUR_MS, minor: HOUR_MS };

const PHASE_REASONS: Partial<Record<MoonPhaseName, BiteReason>> = {
  'New moon': { name: 'New moon', points: 2 },
  'Full moon': { name: 'Full moon', points: 2 },
  'First quarter': { name: 'Quarter moon', points: 1 },
  'Last quarter': { name: 'Quarter moon', points: 1 },
};

const SUN_EVENT_MARGIN_MS = HOUR_MS;
// Steady or slowly falling pressure lies strictly between these.
const FAST_FALL_MB = -2;
const RISE_MB = 1;

function buildWindow({ kind: event, time }: MoonEvent): SolunarWindow {
  const kind = SOLUNAR_KINDS[event];
  const halfDurationMs = WINDOW_DURATIONS_MS[kind] / 2;
  return { kind, event, start: time - halfDurationMs, end: time + halfDurationMs };
}

function hasWindowNear(sunEvent: Instant | null, windows: readonly SolunarWindow[]): boolean {
  if (sunEvent === null) return false;
  const interval = { start: sunEvent - SUN_EVENT_MARGIN_MS, end: sunEvent + SUN_EVENT_MARGIN_MS };
  return windows.some((window) => areOverlapping(window, interval));
}

function findLightReason(day: DayForecast, windows: readonly SolunarWindow[]): BiteReason | null {
  if (hasWindowNear(day.sunrise, windows)) return { name: 'Dawn window', points: 1 };
  return hasWindowNear(day.sunset, windows) ? { name: 'Dusk window', points: 1 } : null;
}

function findPressureReason(changeMb: number | null): BiteReason | null {
  const isFavorable = changeMb !== null && changeMb > FAST_FALL_MB && changeMb < RISE_MB;
  return isFavorable ? { name: 'Pressure', points: 1 } : null;
}

function getScore(points: number): BiteScore {
  if (points >= 4) return 'Excellent';
  if (points === 3) return 'Good';
  return points === 2 ? 'Fair' : 'Poor';
}

/** `moonEvents` are those of `day`, so a window that crosses midnight belongs to the day of its center. */
export function buildBiteDay(
  day: DayForecast,
  moonEvents: readonly MoonEvent[],
  pressureChangeMb: number | null,
): BiteDay {
  const windows = moonEvents.map(buildWindow);
  const reasons = [
    PHASE_REASONS[getMoonPhaseName(day.moonPhase)] ?? null,
    findLightReason(day, windows),
    findPressureReason(pressureChangeMb),
  ].filter((reason) => reason !== null);
  const points = reasons.reduce((sum, reason) => sum + reason.points, 0);
  return { forecast: day, score: getScore(points), reasons, windows, pressureChangeMb };
}

/** The forecast's pressure change in the three hours up to noon, for a day that has no readings yet. */
export function findNoonPressureChangeMb(day: DayForecast): number | null {
  return findForecastPressureChangeMb([day], getLocalNoon(day.interval));
}
