import type { Coordinates } from '@/domain/geo';
import type { GridCell } from '@/domain/gridCell';
import type { SavedLocation } from '@/domain/location';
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

interface ProbeResult {
  distanceKm: number;
  hits: ProbeHit[];
  /** A probe of the ring failed, so it may hold more hits. */
  isPartial: boolean;
}

/** Probes outward and stops after the first ring with a point that satisfies `isHit`. */
async function probeRings(
  client: NwsClient,
  origin: Coordinates,
  isHit: (point: NwsPoint) => boolean,
): Promise<ProbeResult | null> {
  for (const { distanceKm, points } of listProbeRings(origin)) {
    const hits: ProbeHit[] = [];
    const errors: unknown[] = [];
    for (let index = 0; index < points.length; index += CONCURRENT_PROBE_COUNT) {
      const batch = points.slice(index, index + CONCURRENT_PROBE_COUNT);
      await Promise.all(
        batch.map(async (coordinates) => {
          try {
            const point = await client.fetchPoint(coordinates);
            if (point && isHit(point)) hits.push({ coordinates, point });
          } catch (error) {
            // A 500 can be particular to one point; any other failure would repeat for the rest.
            if (!hasStatus(error, 500)) throw error;
            errors.push(error);
          }
        }),
      );
    }
    if (hits.length > 0) return { distanceKm, hits, isPartial: errors.length > 0 };
    // A failed probe is never read as "no water".
    if (errors.length > 0) throw errors[0];
  }
  return null;
}

/** From land, finds the nearest marine zones. From water, finds the nearest land. */
export async function detectWater(
  client: NwsClient,
  location: SavedLocation,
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
