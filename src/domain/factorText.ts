import type { Factor, FactorOfKind } from './factors';
import type { FeelsKind } from './feelsLike';
import { listLimitingFactors, type RatedHour } from './rateHour';
import { capitalize, joinPhrases } from './text';
import { formatPreciseQuantity, formatQuantity, type UnitSystem } from './units';

const FEELS_KIND_NAMES: Record<FeelsKind, string> = {
  windChill: 'wind chill',
  heatIndex: 'heat index',
  air: 'air temperature',
};

/** The factor in a word or two, as it reads inside a sentence: "gusts", "cold water". */
export function getFactorName(factor: Factor): string {
  switch (factor.kind) {
    case 'wind':
      return factor.isOnWater ? 'wind on the water' : 'wind';
    case 'gust':
      return factor.isOnWater ? 'gusts on the water' : 'gusts';
    case 'storm':
      return 'storm chance';
    case 'feelsLike':
      return FEELS_KIND_NAMES[factor.feelsKind];
    case 'visibility':
      return factor.hasFog ? 'fog' : 'visibility';
    case 'alert':
      return factor.alert.event;
    case 'waves':
      return 'waves';
    case 'waterTemperature':
      return factor.rating === 'Ideal' ? 'water temperature' : 'cold water';
    case 'offshoreWind':
      return 'offshore wind';
    case 'measuredWind':
      return 'measured wind';
  }
}

function describeMeasuredWind({ measurement }: FactorOfKind<'measuredWind'>, units: UnitSystem): string {
  const gusts =
    measurement.gustMph === null ? '' : ` gusting ${formatQuantity(measurement.gustMph, 'speed', units)}`;
  return `wind of ${formatQuantity(measurement.windMph, 'speed', units)}${gusts} measured at ${measurement.stationName}`;
}

/** The factor and its value, as it reads inside a sentence: "gusts of 24 mph". */
export function describeFactor(factor: Factor, units: UnitSystem): string {
  switch (factor.kind) {
    case 'wind':
    case 'gust': {
      const speed = formatQuantity(factor.speedMph, 'speed', units);
      return `${factor.kind === 'wind' ? 'wind' : 'gusts'} of ${speed}${factor.isOnWater ? ' on the water' : ''}`;
    }
    case 'storm':
      return `storm chance of ${factor.stormPct}%`;
    case 'feelsLike':
      return `${getFactorName(factor)} of ${formatQuantity(factor.feelsLikeF, 'temperature', units)}`;
    case 'visibility':
      if (factor.visibilityMi === null || (factor.hasFog && factor.rating !== 'Avoid')) return 'fog';
      return `visibility of ${formatPreciseQuantity(factor.visibilityMi, 'distance', units)}`;
    case 'alert':
      return factor.alert.event;
    case 'waves':
      return `waves of ${formatQuantity(factor.waveFt, 'height', units)}`;
    case 'waterTemperature':
      return `${getFactorName(factor)} at ${formatPreciseQuantity(factor.tempF, 'temperature', units)}`;
    case 'offshoreWind':
      return `offshore wind of ${formatQuantity(factor.speedMph, 'speed', units)}`;
    case 'measuredWind':
      return describeMeasuredWind(factor, units);
  }
}

/** "incomplete data (no gust or storm chance forecast)" */
export function describeMissingFields(hour: RatedHour): string {
  return `incomplete data (no ${joinPhrases(hour.missingFields, 'or')} forecast)`;
}

/** What sets the hour's rating, with values; empty when it is Ideal. */
export function listCauses(hour: RatedHour, units: UnitSystem): string[] {
  const causes = listLimitingFactors(hour).map((factor) => describeFactor(factor, units));
  if (hour.isIncomplete && hour.rating === 'Caution') causes.push(describeMissingFields(hour));
  return [...new Set(causes)];
}

/** What sets the hour's rating, by name: "Wind and gusts". */
export function summarizeCauses(hour: RatedHour): string {
  const names = listLimitingFactors(hour).map(getFactorName);
  if (hour.isIncomplete) names.push('incomplete data');
  return names.length > 0 ? capitalize(joinPhrases([...new Set(names)])) : 'Within your limits';
}
