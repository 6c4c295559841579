import { findStaleSince, listOutlookDays, type MarineForecastCache } from '@/domain/forecast';
import type { SavedLocation } from '@/domain/location';
import {
  type CurrentPressure,
  getCurrentPressure,
  isWindRecent,
  type MeasuredWind,
} from '@/domain/observations';
import { type HourSlot, type RatedDay, rateDay } from '@/domain/rateForecast';
import type { RatingContext } from '@/domain/rateHour';
import { floorToHour, type Instant } from '@/domain/time';

import type { AppData, FailureKind } from '../state';
import { selectAlerts } from './alerts';
import { selectCache, selectMarineGridUrl, selectRequests } from './locations';
import { memoizeByLocation } from './memoize';

const UPCOMING_HOUR_COUNT = 12;

export interface RatedForecast {
  /** Seven local days from today, with or without a forecast. */
  days: RatedDay[];
  /** Every hour of `days`. */
  slots: HourSlot[];
  /** Twelve hours from the current one. */
  upcomingSlots: HourSlot[];
  currentHourStart: Instant;
  /** Some hour from the current one on has a forecast. */
  hasForecast: boolean;
  /** Ratings must be shown gray and marked stale. */
  isStale: boolean;
  /** The time from which a stale forecast's age is counted; `null` unless `isStale`. */
  staleSince: Instant | null;
}

export interface ForecastStatus {
  fetchedAt: Instant | null;
  isRefreshing: boolean;
  failure: FailureKind | null;
  /** With no forecast to show: none has arrived yet, and none has failed. */
  isLoading: boolean;
  /** The last request failed, so the cache is on screen. */
  isOffline: boolean;
  /** The hours come from the hourly text alone. */
  isLimited: boolean;
  /** The marine cell could not be found or loaded, is stale, or omits an upcoming hour. */
  isWaterUnchecked: boolean;
  /** An open launch's marine cell has not loaded yet. */
  isWaterPending: boolean;
}

function selectMarineForecast(state: AppData, location: SavedLocation): MarineForecastCache | null {
  return selectMarineGridUrl(state, location) ? (selectCache(state, location).marineForecast ?? null) : null;
}

function selectMeasuredWind(state: AppData, location: SavedLocation): MeasuredWind | null {
  const wind = selectCache(state, location).observations?.wind;
  return wind && isWindRecent(wind, state.now) ? wind : null;
}

function selectStaleSince(state: AppData, location: SavedLocation): Instant | null {
  const { forecast } = selectCache(state, location);
  return forecast ? findStaleSince(forecast, state.now) : null;
}

function buildRatingContext(state: AppData, location: SavedLocation): RatingContext {
  return {
    alerts: selectAlerts(state, location),
    marineHours: new Map(selectMarineForecast(state, location)?.hours.map((hour) => [hour.time, hour])),
    waterTempF: location.waterTemperature?.tempF ?? null,
    isDressedForImmersion: location.isDressedForImmersion,
    facingDeg: location.facingDeg,
    measuredWind: selectMeasuredWind(state, location),
    currentHourStart: floorToHour(state.now),
  };
}

/** Ratings are derived here on read, and never stored. */
export const selectRatedForecast = memoizeByLocation(
  (state, location) => [
    state.limits,
    floorToHour(state.now),
    selectCache(state, location).forecast,
    selectMarineForecast(state, location),
    selectAlerts(state, location),
    selectMeasuredWind(state, location),
    selectStaleSince(state, location),
  ],
  (state, location): RatedForecast => {
    const context = buildRatingContext(state, location);
    const currentHourStart = floorToHour(state.now);
    const days = listOutlookDays(selectCache(state, location).forecast?.days ?? [], location, state.now).map(
      (day) => rateDay(day, state.limits, context, state.now),
    );
    const slots = days.flatMap((day) => day.slots);
    const staleSince = selectStaleSince(state, location);
    return {
      days,
      slots,
      upcomingSlots: slots.filter((slot) => slot.time >= currentHourStart).slice(0, UPCOMING_HOUR_COUNT),
      currentHourStart,
      hasForecast: days.some((day) => day.summary.ratedHourCount > 0),
      isStale: staleSince !== null,
      staleSince,
    };
  },
);

function selectIsWaterUnchecked(state: AppData, location: SavedLocation): boolean {
  const { forecast, water, marineForecast } = selectCache(state, location);
  const requests = selectRequests(state, location);
  // Without a detection, any launch that the paddler has not called sheltered may be on open water.
  if (!water) return location.waterType !== 'sheltered' && Boolean(forecast && requests.water?.failure);
  if (!selectMarineGridUrl(state, location)) return false;
  const hasFailed = Boolean(requests.marineForecast?.failure);
  if (!marineForecast) return hasFailed;
  if (selectRatedForecast(state, location).upcomingSlots.some(({ rated }) => rated?.lacksWaterForecast))
    return true;
  // When the land forecast has the same problem, its own notice covers both.
  const isStale = findStaleSince(marineForecast, state.now) !== null;
  return (
    (hasFailed && !requests.forecast?.failure) || (isStale && selectStaleSince(state, location) === null)
  );
}

export function selectForecastStatus(state: AppData, location: SavedLocation): ForecastStatus {
  const { forecast, marineForecast } = selectCache(state, location);
  const { isPending = false, failure = null } = selectRequests(state, location).forecast ?? {};
  const { hasForecast } = selectRatedForecast(state, location);
  const isLimited = forecast?.source === 'hourly';
  const isWaterUnchecked = selectIsWaterUnchecked(state, location);
  return {
    fetchedAt: forecast?.fetchedAt ?? null,
    isRefreshing: isPending,
    failure,
    isLoading: !hasForecast && failure === null && (isPending || !forecast),
    // A limited forecast has its own notice that the weather service failed.
    isOffline: hasForecast && (failure === 'offline' || (failure !== null && !isLimited)),
    isLimited,
    isWaterUnchecked,
    isWaterPending: !isWaterUnchecked && !marineForecast && selectMarineGridUrl(state, location) !== null,
  };
}

export function selectCurrentPressure(state: AppData, location: SavedLocation): CurrentPressure {
  const { observations, forecast } = selectCache(state, location);
  return getCurrentPressure(observations?.pressure ?? null, forecast?.days ?? [], state.now);
}
