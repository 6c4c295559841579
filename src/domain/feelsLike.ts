import { roundTo } from './numbers';

export const FEELS_KINDS = ['windChill', 'heatIndex', 'air'] as const;

export type FeelsKind = (typeof FEELS_KINDS)[number];

export interface FeelsLike {
  feelsLikeF: number | null;
  feelsKind: FeelsKind | null;
}

export const HEAT_INDEX_MIN_TEMP_F = 80;

function computeWindChillF(tempF: number, windMph: number): number {
  const windFactor = windMph ** 0.16;
  return 35.74 + 0.6215 * tempF - 35.75 * windFactor + 0.4275 * tempF * windFactor;
}

/** The Rothfusz regression with the NWS low- and high-humidity adjustments. */
export function computeHeatIndexF(tempF: number, humidity: number): number {
  const regressionF =
    -42.379 +
    2.04901523 * tempF +
    10.14333127 * humidity -
    0.22475541 * tempF * humidity -
    0.00683783 * tempF ** 2 -
    0.05481717 * humidity ** 2 +
    0.00122874 * tempF ** 2 * humidity +
    0.00085282 * tempF * humidity ** 2 -
    0.00000199 * tempF ** 2 * humidity ** 2;
  if (humidity < 13 && tempF >= 80 && tempF <= 112) {
    return regressionF - ((13 - humidity) / 4) * Math.sqrt((17 - Math.abs(tempF - 95)) / 17);
  }
  if (humidity > 85 && tempF >= 80 && tempF <= 87) {
    return regressionF + ((humidity - 85) / 10) * ((87 - tempF) / 5);
  }
  return regressionF;
}

function isHeatIndexApplicable(tempF: number, humidity: number): boolean {
  // The simple formula only selects the regression; it is never displayed.
  const simpleF = 0.5 * (tempF + 61 + (tempF - 68) * 1.2 + humidity * 0.094);
  return tempF >= HEAT_INDEX_MIN_TEMP_F || (simpleF + tempF) / 2 >= HEAT_INDEX_MIN_TEMP_F;
}

export function computeFeelsLike(
  tempF: number | null,
  humidity: number | null,
  windMph: number | null,
): FeelsLike {
  if (tempF === null) return { feelsLikeF: null, feelsKind: null };
  if (windMph !== null && tempF <= 50 && windMph > 3) {
    return { feelsLikeF: roundTo(computeWindChillF(tempF, windMph)), feelsKind: 'windChill' };
  }
  if (humidity !== null && isHeatIndexApplicable(tempF, humidity)) {
    return { feelsLikeF: roundTo(computeHeatIndexF(tempF, humidity)), feelsKind: 'heatIndex' };
  }
  return { feelsLikeF: tempF, feelsKind: 'air' };
}
