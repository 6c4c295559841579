import { addLocalDays, getLocalDate, getWallClock, type LocalDate } from './localTime';
import { formatCount } from './text';
import { DAY_MS, HOUR_MS, type Instant, type Interval, MINUTE_MS } from './time';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

// Keeps "2 PM" on one line.
const NO_BREAK_SPACE = '\u00A0';

type DayPeriod = 'AM' | 'PM';

function getDayPeriod(wallClock: Date): DayPeriod {
  return wallClock.getUTCHours() < 12 ? 'AM' : 'PM';
}

function formatWallClock(wallClock: Date, showsMinutes: boolean): string {
  const hour = wallClock.getUTCHours();
  const minutes = showsMinutes ? `:${String(wallClock.getUTCMinutes()).padStart(2, '0')}` : '';
  return `${hour % 12 || 12}${minutes}${NO_BREAK_SPACE}${getDayPeriod(wallClock)}`;
}

/** "2:00 PM" */
export function formatClockTime(time: Instant, timeZone: string): string {
  return formatWallClock(getWallClock(time, timeZone), true);
}

/** "5:44" when the time is in `impliedPeriod`, otherwise as `formatClockTime`. */
export function formatShortClockTime(time: Instant, timeZone: string, impliedPeriod: DayPeriod): string {
  return formatClockTime(time, timeZone).replace(NO_BREAK_SPACE + impliedPeriod, '');
}

/** "2 PM" on the hour, otherwise "2:30 PM". */
export function formatTime(time: Instant, timeZone: string): string {
  const wallClock = getWallClock(time, timeZone);
  return formatWallClock(wallClock, wallClock.getUTCMinutes() !== 0);
}

/** "10 AM – 1 PM", or "10 AM – Sun 1 PM" when it lasts a day or more. */
export function formatInterval({ start, end }: Interval, timeZone: string): string {
  const endText = end - start < DAY_MS ? formatTime(end, timeZone) : formatDatedTime(end, timeZone, start);
  return `${formatTime(start, timeZone)} – ${endText}`;
}

/** "6:10 – 8:10 AM" or "11:30 AM – 1:30 PM", for an interval of a few hours. */
export function formatClockInterval({ start, end }: Interval, timeZone: string): string {
  const endPeriod = getDayPeriod(getWallClock(end, timeZone));
  return `${formatShortClockTime(start, timeZone, endPeriod)} – ${formatClockTime(end, timeZone)}`;
}

/** "Friday" */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? '';
}

/** "Fri" */
export function formatShortWeekday(date: LocalDate): string {
  return formatWeekday(date).slice(0, 3);
}

/** "May 28" */
function formatMonthAndDay(date: LocalDate): string {
  const utcDate = new Date(date);
  return `${MONTH_NAMES[utcDate.getUTCMonth()]} ${utcDate.getUTCDate()}`;
}

/** "Friday, May 28" */
export function formatLongDate(date: LocalDate): string {
  return `${formatWeekday(date)}, ${formatMonthAndDay(date)}`;
}

/** "Today", "Tomorrow" or "Friday". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addLocalDays(today, 1) ? 'Tomorrow' : formatWeekday(date);
}

/** "Thu 9:15 PM" within six days of `now`, otherwise "May 28, 9:15 PM". */
export function formatDatedTime(time: Instant, timeZone: string, now: Instant): string {
  const date = getLocalDate(time, timeZone);
  const dayText =
    Math.abs(time - now) < 6 * DAY_MS ? formatShortWeekday(date) : `${formatMonthAndDay(date)},`;
  return `${dayText} ${formatTime(time, timeZone)}`;
}

/** As `formatDatedTime`, without the day when it is today. */
export function formatDayAndTime(time: Instant, timeZone: string, now: Instant): string {
  const isToday = getLocalDate(time, timeZone) === getLocalDate(now, timeZone);
  return isToday ? formatTime(time, timeZone) : formatDatedTime(time, timeZone, now);
}

/** "EDT" */
export function formatZoneAbbreviation(time: Instant, timeZone: string): string {
  const text = new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', timeZoneName: 'short' }).format(
    time,
  );
  return text.split(/\s/).pop() ?? '';
}

/** "2 PM", or "1 AM EDT" and "1 AM EST" for the hour that a 25-hour day repeats. */
export function formatUnambiguousHour(hourStart: Instant, timeZone: string): string {
  const text = formatTime(hourStart, timeZone);
  const isRepeated = [hourStart - HOUR_MS, hourStart + HOUR_MS].some(
    (adjacentHour) => formatTime(adjacentHour, timeZone) === text,
  );
  return isRepeated ? `${text} ${formatZoneAbbreviation(hourStart, timeZone)}` : text;
}

/** "1 h 06 min" or "45 min", rounded up to the minute. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} h ${String(minuteCount % 60).padStart(2, '0')} min`;
}

/** "20 min", "12 hours" or "3 days", rounded down. */
export function formatAge(ageMs: number): string {
  if (ageMs < HOUR_MS) return `${Math.max(0, Math.floor(ageMs / MINUTE_MS))} min`;
  if (ageMs < 2 * DAY_MS) return formatCount(Math.floor(ageMs / HOUR_MS), 'hour');
  return formatCount(Math.floor(ageMs / DAY_MS), 'day');
}
