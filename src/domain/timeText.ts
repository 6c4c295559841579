import { addLocalDays, getLocalDate, getWallClock, type LocalDate } from './localTime';
import { DAY_MS, HOUR_MS, type Instant, type Interval, MINUTE_MS } from './time';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

// Keeps "2 PM" on one line.
const NO_BREAK_SPACE = '\u00A0';

function formatWallClock(wallClock: Date, showsMinutes: boolean): string {
  const hour = wallClock.getUTCHours();
  const minutes = showsMinutes ? `:${String(wallClock.getUTCMinutes()).padStart(2, '0')}` : '';
  return `${hour % 12 || 12}${minutes}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
}

/** "2:00 PM" */
export function formatClockTime(time: Instant, timeZone: string): string {
  return formatWallClock(getWallClock(time, timeZone), true);
}

/** "2 PM" on the hour, otherwise "2:30 PM". */
export function formatTime(time: Instant, timeZone: string): string {
  const wallClock = getWallClock(time, timeZone);
  return formatWallClock(wallClock, wallClock.getUTCMinutes() !== 0);
}

/** "10 AM – 1 PM" */
export function formatInterval(interval: Interval, timeZone: string): string {
  return `${formatTime(interval.start, timeZone)} – ${formatTime(interval.end, timeZone)}`;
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
export function formatMonthAndDay(date: LocalDate): string {
  const utcDate = new Date(date);
  return `${MONTH_NAMES[utcDate.getUTCMonth()]} ${utcDate.getUTCDate()}`;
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

/** "1 hour", "3 hours" */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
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
