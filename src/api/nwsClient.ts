import type { AlertFeed } from '@/domain/alerts';
import type { HourForecast, MarineHour } from '@/domain/forecast';
import type { Coordinates } from '@/domain/geo';
import { roundTo } from '@/domain/numbers';
import type { Station, StationReading } from '@/domain/observations';
import { formatIsoTime, type Instant } from '@/domain/time';

import { hasStatus, NwsError } from './NwsError';
import type { RequestJson } from './nwsTransport';
import { parseAlerts } from './parseAlerts';
import { type ParsedGrid, parseGridpoint, parseMarineGridpoint } from './parseGridpoint';
import { parseHourly } from './parseHourly';
import { parseObservations, parseStations, STATION_COUNT } from './parseObservations';
import { type NwsPoint, parsePoint } from './parsePoint';

/** Every method rejects with an `NwsError`. */
export interface NwsClient {
  /** `null` for a point that NWS does not cover. */
  fetchPoint(coordinates: Coordinates): Promise<NwsPoint | null>;
  fetchGrid(gridUrl: string): Promise<ParsedGrid<HourForecast>>;
  fetchMarineGrid(gridUrl: string): Promise<ParsedGrid<MarineHour>>;
  fetchHourly(hourlyUrl: string): Promise<ParsedGrid<HourForecast>>;
  fetchPointAlerts(coordinates: Coordinates): Promise<AlertFeed>;
  fetchMarineAlerts(zoneIds: readonly string[]): Promise<AlertFeed>;
  fetchStations(stationsUrl: string): Promise<Station[]>;
  fetchObservations(stationId: string, since: Instant): Promise<StationReading[]>;
}

// More than 4 decimals gives a 301.
export function formatPoint({ lat, lon }: Coordinates): string {
  return `${roundTo(lat, 4)},${roundTo(lon, 4)}`;
}

function isOutOfBounds(error: unknown): boolean {
  return hasStatus(error, 404) || (hasStatus(error, 400) && String(error).includes('out of bounds'));
}

export function createNwsClient(requestJson: RequestJson): NwsClient {
  return {
    async fetchPoint(coordinates) {
      try {
        return parsePoint(await requestJson(`/points/${formatPoint(coordinates)}`));
      } catch (error) {
        if (hasStatus(error, 404)) return null;
        throw error;
      }
    },

    async fetchPointAlerts(coordinates) {
      const point = formatPoint(coordinates);
      try {
        return parseAlerts(await requestJson(`/alerts/active?point=${point}&status=actual`));
      } catch (error) {
        throw isOutOfBounds(error)
          ? new NwsError('outsideCoverage', `NWS has no alerts for ${point}`)
          : error;
      }
    },

    async fetchObservations(stationId, since) {
      // The API's own timestamps have no milliseconds.
      const start = formatIsoTime(since).replace(/\.\d+Z$/, 'Z');
      return parseObservations(
        await requestJson(`/stations/${encodeURIComponent(stationId)}/observations?start=${start}`),
      );
    },

    fetchMarineAlerts: async (zoneIds) =>
      parseAlerts(await requestJson(`/alerts/active?zone=${zoneIds.join(',')}&status=actual`), true),
    fetchGrid: async (gridUrl) => parseGridpoint(await requestJson(gridUrl)),
    fetchMarineGrid: async (gridUrl) => parseMarineGridpoint(await requestJson(gridUrl)),
    fetchHourly: async (hourlyUrl) => parseHourly(await requestJson(hourlyUrl)),
    fetchStations: async (stationsUrl) =>
      parseStations(await requestJson(`${stationsUrl}?limit=${STATION_COUNT}`)),
  };
}
