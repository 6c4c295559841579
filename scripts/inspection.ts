import { parseAlerts } from '@/api/parseAlerts';
import { parseGridpoint } from '@/api/parseGridpoint';
import { listActiveAlerts } from '@/domain/alerts';
import { DEFAULT_LIMITS } from '@/domain/limits';
import { rateHour } from '@/domain/rateHour';
import { formatIsoTime, type Instant } from '@/domain/time';

export type InspectionRow = Record<string, string | number | boolean | null>;

/** Every hour of a gridpoint response, rated with the default limits and no alerts. */
export function inspectForecast(body: unknown): InspectionRow[] {
  return parseGridpoint(body).hours.map((hour) => {
    const { tempF, humidity, windMph, gustMph, stormPct, feelsLikeF, feelsKind } = hour;
    const { rating, isIncomplete } = rateHour(hour, DEFAULT_LIMITS);
    return {
      time: formatIsoTime(hour.time),
      tempF,
      humidity,
      windMph,
      gustMph,
      stormPct,
      feelsLikeF,
      feelsKind,
      rating,
      isIncomplete,
    };
  });
}

/** The alerts of a feed that are active at `now`, for an open-water location. */
export function inspectAlerts(body: unknown, now: Instant): { rows: InspectionRow[]; isIncomplete: boolean } {
  const { alerts, isIncomplete } = parseAlerts(body);
  const rows = listActiveAlerts(alerts, 'open', now).map(
    ({ id, event, severity, startsAt, endsAt, ratingEffect }) => ({
      id,
      event,
      severity,
      startsAt: formatIsoTime(startsAt),
      endsAt: endsAt === null ? null : formatIsoTime(endsAt),
      ratingEffect,
    }),
  );
  return { rows, isIncomplete };
}
