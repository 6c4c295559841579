import { MAX_LOCATION_COUNT, type WaterType } from '@/domain/location';
import type { PositionFailure } from '@/store/actions/positionActions';

export const LOCATING_TEXT = 'Finding your location…';

export const LOCATION_LIMIT_MESSAGE = `You can save up to ${MAX_LOCATION_COUNT} launches. Remove one to add another.`;

export const POSITION_FAILURE_MESSAGES: Record<PositionFailure, string> = {
  denied: 'Location is off for Skeg.',
  unavailable: "Your phone couldn't find its position.",
  outsideUs: 'Alerts unavailable outside the US, and there is no forecast near you.',
  offline: "Couldn't load the forecast for your position. Check your connection.",
  limitReached: LOCATION_LIMIT_MESSAGE,
};

export const WATER_TYPE_NAMES: Record<WaterType, string> = { open: 'Open water', sheltered: 'Sheltered' };
