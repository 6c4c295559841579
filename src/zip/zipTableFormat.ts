import type { ZipPlace } from './ZipResolver';

/**
 * `rows` is one string of fixed-width rows sorted by latitude, which loads about ten times faster than an
 * array of objects and can be searched in place. `places` holds each "city|state|time zone index" once.
 */
export interface ZipTable {
  rows: string;
  places: string;
  timeZones: string[];
}

// A row is: latitude (7 digits), longitude (7), "#", ZIP (5), offset into `places` (6).
export const ROW_LENGTH = 26;

const ZIP_MARKER = '#';
const ZIP_MARKER_OFFSET = 14;
const COORDINATE_SCALE = 10_000;

function encodeDegrees(degrees: number): string {
  return String(Math.round((degrees + 180) * COORDINATE_SCALE)).padStart(7, '0');
}

function decodeDegrees(rows: string, offset: number): number {
  return (Number(rows.slice(offset, offset + 7)) - 180 * COORDINATE_SCALE) / COORDINATE_SCALE;
}

export function readLatitude({ rows }: ZipTable, rowIndex: number): number {
  return decodeDegrees(rows, rowIndex * ROW_LENGTH);
}

export function readLongitude({ rows }: ZipTable, rowIndex: number): number {
  return decodeDegrees(rows, rowIndex * ROW_LENGTH + 7);
}

export function findRowIndex({ rows }: ZipTable, zip: string): number | null {
  const markerOffset = /^\d{5}$/.test(zip) ? rows.indexOf(ZIP_MARKER + zip) : -1;
  return markerOffset < 0 ? null : (markerOffset - ZIP_MARKER_OFFSET) / ROW_LENGTH;
}

export function readPlace(table: ZipTable, rowIndex: number): ZipPlace {
  const row = table.rows.slice(rowIndex * ROW_LENGTH, (rowIndex + 1) * ROW_LENGTH);
  const placeOffset = Number(row.slice(20));
  const [city = '', state = '', timeZoneIndex] = table.places
    .slice(placeOffset, table.places.indexOf(';', placeOffset))
    .split('|');
  return {
    zip: row.slice(15, 20),
    city,
    state,
    lat: readLatitude(table, rowIndex),
    lon: readLongitude(table, rowIndex),
    timeZone: table.timeZones[Number(timeZoneIndex)] ?? '',
  };
}

export function encodeZipTable(zipPlaces: readonly ZipPlace[]): ZipTable {
  const timeZones = [...new Set(zipPlaces.map((place) => place.timeZone))].sort();
  const placeOffsets = new Map<string, number>();
  const table = { timeZones, rows: '', places: '' };

  const sortedPlaces = [...zipPlaces].sort(
    (first, second) => first.lat - second.lat || Number(first.zip) - Number(second.zip),
  );
  for (const { zip, city, state, lat, lon, timeZone } of sortedPlaces) {
    const placeText = `${city}|${state}|${timeZones.indexOf(timeZone)};`;
    if (!placeOffsets.has(placeText)) {
      placeOffsets.set(placeText, table.places.length);
      table.places += placeText;
    }
    const placeOffset = String(placeOffsets.get(placeText)).padStart(6, '0');
    table.rows += `${encodeDegrees(lat)}${encodeDegrees(lon)}${ZIP_MARKER}${zip}${placeOffset}`;
  }
  return table;
}
