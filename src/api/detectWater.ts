import type { Coordinates } from '@/domain/geo';
import type { GridCell } from '@/domain/gridCell';
import type { Place } from '@/domain/location';
import { hasMarineZones, listProbeRings, type WaterDetection } from '@/domain/marine';
import { DAY_MS, type Instant } from '@/domain/time';

import type { NwsClient } from './nwsClient';
import { hasStatus } from './NwsError';
import type { NwsPoint } from './parsePoint';

const CONCURRENT_PROBE_COUNT = 2;
const RESULT_LIFETIME_MS = 90 * DAY_MS;
const PARTIAL_RESULT_LIFETIME_MS = DAY_MS;

interface ProbeHit {
  coordinates: Coordinates;
  point: NwsPoint;
}

/** A miss has neither field. */
interface ProbeOutcome {
  hit?: ProbeHit;
  error?: unknown;
}

interface ProbeResult {
  distanceKm: number;
  hits: ProbeHit[];
  /** A probe of the ring failed, so it may hold more hits. */
  isPartial: boolean;
}

type IsHit = (point: NwsPoint) => boolean;

/** Resolves with the error for a 500, which can be particular to one point. Any other would repeat for the rest. */
async function probePoint(client: NwsClient, coordinates: Coordinates, isHit: IsHit): Promise<ProbeOutcome> {
  try {
    const point = await client.fetchPoint(coordinates);
    return point && isHit(point) ? { hit: { coordinates, point } } : {};
  } catch (error) {
    if (hasStatus(error, 500)) return { error };
    throw error;
  }
}

/** Probes outward and stops after the first ring with a point that satisfies `isHit`. */
async function probeRings(client: NwsClient, origin: Coordinates, isHit: IsHit): Promise<ProbeResult | null> {
  for (const { distanceKm, points } of listProbeRings(origin)) {
    const outcomes: ProbeOutcome[] = [];
    for (let index = 0; index < points.length; index += CONCURRENT_PROBE_COUNT) {
      const batch = points.slice(index, index + CONCURRENT_PROBE_COUNT);
      outcomes.push(
        ...(await Promise.all(batch.map((coordinates) => probePoint(client, coordinates, isHit)))),
      );
    }
    const hits = outcomes.flatMap(({ hit }) => hit ?? []);
    const failure = outcomes.find(({ error }) => error !== undefined);
    if (hits.length > 0) return { distanceKm, hits, isPartial: failure !== undefined };
    // A failed probe is never read as "no water".
    if (failure) throw failure.error;
  }
  return null;
}

/** From land, finds the nearest marine zones. From water, finds the nearest land. */
export async function detectWater(
  client: NwsClient,
  location: Pick<Place, 'lat' | 'lon' | 'state'>,
  cell: GridCell | null,
  now: Instant,
): Promise<WaterDetection> {
  if (cell?.marineZoneId) {
    const land = await probeRings(client, location, (point) => !point.isMarine);
    return {
      checkedAt: now,
      expiresAt: now + RESULT_LIFETIME_MS,
      marine: { distanceKm: 0, zoneIds: [cell.marineZoneId], gridUrl: cell.gridUrl },
      landPoint: land?.hits[0]?.coordinates ?? null,
    };
  }

  const water = hasMarineZones(location.state)
    ? await probeRings(client, location, (point) => point.isMarine && point.zoneId !== null)
    : null;
  return {
    checkedAt: now,
    expiresAt: now + (water?.isPartial ? PARTIAL_RESULT_LIFETIME_MS : RESULT_LIFETIME_MS),
    marine: water && {
      distanceKm: water.distanceKm,
      zoneIds: [...new Set(water.hits.flatMap(({ point }) => point.zoneId ?? []))].sort(),
      gridUrl: water.hits.find(({ point }) => point.gridUrl !== null)?.point.gridUrl ?? null,
    },
    landPoint: null,
  };
}
