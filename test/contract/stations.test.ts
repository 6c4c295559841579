import { parseObservations, parseStations } from '@/api/parseObservations';
import { summarizePressure } from '@/domain/observations';

import { listRecordings, readRecording } from './contractData';

it.each(listRecordings('stations'))('gives the first five stations of %s', (name) => {
  const body = readRecording('stations', name);

  expect(parseStations(body)).toEqual(
    body.features.slice(0, 5).map(({ geometry, properties }) => ({
      id: properties.stationIdentifier,
      name: expect.stringContaining(properties.name.split(', ').at(-1)),
      coordinates: geometry ? { lon: geometry.coordinates[0], lat: geometry.coordinates[1] } : null,
    })),
  );
});

function convertKmhToMph(speedKmh: number | null = null) {
  return speedKmh === null ? null : Math.round(speedKmh / 1.609344);
}

it.each(listRecordings('observations'))('gives every reading of %s, newest first', (name) => {
  const body = readRecording('observations', name);
  const expectedReadings = (body.features ?? [body])
    .map(({ properties: { timestamp, barometricPressure, windSpeed, windGust } }) => ({
      time: Date.parse(timestamp),
      pressureMb: barometricPressure.value && expect.closeTo(barometricPressure.value / 100, 1),
      windMph: convertKmhToMph(windSpeed.value),
      gustMph: convertKmhToMph(windGust?.value),
    }))
    .sort((first, second) => second.time - first.time);

  expect(parseObservations(body)).toEqual(expectedReadings);
});

it.each([
  ['kroc-2026-11-20-8-rows', 1026.4, 0.7],
  ['kscr-2021-11-06-455-rows', 1025.1, -0.6],
  ['ksea-2026-09-09-10-rows', 1024.72, null],
  ['ksea-2026-09-09-76-rows', 1024.72, 0.0],
  ['ksea-2026-09-21-75-rows', 1015.92, 0.0],
  ['ksea-2026-09-28-74-rows', 1017.61, 0.68],
  ['kslc-2026-09-02-5-rows', 1013.55, null],
])('finds in %s a pressure of %d mb and a 3-hour change of %s', (name, pressureMb, changeMb) => {
  expect(summarizePressure(parseObservations(readRecording('observations', name)))).toMatchObject({
    pressureMb,
    changeMb,
  });
});
