import { getDistanceMi, KM_PER_MILE } from './geo';
import { getDetectedWaterType, isMarineZone, listProbeRings } from './marine';

const ORIGIN = { lat: 61.2, lon: -149.9 };

it.each('AMZ ANZ GMZ LCZ LEZ LHZ LMZ LOZ LSZ PHZ PKZ PMZ PSZ PZZ SLZ'.split(' '))(
  'reads %s as marine',
  (prefix) => {
    expect(isMarineZone(`${prefix}123`)).toBe(true);
  },
);

it.each(['MDZ014', 'PAZ071', 'PRZ001', 'LAZ040', 'ASZ001'])('reads %s as land', (zoneId) => {
  expect(isMarineZone(zoneId)).toBe(false);
});

it('probes eight points at each of 2, 6 and 12 km, also at a high latitude', () => {
  const distancesKm = listProbeRings(ORIGIN).map(({ points }) =>
    points.map((point) => Math.round(getDistanceMi(ORIGIN, point) * KM_PER_MILE)),
  );

  expect(distancesKm).toEqual([Array(8).fill(2), Array(8).fill(6), Array(8).fill(12)]);
});

it('turns only the middle ring away from due north', () => {
  expect(listProbeRings(ORIGIN).map(({ points }) => points[0].lon === ORIGIN.lon)).toEqual([
    true,
    false,
    true,
  ]);
});

it.each([
  [{ distanceKm: 0 }, 'open'],
  [{ distanceKm: 6 }, 'open'],
  [{ distanceKm: 12 }, 'sheltered'],
  [null, 'sheltered'],
])('reads marine water of %j as %s', (marine, waterType) => {
  expect(getDetectedWaterType({ marine })).toBe(waterType);
});
