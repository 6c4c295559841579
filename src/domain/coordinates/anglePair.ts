import type { Coordinates } from '../geo';
import { acceptInput, type InputResult, normalizeTypedText, rejectInput } from '../inputResult';

export const COORDINATES_EXAMPLE = '38.978, -76.492';

const MAX_TEXT_LENGTH = 120;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const SECONDS = `(?:(?:' ?| )${NUMBER}"?|')?`;
const MINUTES_AND_SECONDS = `(?:(?:° ?| )${NUMBER}${SECONDS}|°)?`;
const ANGLE_PATTERN = new RegExp(`^([NSEW])? ?([+-])? ?${NUMBER}${MINUTES_AND_SECONDS} ?([NSEW])?$`);

// Wherever one angle could end and the other begin.
const BOUNDARY_PATTERN = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g;

interface Angle {
  valueDeg: number;
  /** Known only from a hemisphere letter. */
  axis: keyof Coordinates | null;
  hasValidMinutes: boolean;
}

interface Candidate extends Coordinates {
  hasValidMinutes: boolean;
}

function normalizeAngleText(text: string): string {
  // The marks go first, because Unicode normalization turns "º" into "o" and splits "″" in two.
  const markedText = text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"');
  return normalizeTypedText(markedText)
    .toUpperCase()
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/\b(LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\b\s*[:=]?|[()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[°'"])|[.,;] ?$/g, '')
    .trim();
}

function readAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  const isLatitude = hemisphere === 'N' || hemisphere === 'S';
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W';
  const parts = [degreesText, minutesText, secondsText].filter((part) => part !== undefined);

  const hasEarlyFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  const hasConflictingSign = hemisphere && sign && (sign === '-') !== isSouthOrWest;
  if ((prefix && suffix) || hasEarlyFraction || hasConflictingSign) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  const letterAxis = isLatitude ? 'lat' : 'lon';
  return {
    valueDeg: (degrees + minutes / 60 + seconds / 3600) * (sign === '-' || isSouthOrWest ? -1 : 1),
    axis: hemisphere ? letterAxis : null,
    hasValidMinutes: minutes < 60 && seconds < 60,
  };
}

function readCandidate(firstText: string, secondText: string): Candidate | null {
  const first = readAngle(firstText);
  const second = readAngle(secondText);
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) return null;
  const [lat, lon] = first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  return {
    lat: lat.valueDeg,
    lon: lon.valueDeg,
    hasValidMinutes: first.hasValidMinutes && second.hasValidMinutes,
  };
}

function listCandidates(text: string): Candidate[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  return [...text.matchAll(BOUNDARY_PATTERN)]
    .map(({ index, 0: boundary }) => readCandidate(text.slice(0, index), text.slice(index + boundary.length)))
    .filter((candidate) => candidate !== null);
}

/**
 * Reads two angles, whose ranges it does not check. Commas and spaces occur both inside an angle and
 * between the two, so it tries every boundary and accepts the text only when one reading results.
 */
export function parseAnglePair(text: string): InputResult<Coordinates> {
  const candidates = listCandidates(normalizeAngleText(text));
  const [reading, ...otherReadings] = candidates.filter((candidate) => candidate.hasValidMinutes);
  if (candidates.length === 0)
    return rejectInput(`Enter a latitude and a longitude, like ${COORDINATES_EXAMPLE}.`);
  if (!reading) return rejectInput('Minutes and seconds must be under 60.');
  if (otherReadings.some(({ lat, lon }) => lat !== reading.lat || lon !== reading.lon))
    return rejectInput(
      `These numbers can be read more than one way. Write them like ${COORDINATES_EXAMPLE}.`,
    );
  return acceptInput({ lat: reading.lat, lon: reading.lon });
}
