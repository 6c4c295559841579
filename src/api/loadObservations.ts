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

type ReadStation = (stationId: string) => Promise<StationReading[]>;

interface PressureResult {
  pressure: ObservationsCache['pressure'];
  pressureSearch: StationsCache['pressureSearch'];
}

export interface ObservationsResult {
  observations: ObservationsCache;
  stations: StationsCache;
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
    const readings = await readStation(stationId).catch(() => null);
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

/** Reads the nearest station for wind, and the first that reports it for pressure. Rejects if none answers. */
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
    return request;
  };

  const windStations = listWindStations(cache.stations, origin);
  const [{ pressure, pressureSearch }] = await Promise.all([
    loadPressure(readStation, cache, now),
    windStations[0] && readStation(windStations[0].id),
  ]);

  // The pressure station also serves for wind when the nearest one has no recent reading.
  let wind: MeasuredWind | null = null;
  for (const { id, name, distanceMi } of windStations) {
    const candidate = summarizeWind((await requests.get(id)?.catch(() => null)) ?? [], name, distanceMi);
    if (candidate && isWindRecent(candidate, now)) wind ??= candidate;
  }
  if (requests.size > 0) await Promise.any(requests.values());
  return { observations: { fetchedAt: now, pressure, wind }, stations: { ...cache, pressureSearch } };
}
