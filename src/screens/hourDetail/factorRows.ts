import { describeAlertTiming } from '@/domain/alertText';
import { describeFactorBasis } from '@/domain/factorBasis';
import type { Factor, FactorKind } from '@/domain/factors';
import { type FactorScale, getFactorScale } from '@/domain/factorScale';
import { describeFactor, getFactorName } from '@/domain/factorText';
import type { Limits } from '@/domain/limits';
import type { CriticalField, RatedHour } from '@/domain/rateHour';
import type { Rating } from '@/domain/rating';
import { capitalize } from '@/domain/text';
import type { Instant } from '@/domain/time';
import { formatPreciseQuantity, getPreciseValue, type UnitSystem } from '@/domain/units';

export interface FactorRow {
  kind: FactorKind;
  title: string;
  value: string | null;
  rating: Rating;
  scale: FactorScale | null;
  notes: string[];
}

interface RowOptions {
  limits: Limits;
  units: UnitSystem;
  timeZone: string;
  now: Instant;
}

const FIXED_TITLES: Partial<Record<FactorKind, string>> = {
  wind: 'Wind',
  gust: 'Gusts',
  visibility: 'Visibility',
  waterTemperature: 'Water',
};

const MISSING_FIELD_KINDS: Record<CriticalField, FactorKind> = {
  temperature: 'feelsLike',
  humidity: 'feelsLike',
  wind: 'wind',
  gust: 'gust',
  'storm chance': 'storm',
  'wind direction': 'offshoreWind',
};

function getTitle(factor: Factor): string {
  if (factor.kind === 'feelsLike' && factor.feelsKind === 'air') return 'Feels like';
  return FIXED_TITLES[factor.kind] ?? capitalize(getFactorName(factor));
}

function formatValue(factor: Factor, scale: FactorScale | null, units: UnitSystem): string | null {
  if (scale) return formatPreciseQuantity(scale.value, scale.quantity, units);
  if (factor.kind === 'waterTemperature') return formatPreciseQuantity(factor.tempF, 'temperature', units);
  if (factor.kind === 'measuredWind')
    return formatPreciseQuantity(factor.measurement.windMph, 'speed', units);
  if (factor.kind === 'visibility') return 'Fog';
  return factor.kind === 'offshoreWind' ? 'No' : null;
}

function describeLimits({ quantity, caution, avoid, isPersonal }: FactorScale, units: UnitSystem): string {
  const isLowerLimit = avoid < caution;
  const cautionText = `Caution ${isLowerLimit ? 'below ' : ''}${getPreciseValue(caution, quantity, units)}`;
  // Visibility is Avoid at its limit, not only below it.
  const avoidWord = isLowerLimit && quantity !== 'distance' ? 'below ' : '';
  return `${isPersonal ? 'Your limits' : 'Limits'}: ${cautionText}, Avoid ${avoidWord}${formatPreciseQuantity(avoid, quantity, units)}`;
}

function buildFactorRow(factor: Factor, { limits, units, timeZone, now }: RowOptions): FactorRow {
  const scale = getFactorScale(factor, limits);
  const notes = [
    factor.kind === 'alert' && describeAlertTiming(factor.alert, timeZone, now),
    factor.kind === 'measuredWind' &&
      `${capitalize(describeFactor(factor, units))}, rated by your wind and gust limits.`,
    scale && describeLimits(scale, units),
    describeFactorBasis(factor, units, now),
  ];
  return {
    kind: factor.kind,
    title: getTitle(factor),
    value: formatValue(factor, scale, units),
    rating: factor.rating,
    scale,
    notes: notes.filter((note) => typeof note === 'string'),
  };
}

function buildMissingRow(field: CriticalField): FactorRow {
  return {
    kind: MISSING_FIELD_KINDS[field],
    title: capitalize(field),
    value: 'No data',
    rating: 'Caution',
    scale: null,
    notes: ['An hour with incomplete data is at least Caution.'],
  };
}

/** Missing fields first, then every known factor. */
export function listFactorRows(hour: RatedHour, options: RowOptions): FactorRow[] {
  return [
    ...hour.missingFields.map(buildMissingRow),
    ...hour.factors.map((factor) => buildFactorRow(factor, options)),
  ];
}
