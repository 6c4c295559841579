import { type Coordinates, KM_PER_MILE, offsetCoordinates } from '@/domain/geo';
import { HOUR_MS, type Instant, MINUTE_MS } from '@/domain/time';

import { convertMphToKmh, formatWireTime } from './forecastBodies';

export interface FakeStation {
  id: string;
  name: string;
  /** North of whichever cell is asked about. */
  distanceMi: number;
  /** The age of its newest reading. */
  ageMin: number;
  windMph: number | null;
  gustMph: number | null;
  pressureMb: number | null;
  /** Over the last three hours. */
  pressureChangeMb: number;
}

export function buildStation(overrides: Partial<FakeStation> = {}): FakeStation {
  return {
    id: 'KAAA',
    name: 'County Airport',
    distanceMi: 3,
    ageMin: 20,
    windMph: null,
    gustMph: null,
    pressureMb: 1015,
    pressureChangeMb: 0,
    ...overrides,
  };
}

export function buildStationsBody(stations: FakeStation[], cell: Coordinates) {
  const features = stations.map(({ id, name, distanceMi }) => {
    const { lat, lon } = offsetCoordinates(cell, 0, distanceMi * KM_PER_MILE);
    return {
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { stationIdentifier: id, name },
    };
  });
  return { type: 'FeatureCollection', features };
}

export function buildObservationsBody(station: FakeStation, now: Instant) {
  const features = [0, 1, 2, 3].map((ageHours) => {
    const pressureMb =
      station.pressureMb === null ? null : station.pressureMb - (station.pressureChangeMb * ageHours) / 3;
    return {
      properties: {
        timestamp: formatWireTime(now - station.ageMin * MINUTE_MS - ageHours * HOUR_MS),
        barometricPressure: { unitCode: 'wmoUnit:Pa', value: pressureMb === null ? null : pressureMb * 100 },
        windSpeed: { unitCode: 'wmoUnit:km_h-1', value: convertMphToKmh(station.windMph) },
        windGust: { unitCode: 'wmoUnit:km_h-1', value: convertMphToKmh(station.gustMph) },
      },
    };
  });
  return { type: 'FeatureCollection', features };
}
