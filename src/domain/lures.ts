import { type DayForecast, isDaylight } from './forecast';
import { ALL_WEATHER_LURES, type Lure, LURE_TABLE, type SkyBand, type TemperatureBand } from './lureTable';
import { computeMean } from './numbers';
import { HOUR_MS } from './time';

export interface LureSuggestions {
  /** `null` when the day has no temperature or no cloud cover forecast. */
  conditions: { temperature: TemperatureBand; sky: SkyBand } | null;
  lures: readonly Lure[];
}

function getTemperatureBand(tempF: number): TemperatureBand {
  if (tempF < 45) return 'cold';
  if (tempF < 60) return 'cool';
  if (tempF < 72) return 'mild';
  return tempF < 85 ? 'warm' : 'hot';
}

function getSkyBand(skyCoverPct: number): SkyBand {
  if (skyCoverPct < 30) return 'clear';
  return skyCoverPct < 70 ? 'partlyCloudy' : 'overcast';
}

/** Chosen by the means of the daylight hours, or of every hour in polar night. */
export function suggestLures(day: DayForecast): LureSuggestions {
  const hours =
    day.daylight.length > 0
      ? day.hours.filter((hour) => isDaylight([day], hour.time + HOUR_MS / 2))
      : day.hours;
  const meanTempF = computeMean(hours.map((hour) => hour.tempF));
  const meanSkyCoverPct = computeMean(hours.map((hour) => hour.skyCoverPct));
  if (meanTempF === null || meanSkyCoverPct === null) return { conditions: null, lures: ALL_WEATHER_LURES };

  const temperature = getTemperatureBand(meanTempF);
  const sky = getSkyBand(meanSkyCoverPct);
  return { conditions: { temperature, sky }, lures: LURE_TABLE[temperature][sky] };
}
