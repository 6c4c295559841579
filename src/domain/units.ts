import { KM_PER_MILE } from './geo';
import { roundTo } from './numbers';

export const UNIT_SYSTEMS = ['us', 'metric', 'knots'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Values are held in the base units mph, °F, percent, feet and miles, and converted only for display. */
export type Quantity = 'speed' | 'temperature' | 'percent' | 'height' | 'distance';

interface Unit {
  symbol: string;
  /** A displayed value is `(baseValue - offset) * scale`. */
  scale: number;
  offset: number;
  /** Decimals at a glance. */
  decimalCount: number;
  /** Decimals beside a limit, where rounding must not contradict the rating. */
  preciseDecimalCount: number;
}

export const METERS_PER_FOOT = 0.3048;
export const MPH_PER_KNOT = 1.150779;

const WHOLE_BASE_UNIT = { scale: 1, offset: 0, decimalCount: 0, preciseDecimalCount: 1 };

const US_UNITS: Record<Quantity, Unit> = {
  speed: { ...WHOLE_BASE_UNIT, symbol: 'mph' },
  temperature: { ...WHOLE_BASE_UNIT, symbol: '°F' },
  percent: { ...WHOLE_BASE_UNIT, symbol: '%' },
  height: { ...WHOLE_BASE_UNIT, symbol: 'ft', decimalCount: 1 },
  distance: { ...WHOLE_BASE_UNIT, symbol: 'mi', decimalCount: 1, preciseDecimalCount: 2 },
};

const UNITS: Record<UnitSystem, Record<Quantity, Unit>> = {
  us: US_UNITS,
  knots: { ...US_UNITS, speed: { ...US_UNITS.speed, symbol: 'kt', scale: 1 / MPH_PER_KNOT } },
  metric: {
    speed: { ...US_UNITS.speed, symbol: 'km/h', scale: KM_PER_MILE },
    temperature: { ...US_UNITS.temperature, symbol: '°C', scale: 5 / 9, offset: 32 },
    percent: US_UNITS.percent,
    height: { ...US_UNITS.height, symbol: 'm', scale: METERS_PER_FOOT, preciseDecimalCount: 2 },
    distance: { ...US_UNITS.distance, symbol: 'km', scale: KM_PER_MILE },
  },
};

export function getUnitSymbol(quantity: Quantity, units: UnitSystem): string {
  return UNITS[units][quantity].symbol;
}

/** The decimals that `getPreciseValue` keeps. */
export function getPreciseDecimalCount(quantity: Quantity, units: UnitSystem): number {
  return UNITS[units][quantity].preciseDecimalCount;
}

/** Unrounded. */
export function convertFromBase(baseValue: number, quantity: Quantity, units: UnitSystem): number {
  const { scale, offset } = UNITS[units][quantity];
  return (baseValue - offset) * scale;
}

/** The number shown at a glance: 16 for 10 mph in metric. */
function getDisplayValue(baseValue: number, quantity: Quantity, units: UnitSystem): number {
  return roundTo(convertFromBase(baseValue, quantity, units), UNITS[units][quantity].decimalCount);
}

/** The number shown beside a limit: 16.1 for 10 mph in metric. */
export function getPreciseValue(baseValue: number, quantity: Quantity, units: UnitSystem): number {
  return roundTo(convertFromBase(baseValue, quantity, units), getPreciseDecimalCount(quantity, units));
}

/**
 * The inverse of `getPreciseValue`. It returns a value that a forecast can take when one displays the
 * same, so that a forecast and a limit that read alike also compare equal.
 */
export function convertToBase(value: number, quantity: Quantity, units: UnitSystem): number {
  const { scale, offset } = UNITS[units][quantity];
  const baseValue = value / scale + offset;
  const forecastValue = roundTo(baseValue, US_UNITS[quantity].decimalCount);
  return getPreciseValue(forecastValue, quantity, units) === value ? forecastValue : baseValue;
}

/** "16 km/h", "72°F", "40%". `value` is already in `units`. */
export function appendUnit(value: number | string, quantity: Quantity, units: UnitSystem): string {
  const separator = quantity === 'temperature' || quantity === 'percent' ? '' : '\u00A0';
  return `${value}${separator}${getUnitSymbol(quantity, units)}`;
}

export function formatQuantity(baseValue: number, quantity: Quantity, units: UnitSystem): string {
  return appendUnit(getDisplayValue(baseValue, quantity, units), quantity, units);
}

export function formatPreciseQuantity(baseValue: number, quantity: Quantity, units: UnitSystem): string {
  return appendUnit(getPreciseValue(baseValue, quantity, units), quantity, units);
}

export const MISSING_VALUE_TEXT = '–';

/** The bare number, or a dash for a missing value. */
export function formatNumber(baseValue: number | null, quantity: Quantity, units: UnitSystem): string {
  return baseValue === null ? MISSING_VALUE_TEXT : String(getDisplayValue(baseValue, quantity, units));
}

/** "72°", or a dash for a missing value. */
export function formatDegrees(tempF: number | null, units: UnitSystem): string {
  return tempF === null ? MISSING_VALUE_TEXT : `${getDisplayValue(tempF, 'temperature', units)}°`;
}
