import { type Coordinates, getDistanceMi } from '@/domain/geo';
import type { StationsCache } from '@/domain/gridCell';
import {
  isPressureRecent,
  isWindRecent,
  type MeasuredWind,
  type ObservationsCache,
  type Station,
  type StationReading,
  summarizePressure,
  summarizeWind,
  WIND_MAX_DISTANCE_MI,
} from '@/domain/observations';
import { DAY_MS, HOUR_MS, type Instant, isOlderThan } from '@/domain/time';

import type { NwsClient } from './nwsClient';

const HISTORY_MS = 4.5 * HOUR_MS;
const MAX_PRESSURE_STATION_COUNT = 3;
// Wind alone never takes a refresh past this many stations.
const ROUTINE_STATION_COUNT = 2;

/** Resolves `null` when the request fails. */
type ReadStation = (stationId: string) => Promise<StationReading[] | null>;

interface PressureResult {
  pressure: ObservationsCache['pressure'];
  pressureSearch: StationsCache['pressureSearch'];
}

interface ObservationsResult extends PressureResult {
  wind: MeasuredWind | null;
}

// Some stations never report pressure, so the one that does is remembered, and so is "none" for a day.
async function loadPressure(
  readStation: ReadStation,
  cache: StationsCache,
  now: Instant,
): Promise<PressureResult> {
  const { stations, pressureSearch } = cache;
  if (pressureSearch?.stationId === null && !isOlderThan(pressureSearch.searchedAt, DAY_MS, now)) {
    return { pressure: null, pressureSearch };
  }
  const rememberedId = pressureSearch?.stationId;
  const stationIds = rememberedId
    ? [rememberedId]
    : stations.slice(0, MAX_PRESSURE_STATION_COUNT).map(({ id }) => id);

  let hasFailed = false;
  for (const stationId of stationIds) {
    const readings = await readStation(stationId);
    hasFailed ||= readings === null;
    const pressure = summarizePressure(readings ?? []);
    if (pressure && isPressureRecent(pressure, now))
      return { pressure, pressureSearch: { stationId, searchedAt: now } };
  }
  const shouldSearchAgain = hasFailed || Boolean(rememberedId);
  return { pressure: null, pressureSearch: shouldSearchAgain ? null : { stationId: null, searchedAt: now } };
}

function listWindStations(
  stations: readonly Station[],
  origin: Coordinates,
): (Station & { distanceMi: number })[] {
  return stations
    .map((station) => ({
      ...station,
      distanceMi: station.coordinates ? getDistanceMi(origin, station.coordinates) : Infinity,
    }))
    .filter(({ distanceMi }) => distanceMi <= WIND_MAX_DISTANCE_MI)
    .sort((first, second) => first.distanceMi - second.distanceMi);
}

/** Takes wind and pressure each from the nearest station that reports it. Rejects if no station answers. */
export async function loadObservations(
  client: NwsClient,
  origin: Coordinates,
  cache: StationsCache,
  now: Instant,
): Promise<ObservationsResult> {
  const requests = new Map<string, Promise<StationReading[]>>();
  const readStation: ReadStation = (stationId) => {
    const request = requests.get(stationId) ?? client.fetchObservations(stationId, now - HISTORY_MS);
    requests.set(stationId, request);
    return request.catch(() => null);
  };

  const windStations = listWindStations(cache.stations, origin);
  const [pressureResult] = await Promise.all([
    loadPressure(readStation, cache, now),
    windStations[0] && readStation(windStations[0].id),
  ]);

  for (const { id, name, distanceMi } of windStations) {
    if (!requests.has(id) && requests.size >= ROUTINE_STATION_COUNT) continue;
    const wind = summarizeWind((await readStation(id)) ?? [], name, distanceMi);
    if (wind && isWindRecent(wind, now)) return { ...pressureResult, wind };
  }

  const results = await Promise.allSettled(requests.values());
  const [failure] = results.every((result) => result.status === 'rejected') ? results : [];
  if (failure) throw failure.reason;
  return { ...pressureResult, wind: null };
}
