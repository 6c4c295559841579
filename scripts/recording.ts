import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { detectWater } from '@/api/detectWater';
import { loadGridCell } from '@/api/loadGridCell';
import { loadObservations } from '@/api/loadObservations';
import { createNwsClient, type NwsClient } from '@/api/nwsClient';
import { createNwsTransport, NWS_ORIGIN, type NwsTransportOptions } from '@/api/nwsTransport';
import { getLocalDate } from '@/domain/localTime';
import { formatIsoTime, type Instant } from '@/domain/time';
import type { ZipPlace } from '@/zip/ZipResolver';
import { getRecordingNames, type RecordingOptions } from '@test/fakes/nws/recordings';

/** Makes each request that the app makes for a new launch, the location's own ones first. */
async function requestEverySource(client: NwsClient, place: ZipPlace, now: Instant): Promise<void> {
  const cell = await loadGridCell(client, place, now);
  await client.fetchGrid(cell.gridUrl);
  if (cell.hourlyUrl) await client.fetchHourly(cell.hourlyUrl);

  const { marine, landPoint } = await detectWater(client, place, cell, now);
  await client.fetchPointAlerts(landPoint ?? place);
  if (marine) await client.fetchMarineAlerts(marine.zoneIds);
  if (marine?.gridUrl) await client.fetchMarineGrid(marine.gridUrl);

  const stations = cell.stationsUrl ? await client.fetchStations(cell.stationsUrl) : [];
  await loadObservations(client, place, { stations, pressureSearch: null }, now);
}

/** Saves the responses for `place` in a directory of their own. A failed run writes nothing. */
export async function recordLocation(
  place: ZipPlace,
  outputDirectory: string,
  transportOptions: NwsTransportOptions,
): Promise<RecordingOptions> {
  const now = Date.now();
  const stem = `${place.zip}-${getLocalDate(now, place.timeZone)}`;
  const { origin = NWS_ORIGIN } = transportOptions;
  const requestJson = createNwsTransport(transportOptions);
  const bodiesByName = new Map<string, unknown>([
    ['manifest', { zip: place.zip, recordedAt: formatIsoTime(now) }],
  ]);

  const client = createNwsClient(async (pathOrUrl) => {
    const body = await requestJson(pathOrUrl);
    const names = getRecordingNames(new URL(pathOrUrl, origin), stem);
    if (!names) throw new Error(`The fake NWS has no endpoint for ${pathOrUrl}`);
    bodiesByName.set(bodiesByName.has(names.primaryName) ? names.secondaryName : names.primaryName, body);
    return body;
  });
  await requestEverySource(client, place, now);

  const directory = path.join(outputDirectory, stem);
  rmSync(directory, { recursive: true, force: true });
  for (const [name, body] of bodiesByName) {
    const filePath = path.join(directory, `${name}.json`);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, JSON.stringify(body).replaceAll(origin, NWS_ORIGIN));
  }
  return { directory, stem };
}
