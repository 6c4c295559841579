import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { NwsError } from './NwsError';

const MAX_INTERVAL_MS = 31 * DAY_MS;
// A real layer covers about 200 hours. This bounds the work that a faulty one can cause.
const MAX_LAYER_HOUR_COUNT = 10_000;
const VALID_TIME_PATTERN =
  /^(\d{4}-[\d-]+T[\d:.]+(?:Z|[+-][\d:]+))\/P(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/;

/** Hours since the Unix epoch. */
export type HourIndex = number;

interface HourRange {
  startIndex: HourIndex;
  endIndex: HourIndex;
}

interface LayerEntry<Value> {
  validTime: string;
  value?: Value;
}

/** `validTime` is a start and an ISO 8601 duration, such as `2026-07-15T12:00:00+00:00/P1DT6H`. */
function parseValidTime(validTime: string): HourRange {
  const match = VALID_TIME_PATTERN.exec(validTime);
  const start = Date.parse(match?.[1] ?? '');
  if (!match || Number.isNaN(start)) throw new NwsError('unreadable', `Invalid validTime "${validTime}"`);
  const durationMs =
    Number(match[2] ?? 0) * DAY_MS +
    Number(match[3] ?? 0) * HOUR_MS +
    Number(match[4] ?? 0) * MINUTE_MS +
    Number(match[5] ?? 0) * SECOND_MS;
  if (durationMs > MAX_INTERVAL_MS)
    throw new NwsError('unreadable', `validTime "${validTime}" is longer than 31 days`);
  return { startIndex: Math.floor(start / HOUR_MS), endIndex: Math.ceil((start + durationMs) / HOUR_MS) };
}

export type LayerExpander = <Wire, Value>(
  entries: readonly LayerEntry<Wire | null>[],
  convert: (value: Wire) => Value | null,
) => Map<HourIndex, Value>;

/** Returns a function that gives each hour of a layer its value. Missing values leave a gap. */
export function createLayerExpander(): LayerExpander {
  // The layers of one grid repeat the same few hundred intervals.
  const rangesByValidTime = new Map<string, HourRange>();

  return <Wire, Value>(
    entries: readonly LayerEntry<Wire | null>[],
    convert: (value: Wire) => Value | null,
  ) => {
    const valuesByHour = new Map<HourIndex, Value>();
    let hourCount = 0;
    for (const entry of entries) {
      let range = rangesByValidTime.get(entry.validTime);
      if (!range) {
        range = parseValidTime(entry.validTime);
        rangesByValidTime.set(entry.validTime, range);
      }
      const value = entry.value === null || entry.value === undefined ? null : convert(entry.value);
      if (value === null) continue;
      // Not the map's size, which overlapping intervals do not increase.
      hourCount += range.endIndex - range.startIndex;
      if (hourCount > MAX_LAYER_HOUR_COUNT) {
        throw new NwsError('unreadable', `A grid layer covers more than ${MAX_LAYER_HOUR_COUNT} hours`);
      }
      for (let index = range.startIndex; index < range.endIndex; index++) valuesByHour.set(index, value);
    }
    return valuesByHour;
  };
}
