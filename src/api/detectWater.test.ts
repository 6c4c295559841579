import { getDistanceMi, KM_PER_MILE } from '@/domain/geo';
import { DAY_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { MARINE_ZONE_ID } from '@test/fakes/nws/alertBodies';
import { buildProblemResponse } from '@test/fakes/nws/protocol';
import { advanceUntilSettled, createTestEnvironment, TEST_NOW } from '@test/support/testEnvironment';

import { detectWater } from './detectWater';

const MARINE_CELL = { gridUrl: 'https://api.weather.gov/gridpoints/MAR/1,2', marineZoneId: 'ANZ531' };

let services;

beforeEach(async () => {
  services = await createTestEnvironment({ seed: null });
});

function detectWaterAt(place = PLACES.annapolis, cell = null) {
  return advanceUntilSettled(detectWater(services.nwsClient, place, cell, TEST_NOW));
}

function isBeyondKm(distanceKm: number) {
  return (point) => getDistanceMi(PLACES.annapolis, point) * KM_PER_MILE > distanceKm;
}

/** Answers the first probe, and its retry, with `status`. */
function failFirstProbe(status: number) {
  const { nws } = services;
  nws.intercept = ({ url }, response) =>
    url.href === nws.requests[0].url.href ? buildProblemResponse(status) : response;
}

describe('from land', () => {
  it.each([
    [2, 8],
    [6, 16],
    [12, 24],
  ])('stops at the %i km ring that has water, after %i probes', async (distanceKm, probeCount) => {
    services.nws.isMarine = isBeyondKm(distanceKm - 1);

    const { marine } = await detectWaterAt();

    expect(marine).toEqual({
      distanceKm,
      zoneIds: [MARINE_ZONE_ID],
      gridUrl: expect.stringContaining('/MAR/'),
    });
    expect(services.nws.requests).toHaveLength(probeCount);
  });

  it('lists every zone of that ring once', async () => {
    services.nws.isMarine = () => true;
    services.nws.intercept = (_, response) => ({
      ...response,
      body: response.body.replace(MARINE_ZONE_ID, services.nws.requests.length % 2 ? 'ANZ540' : 'ANZ531'),
    });

    expect((await detectWaterAt()).marine.zoneIds).toEqual(['ANZ531', 'ANZ540']);
  });

  it('chooses the same marine cell whichever probe answers first', async () => {
    services.nws.isMarine = () => true;
    const expected = (await detectWaterAt()).marine.gridUrl;
    services.nws.intercept = (_, response) => ({
      ...response,
      delayMs: (services.nws.requests.length % 2) * 500,
    });

    expect((await detectWaterAt()).marine.gridUrl).toBe(expected);
  });

  it('keeps two probes in flight', async () => {
    const sentAtMs: number[] = [];
    services.nws.isMarine = () => true;
    services.nws.intercept = (_, response) => {
      sentAtMs.push(Date.now() - TEST_NOW);
      return { ...response, delayMs: 1000 };
    };

    await detectWaterAt();

    expect(sentAtMs).toEqual([0, 0, 1000, 1000, 2000, 2000, 3000, 3000]);
  });

  it('finds none, for 90 days, when every probe is on land', async () => {
    expect(await detectWaterAt()).toMatchObject({ marine: null, expiresAt: TEST_NOW + 90 * DAY_MS });
  });

  it('counts a 404 as a miss', async () => {
    services.nws.isCovered = () => false;

    expect((await detectWaterAt()).marine).toBeNull();
  });

  it('sends no probe in a state with no marine zones', async () => {
    expect((await detectWaterAt(PLACES.boulder)).marine).toBeNull();
    expect(services.nws.requests).toEqual([]);
  });

  it('rejects when a probe fails in a ring with no water', async () => {
    services.nws.isMarine = isBeyondKm(11);
    failFirstProbe(500);

    await expect(detectWaterAt()).rejects.toMatchObject({ status: 500 });
  });

  it('keeps water for one day when another probe of its ring got a 500', async () => {
    services.nws.isMarine = () => true;
    failFirstProbe(500);

    expect(await detectWaterAt()).toMatchObject({ marine: { distanceKm: 2 }, expiresAt: TEST_NOW + DAY_MS });
  });

  it('stops probing when NWS is overloaded', async () => {
    services.nws.failWith(buildProblemResponse(429));

    await expect(detectWaterAt()).rejects.toMatchObject({ status: 429 });
    expect(new Set(services.nws.requests.map(({ url }) => url.href)).size).toBe(2);
  });
});

describe('from water', () => {
  it("uses the location's own zone and cell", async () => {
    const { marine } = await detectWaterAt(PLACES.annapolis, MARINE_CELL);

    expect(marine).toEqual({ distanceKm: 0, zoneIds: ['ANZ531'], gridUrl: MARINE_CELL.gridUrl });
  });

  it('finds a land point in the nearest ring that has one', async () => {
    services.nws.isMarine = (point) => !isBeyondKm(5)(point);

    const { landPoint } = await detectWaterAt(PLACES.annapolis, MARINE_CELL);

    expect(getDistanceMi(PLACES.annapolis, landPoint) * KM_PER_MILE).toBeCloseTo(6, 0);
  });

  it('has no land point far offshore', async () => {
    services.nws.isMarine = () => true;

    expect((await detectWaterAt(PLACES.annapolis, MARINE_CELL)).landPoint).toBeNull();
  });
});
