import { type Coordinates, getDistanceMi, MILES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/domain/geo';

import { MAX_ZIP_DISTANCE_MI, type NearestZip, type ZipResolver } from './ZipResolver';
import {
  findRowIndex,
  readLatitude,
  readLongitude,
  readPlace,
  ROW_LENGTH,
  type ZipTable,
} from './zipTableFormat';

// Required on first use, so that reopening the app never waits for it.
function loadTable(): ZipTable {
  return require('./zipTable.json');
}

function findFirstRowAtLatitude(table: ZipTable, lat: number): number {
  let low = 0;
  let high = table.rows.length / ROW_LENGTH;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (readLatitude(table, middle) < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

// Most positions are within a few miles of a ZIP, so the narrow latitude bands usually end the search.
const SEARCH_RADII_MI = [2, 8, 30, MAX_ZIP_DISTANCE_MI];

function findNearestWithin(table: ZipTable, origin: Coordinates, radiusMi: number): NearestZip | null {
  const latRadiusDeg = radiusMi / MILES_PER_DEGREE;
  const lonRadiusDeg = latRadiusDeg / Math.cos((Math.abs(origin.lat) + latRadiusDeg) * RADIANS_PER_DEGREE);
  const endIndex = findFirstRowAtLatitude(table, origin.lat + latRadiusDeg);

  let nearestIndex: number | null = null;
  let nearestMi = radiusMi;
  for (let index = findFirstRowAtLatitude(table, origin.lat - latRadiusDeg); index < endIndex; index++) {
    const lon = readLongitude(table, index);
    if (Math.abs(lon - origin.lon) > lonRadiusDeg) continue;
    const distanceMi = getDistanceMi(origin, { lat: readLatitude(table, index), lon });
    if (distanceMi < nearestMi) {
      nearestIndex = index;
      nearestMi = distanceMi;
    }
  }
  return nearestIndex === null ? null : { place: readPlace(table, nearestIndex), distanceMi: nearestMi };
}

export const bundledZipResolver: ZipResolver = {
  findByZip(zip) {
    const table = loadTable();
    const rowIndex = findRowIndex(table, zip);
    return rowIndex === null ? null : readPlace(table, rowIndex);
  },

  findNearestZip(coordinates) {
    const table = loadTable();
    for (const radiusMi of SEARCH_RADII_MI) {
      const nearest = findNearestWithin(table, coordinates, radiusMi);
      if (nearest) return nearest;
    }
    return null;
  },
};
