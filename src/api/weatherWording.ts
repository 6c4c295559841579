import { capitalize } from '@/domain/text';

export interface WeatherEntry {
  coverage?: string | null;
  weather?: string | null;
}

export interface StormEstimate {
  stormPct: number;
  wording: string;
}

export interface WeatherSummary {
  storm: StormEstimate | null;
  hasFog: boolean;
  /** `null` in fair weather. */
  conditions: string | null;
}

const STORM_WEATHER = new Set(['thunderstorms', 'water_spouts']);
const FOG_WEATHER = new Set(['fog', 'freezing_fog', 'ice_fog']);

const STORM_PCT_BY_COVERAGE = new Map([
  ['slight_chance', 20],
  ['isolated', 20],
  ['patchy', 20],
  ['few', 20],
  ['chance', 40],
  ['scattered', 40],
  ['areas', 40],
  ['likely', 70],
  ['numerous', 70],
]);
const OTHER_COVERAGE_STORM_PCT = 90;

const SKY_DESCRIPTIONS = [
  { maxCoverPct: 5, text: 'Clear' },
  { maxCoverPct: 25, text: 'Mostly clear' },
  { maxCoverPct: 50, text: 'Partly cloudy' },
  { maxCoverPct: 87, text: 'Mostly cloudy' },
  { maxCoverPct: 100, text: 'Cloudy' },
];

function getStormPct(coverage: string | null | undefined): number {
  return STORM_PCT_BY_COVERAGE.get(coverage ?? '') ?? OTHER_COVERAGE_STORM_PCT;
}

function describeEntry({ coverage, weather }: WeatherEntry): string {
  let phrase = `${coverage} ${weather}`;
  if (!coverage || coverage === 'definite') phrase = `${weather}`;
  else if (coverage === 'likely') phrase = `${weather} likely`;
  else if (/chance|areas|periods/.test(coverage)) phrase = `${coverage} of ${weather}`;
  return capitalize(phrase.replaceAll('_', ' '));
}

/** Summarizes one interval of the grid's `weather` layer. Fair weather is one entry with null fields. */
export function summarizeWeather(entries: readonly WeatherEntry[]): WeatherSummary {
  // Thunderstorms are usually not the first entry.
  const [stormEntry] = entries
    .filter((entry) => STORM_WEATHER.has(entry.weather ?? ''))
    .sort((first, second) => getStormPct(second.coverage) - getStormPct(first.coverage));
  const leadingEntry = stormEntry ?? entries.find((entry) => entry.weather);
  return {
    storm: stormEntry
      ? { stormPct: getStormPct(stormEntry.coverage), wording: describeEntry(stormEntry) }
      : null,
    hasFog: entries.some((entry) => FOG_WEATHER.has(entry.weather ?? '')),
    conditions: leadingEntry ? describeEntry(leadingEntry) : null,
  };
}

/** Reads the same table from text such as "Slight Chance Showers And Thunderstorms". */
export function estimateStormFromText(text: string): StormEstimate | null {
  const stormPhrase = text
    .toLowerCase()
    // Another condition's coverage, as in "Thunderstorms Likely And Patchy Fog", is not the storm's.
    .split(/ then | and (?=patchy|areas)/)
    .find((phrase) => /thunderstorm|t-storm|water ?spout/.test(phrase));
  if (!stormPhrase) return null;
  const coverage = [...STORM_PCT_BY_COVERAGE.keys()].find((key) =>
    stormPhrase.includes(key.replace('_', ' ')),
  );
  return { stormPct: getStormPct(coverage), wording: text };
}

export function describeSky(skyCoverPct: number | null): string | null {
  if (skyCoverPct === null) return null;
  return SKY_DESCRIPTIONS.find(({ maxCoverPct }) => skyCoverPct <= maxCoverPct)?.text ?? null;
}
