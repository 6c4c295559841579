import { type Coordinates, roundCoordinates } from '../geo';
import { acceptInput, type InputResult, rejectInput } from '../inputResult';
import { parseAnglePair } from './anglePair';
import { findLink, readLinkPair } from './mapLink';

const OUTSIDE_US_MESSAGE = 'This spot is outside the US. The weather service has no forecast for it.';

// Loose boxes, to catch a mistyped point with no connection. NWS itself decides near a border.
const US_REGIONS = [
  { name: 'Contiguous states', south: 23.5, north: 50, west: -126.5, east: -65 },
  { name: 'Alaska', south: 50.5, north: 72.5, west: -180, east: -129 },
  { name: 'Western Aleutians', south: 50.5, north: 54, west: 171, east: 180 },
  { name: 'Hawaii', south: 18, north: 29, west: -179, east: -154 },
  { name: 'Puerto Rico and the Virgin Islands', south: 17, north: 19.5, west: -68.5, east: -64 },
  { name: 'Guam and the Northern Marianas', south: 12.5, north: 21, west: 144, east: 146.5 },
  { name: 'American Samoa', south: -15, north: -10.5, west: -171.5, east: -167.5 },
];

function isNearUs({ lat, lon }: Coordinates): boolean {
  return US_REGIONS.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
}

/** A likely correction is only suggested: a forecast for the wrong point is worse than none. */
function describeRefusal({ lat, lon }: Coordinates): string {
  if (isNearUs({ lat: lon, lon: lat })) return `Latitude comes first. Did you mean ${lon}, ${lat}?`;
  if (lon > 0 && isNearUs({ lat, lon: -lon }))
    return `The longitude needs a minus sign or a W. Did you mean ${lat}, ${-lon}?`;
  if (Math.abs(lat) > 90) return 'Latitude must be from -90 to 90.';
  if (Math.abs(lon) > 180) return 'Longitude must be from -180 to 180.';
  return OUTSIDE_US_MESSAGE;
}

/** Reads coordinates as they are typed, or pasted from a map app, and rounds them. */
export function parseCoordinatesInput(text: string): InputResult<Coordinates> {
  const link = findLink(text);
  const pairText = link === null ? text : readLinkPair(link);
  if (pairText === null)
    return rejectInput(
      "This link doesn't hold a spot's coordinates. Drop a pin in your map app and copy its numbers.",
    );
  const pair = parseAnglePair(pairText);
  if (!pair.isValid) return pair;
  const coordinates = roundCoordinates(pair.value);
  return isNearUs(coordinates) ? acceptInput(coordinates) : rejectInput(describeRefusal(coordinates));
}

/** "38.978° N, 76.492° W" */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${Math.abs(lat)}°\u00A0${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon)}°\u00A0${lon < 0 ? 'W' : 'E'}`;
}
