import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { NWS_ORIGIN } from '@/api/nwsTransport';

import { buildProblemResponse, type Endpoint, findEndpoint, type NwsHandler } from './protocol';

const SUBDIRECTORIES: Record<Endpoint, string> = {
  points: 'points',
  grid: 'gridpoints',
  marineGrid: 'gridpoints',
  hourly: 'hourly',
  stations: 'stations',
  observations: 'observations',
  landAlerts: 'alerts',
  marineAlerts: 'alerts',
};

export interface RecordingOptions {
  directory: string;
  /** What the location's file names start with: a name and a date, such as `02766-2026-07-15`. */
  stem: string;
  /** The name of a file in `alerts/` to serve instead of the location's own. */
  alertFeed?: string;
}

/** File paths without `.json`. */
interface RecordingNames {
  /** For the location's own response from an endpoint. */
  primaryName: string;
  /** For a further one: a probed point, the marine cell or the marine zones. */
  secondaryName: string;
}

/** The one mapping from a request to its files, for recording and for replay. */
export function getRecordingNames(url: URL, stem: string): RecordingNames | null {
  const endpoint = findEndpoint(url);
  if (!endpoint) return null;
  const [, , ...segments] = url.pathname.toLowerCase().split('/');
  const date = /\d{4}-\d\d-\d\d/.exec(stem)?.[0];
  const baseName = endpoint === 'observations' ? `${segments[0]}-${date}` : stem;
  const primaryName = path.join(SUBDIRECTORIES[endpoint], baseName);
  return {
    primaryName,
    secondaryName: `${primaryName}_${url.searchParams.get('zone') ?? segments.join('_')}`,
  };
}

/** A file name may end in a description, as `box-2026-07-15-thunderstorms.json` does. */
function findRecordingFile(directory: string, name: string) {
  const subdirectory = path.join(directory, path.dirname(name));
  const baseName = path.basename(name);
  const fileName = (existsSync(subdirectory) ? readdirSync(subdirectory) : []).find(
    (candidate) => candidate === `${baseName}.json` || candidate.startsWith(`${baseName}-`),
  );
  return fileName && path.join(subdirectory, fileName);
}

/** Serves one location from a directory of recorded responses. An unrecorded probe gets the location's point. */
export function createRecordingHandler({ directory, stem, alertFeed = stem }: RecordingOptions): NwsHandler {
  if (!findRecordingFile(directory, path.join(SUBDIRECTORIES.points, stem)))
    throw new Error(`${directory} has no points response with the stem "${stem}"`);

  return (url) => {
    const names = getRecordingNames(url, url.pathname.startsWith('/alerts/') ? alertFeed : stem);
    const filePath =
      names &&
      (findRecordingFile(directory, names.secondaryName) ?? findRecordingFile(directory, names.primaryName));
    if (!filePath) return buildProblemResponse(404, 'NotFound', `No recording of ${url.pathname}`);
    // The client follows only URLs on the origin that it asked.
    return { status: 200, body: readFileSync(filePath, 'utf8').replaceAll(NWS_ORIGIN, url.origin) };
  };
}
