import type { SunEvents } from './astronomy';
import { formatClockTime } from './timeText';

/** "Sunrise 5:44 AM · Sunset 8:21 PM". Near the Arctic Circle a day can lack either or both. */
export function describeSunEvents({ sunrise, sunset, daylight }: SunEvents, timeZone: string): string {
  if (sunrise === null && sunset === null) return daylight.length > 0 ? 'Sun up all day' : 'Sun down all day';
  return [
    sunrise === null ? 'No sunrise' : `Sunrise ${formatClockTime(sunrise, timeZone)}`,
    sunset === null ? 'No sunset' : `Sunset ${formatClockTime(sunset, timeZone)}`,
  ].join(' · ');
}
