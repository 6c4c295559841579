import type { Coordinates } from '@/domain/geo';
import { floorToHour, HOUR_MS, type Instant, listHourStarts } from '@/domain/time';

import { LAND_ZONE_ID, MARINE_ZONE_ID } from './alertBodies';
import { buildGridBody, buildHourlyBody, CALM_HOUR, type FakeHour, type TimedHour } from './forecastBodies';
import {
  buildJsonResponse,
  buildProblemResponse,
  type Endpoint,
  findEndpoint,
  type HttpResponse,
  MARINE_OFFICE,
  type NwsHandler,
  type NwsResponse,
} from './protocol';
import { buildObservationsBody, buildStation, buildStationsBody } from './stationBodies';

// A cell's x and y encode its coordinates, at this many cells a degree.
const CELLS_PER_DEGREE = 1000;

export interface WeatherQuery extends Coordinates {
  time: Instant;
  /** Hours since the hour in which the fake was created. */
  hourOffset: number;
  isMarine: boolean;
}

/** Returns the fields that differ from `CALM_HOUR`, or `null` for an hour with no forecast. */
export type WeatherModel = (query: WeatherQuery) => Partial<FakeHour> | null;

export interface NwsRequest {
  endpoint: Endpoint;
  url: URL;
}

export type Interceptor = (request: NwsRequest, response: HttpResponse) => NwsResponse;

function parseCoordinates(text: string): Coordinates {
  const [lat = NaN, lon = NaN] = text.split(',').map(Number);
  return { lat, lon };
}

/** The coordinates that a `/gridpoints/` URL of this fake stands for. */
export function parseCellUrl({ pathname }: URL): Coordinates {
  const [x = NaN, y = NaN] = (pathname.split('/')[3] ?? '').split(',').map(Number);
  return { lat: y / CELLS_PER_DEGREE - 90, lon: x / CELLS_PER_DEGREE - 180 };
}

/** Builds responses in the NWS wire format, relative to the current time. Tests set its public fields. */
export class FakeNws {
  readonly startHour = floorToHour(Date.now());
  readonly requests: NwsRequest[] = [];

  getWeather: WeatherModel = () => ({});
  isMarine: (point: Coordinates) => boolean = () => false;
  isCovered: (point: Coordinates) => boolean = () => true;
  landAlerts: unknown[] = [];
  marineAlerts: unknown[] = [];
  stations = [buildStation()];
  /** Changing it remaps every land cell: the old URLs answer 404. */
  landOffice = 'LWX';
  /** `null` is the start of the current hour. */
  updateTime: Instant | null = null;
  /** Replaces a response, for the slow, failing and empty cases. */
  intercept: Interceptor = (_, response) => response;

  /** Answers `endpoints`, or every endpoint, with `failure`. */
  failWith(failure: NwsResponse, endpoints?: Endpoint[]) {
    this.intercept = ({ endpoint }, response) =>
      !endpoints || endpoints.includes(endpoint) ? failure : response;
  }

  clearFailures() {
    this.intercept = (_, response) => response;
  }

  handleRequest: NwsHandler = (url) => {
    const endpoint = findEndpoint(url);
    if (!endpoint) return buildProblemResponse(404, 'NotFound');
    this.requests.push({ endpoint, url });
    return this.intercept({ endpoint, url }, this.buildResponse(endpoint, url));
  };

  private buildResponse(endpoint: Endpoint, url: URL): HttpResponse {
    const [, , name = ''] = url.pathname.split('/');
    const updateTime = this.updateTime ?? floorToHour(Date.now());
    if (url.pathname.startsWith('/gridpoints/') && name !== this.landOffice && name !== MARINE_OFFICE)
      return buildProblemResponse(404, 'InvalidGridpoint');

    switch (endpoint) {
      case 'points':
        return this.buildPointResponse(url.origin, parseCoordinates(name));
      case 'grid':
      case 'marineGrid':
        return buildJsonResponse(
          buildGridBody(this.listHours(parseCellUrl(url), endpoint === 'marineGrid', -6), updateTime),
        );
      case 'hourly':
        if (name === MARINE_OFFICE) return buildProblemResponse(404, 'MarineForecastNotSupported');
        return buildJsonResponse(buildHourlyBody(this.listHours(parseCellUrl(url), false, 0), updateTime));
      case 'stations':
        return buildJsonResponse(buildStationsBody(this.stations, parseCellUrl(url)));
      case 'observations': {
        const station = this.stations.find(({ id }) => id === name);
        return station
          ? buildJsonResponse(buildObservationsBody(station, Date.now()))
          : buildProblemResponse(404, 'NotFound');
      }
      case 'landAlerts':
        return this.buildPointAlertsResponse(parseCoordinates(url.searchParams.get('point') ?? ''));
      case 'marineAlerts':
        return buildJsonResponse({ features: this.marineAlerts });
    }
  }

  private buildPointResponse(origin: string, point: Coordinates): HttpResponse {
    if (!this.isCovered(point)) return buildProblemResponse(404, 'InvalidPoint');
    const isMarine = this.isMarine(point);
    const cell = `${Math.round((point.lon + 180) * CELLS_PER_DEGREE)},${Math.round((point.lat + 90) * CELLS_PER_DEGREE)}`;
    const gridUrl = `${origin}/gridpoints/${isMarine ? MARINE_OFFICE : this.landOffice}/${cell}`;
    return buildJsonResponse({
      id: `${origin}/points/${point.lat},${point.lon}`,
      properties: {
        type: isMarine ? 'marine' : 'land',
        forecastGridData: gridUrl,
        forecastHourly: `${gridUrl}/forecast/hourly`,
        observationStations: `${gridUrl}/stations`,
        forecastZone: `${origin}/zones/forecast/${isMarine ? MARINE_ZONE_ID : LAND_ZONE_ID}`,
        timeZone: 'America/New_York',
        relativeLocation: { properties: { city: 'Annapolis', state: 'MD' } },
      },
    });
  }

  private buildPointAlertsResponse(point: Coordinates): HttpResponse {
    if (!this.isCovered(point))
      return buildProblemResponse(400, 'InvalidParameter', 'Parameter "point" is invalid: out of bounds');
    return buildJsonResponse({ features: this.isMarine(point) ? this.marineAlerts : this.landAlerts });
  }

  private listHours(cell: Coordinates, isMarine: boolean, firstHourOffset: number): TimedHour[] {
    const currentHour = floorToHour(Date.now());
    return listHourStarts({
      start: currentHour + firstHourOffset * HOUR_MS,
      end: currentHour + 7.5 * 24 * HOUR_MS,
    }).flatMap((time) => {
      const overrides = this.getWeather({
        ...cell,
        time,
        isMarine,
        hourOffset: (time - this.startHour) / HOUR_MS,
      });
      return overrides ? [{ ...CALM_HOUR, ...overrides, time }] : [];
    });
  }
}
