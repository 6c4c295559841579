import type { RatedDay } from '@/domain/rateForecast';
import type { Instant } from '@/domain/time';

/** What each section of the Day view is drawn from. */
export interface DayProps {
  day: RatedDay;
  timeZone: string;
  currentHourStart: Instant;
  isStale: boolean;
}
