import { isMoreSevere, type Severity } from '@/domain/alerts';
import type { NotificationContent } from '@/domain/notifications/notification';
import { listWatchedSlots } from '@/domain/paddleSession';
import { findFactor } from '@/domain/rateHour';
import { getWorseRating, isWorseRating, type Rating } from '@/domain/rating';
import { floorToHour, HOUR_MS, type Instant } from '@/domain/time';
import { selectAlerts } from '@/store/selectors/alerts';
import { selectRatedForecast } from '@/store/selectors/forecast';
import { selectActiveLocation } from '@/store/selectors/locations';
import type { AppData } from '@/store/state';

import { parseClockTime } from '../support/paddling';

const FACTOR_KINDS = ['wind', 'storm'] as const;

type FactorKind = (typeof FACTOR_KINDS)[number];

// How a notification words each sample weather value.
const CAUSES: { pattern: RegExp; kind: FactorKind; rating: Rating }[] = [
  { pattern: /wind of 12/i, kind: 'wind', rating: 'Caution' },
  { pattern: /wind of 18/i, kind: 'wind', rating: 'Avoid' },
  { pattern: /storm chance of 25/i, kind: 'storm', rating: 'Caution' },
  { pattern: /storm chance of 60/i, kind: 'storm', rating: 'Avoid' },
];

const WORSENING_PATTERN = /^(?:Caution|Avoid|Getting worse) (?:now|from (\d+)\s([AP])M):/;

function rateFactor(state: AppData, time: Instant, kind: FactorKind): Rating {
  const { slots } = selectRatedForecast(state, selectActiveLocation(state)!);
  const hour = slots.find((slot) => slot.time === time)?.rated;
  return (hour && findFactor(hour, kind)?.rating) ?? 'Ideal';
}

function listWatchedTimes(state: AppData) {
  const { slots } = selectRatedForecast(state, selectActiveLocation(state)!);
  return listWatchedSlots(slots, Date.now()).map((slot) => slot.time);
}

/** Tracks what the paddler was told from the text of the notifications, never from the session's own records. */
export class SessionObserver {
  endedCount = 0;

  private readCount = 0;
  private lastPlannedState: AppData;
  private readonly announcementKeys = new Set<string>();
  private readonly announcedSeverities = new Map<string, Severity>();
  /** By `${time} ${kind}`: the worst rating that was shown at Start, announced, or implied by an earlier hour. */
  private readonly knownRatings = new Map<string, Rating>();

  /** In `state` the session has just started, with no alerts. */
  constructor(state: AppData) {
    this.lastPlannedState = state;
    for (const time of listWatchedTimes(state))
      for (const kind of FACTOR_KINDS) this.raiseKnownRating(time, kind, rateFactor(state, time, kind));
  }

  /** Reads the notifications that are new in `delivered`. */
  expectNoRepeats(delivered: NotificationContent[], state: AppData) {
    for (const notification of delivered.slice(this.readCount)) {
      const { title, body, target } = notification;
      for (const line of `${title}: ${body}`.split('\n')) this.readLine(line, state);
      if ('fireAt' in notification && target.screen === 'HourDetail') this.readContinuedFactors(target.time);
    }
    this.readCount = delivered.length;
  }

  /** For the moment after a check of a running session. */
  expectNothingMissed(state: AppData) {
    this.lastPlannedState = state;
    for (const { event, severity } of selectAlerts(state, selectActiveLocation(state)!)) {
      const announced = this.announcedSeverities.get(event);
      expect({ event, isMissed: !announced || isMoreSevere(severity, announced) }).toEqual({
        event,
        isMissed: false,
      });
    }
    for (const time of listWatchedTimes(state)) {
      for (const kind of FACTOR_KINDS) {
        const rating = rateFactor(state, time, kind);
        const isMissed = !this.isRatingKnown(state, time, kind, rating);
        expect({ time, kind, rating, isMissed }).toEqual({ time, kind, rating, isMissed: false });
        this.raiseKnownRating(time, kind, rating);
      }
    }
  }

  /** An hour with no entry is known when it continues, unbroken, an hour that is. */
  private isRatingKnown(state: AppData, time: Instant, kind: FactorKind, rating: Rating): boolean {
    if (rating === 'Ideal') return true;
    const known = this.knownRatings.get(`${time} ${kind}`);
    if (known) return !isWorseRating(rating, known);
    const previousTime = time - HOUR_MS;
    return (
      !isWorseRating(rating, rateFactor(state, previousTime, kind)) &&
      this.isRatingKnown(state, previousTime, kind, rating)
    );
  }

  private raiseKnownRating(time: Instant, kind: FactorKind, rating: Rating) {
    const key = `${time} ${kind}`;
    this.knownRatings.set(key, getWorseRating(this.knownRatings.get(key) ?? 'Ideal', rating));
  }

  private expectFirstAnnouncement(key: string) {
    expect([...this.announcementKeys]).not.toContain(key);
    this.announcementKeys.add(key);
  }

  private readLine(line: string, state: AppData) {
    const worsening = WORSENING_PATTERN.exec(line);
    const alert = selectAlerts(state, selectActiveLocation(state)!).find(({ event }) =>
      line.startsWith(`${event}:`),
    );
    if (worsening) this.readWorsening(line, worsening, state);
    else if (alert) this.readAlert(alert.event, alert.severity);
    else if (line.startsWith('Paddling mode ended')) this.endedCount++;
    // The body of "30 min left" names the end that it is about.
    else this.expectFirstAnnouncement(line.replace(/^\d+ min left| since .*/, ''));
  }

  /** A scheduled worsening does not name a factor that, when it was planned, continued the hour before. */
  private readContinuedFactors(time: Instant) {
    for (const kind of FACTOR_KINDS) {
      const rating = rateFactor(this.lastPlannedState, time, kind);
      if (this.isRatingKnown(this.lastPlannedState, time, kind, rating))
        this.raiseKnownRating(time, kind, rating);
    }
  }

  private readAlert(event: string, severity: Severity) {
    const announced = this.announcedSeverities.get(event);
    expect({ event, isRepeat: announced !== undefined && !isMoreSevere(severity, announced) }).toEqual({
      event,
      isRepeat: false,
    });
    this.announcedSeverities.set(event, severity);
  }

  private readWorsening(line: string, [, hour, meridiem]: RegExpExecArray, state: AppData) {
    const time = hour
      ? parseClockTime('00:00') + ((Number(hour) % 12) + (meridiem === 'P' ? 12 : 0)) * HOUR_MS
      : floorToHour(Date.now());
    for (const { kind, rating } of CAUSES.filter(({ pattern }) => pattern.test(line))) {
      this.expectFirstAnnouncement(`${time} ${kind} ${rating}`);
      this.raiseKnownRating(time, kind, rating);
      // A cause that is announced for "now" also covers a next hour that continues it.
      if (!hour && !isWorseRating(rateFactor(state, time + HOUR_MS, kind), rating))
        this.raiseKnownRating(time + HOUR_MS, kind, rateFactor(state, time + HOUR_MS, kind));
    }
  }
}
