import type { Coordinates } from '@/domain/geo';
import type { Place } from '@/domain/location';

export const MAX_ZIP_DISTANCE_MI = 100;

export interface ZipPlace extends Place {
  zip: string;
}

export interface NearestZip {
  place: ZipPlace;
  distanceMi: number;
}

export interface ZipResolver {
  findByZip(zip: string): ZipPlace | null;
  /** `null` when no ZIP is within `MAX_ZIP_DISTANCE_MI`. */
  findNearestZip(coordinates: Coordinates): NearestZip | null;
}
