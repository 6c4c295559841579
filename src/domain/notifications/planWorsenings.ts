import type { RatedAlert } from '../alerts';
import { describeFactor, describeMissingFields, getFactorName } from '../factorText';
import { listWatchedSlots, type ScheduledNotification } from '../paddleSession';
import { type HourSlot, listRatedHours, listSlotsWithin } from '../rateForecast';
import { listLimitingFactors, type RatedHour } from '../rateHour';
import { isWorseRating, type Rating } from '../rating';
import { floorToHour, HOUR_MS, type Instant } from '../time';
import type { UnitSystem } from '../units';
import {
  type AnnouncedHour,
  buildAnnouncedHour,
  getBaseline,
  listWorsenedKeys,
  recordAnnouncedHour,
  TRACKED_FACTOR_KEYS,
  type TrackedKey,
} from './announcedHours';
import type { NotificationContent } from './notification';
import { buildWorseningNotification, type TextContext } from './notificationText';

interface Cause {
  name: string;
  rating: Rating;
  text: string;
}

interface Worsening {
  hour: RatedHour;
  isOverallWorse: boolean;
  causes: Cause[];
}

interface WorseningPlan {
  notifications: NotificationContent[];
  announcedHours: AnnouncedHour[];
}

function listWorseningCauses(
  hour: RatedHour,
  worsenedKeys: readonly TrackedKey[],
  units: UnitSystem,
): Cause[] {
  const isOverallWorse = worsenedKeys.includes('overall');
  const limitingFactors = isOverallWorse ? listLimitingFactors(hour) : [];
  const causes = hour.factors
    .filter(
      (factor) =>
        limitingFactors.includes(factor) ||
        worsenedKeys.some((key) => key === TRACKED_FACTOR_KEYS[factor.kind]),
    )
    .map((factor) => ({
      name: getFactorName(factor),
      rating: factor.rating,
      text: describeFactor(factor, units),
    }));
  if (isOverallWorse && hour.isIncomplete)
    causes.push({ name: 'incomplete data', rating: 'Caution', text: describeMissingFields(hour) });
  return causes;
}

/** Compares each hour of `comparedSlots` with its baseline and then records it, in time order. */
function findWorsenings(
  records: AnnouncedHour[],
  slots: readonly HourSlot[],
  comparedSlots: readonly HourSlot[],
  units: UnitSystem,
): { worsenings: Worsening[]; announcedHours: AnnouncedHour[] } {
  const worsenings: Worsening[] = [];
  let announcedHours = records;
  for (const hour of listRatedHours(comparedSlots)) {
    const update = buildAnnouncedHour(hour);
    const worsenedKeys = listWorsenedKeys(update.ratings, getBaseline(announcedHours, slots, update.time));
    announcedHours = recordAnnouncedHour(announcedHours, update);
    if (worsenedKeys.length === 0) continue;
    worsenings.push({
      hour,
      isOverallWorse: worsenedKeys.includes('overall'),
      causes: listWorseningCauses(hour, worsenedKeys, units),
    });
  }
  return { worsenings, announcedHours };
}

function buildNotification(
  { hour, isOverallWorse, causes }: Worsening,
  context: TextContext,
): NotificationContent {
  return buildWorseningNotification(
    hour,
    isOverallWorse,
    causes.map(({ text }) => text),
    context,
  );
}

/** Announces the current and the next hour where they exceed their records. `newAlerts` are announced with them. */
export function planWatchedHours(
  records: AnnouncedHour[],
  slots: readonly HourSlot[],
  newAlerts: readonly RatedAlert[],
  context: TextContext,
): WorseningPlan {
  const { worsenings, announcedHours } = findWorsenings(
    records,
    slots,
    listWatchedSlots(slots, context.now),
    context.units,
  );
  const notifications: NotificationContent[] = [];
  // A factor is named when it is worse than Ideal, and again only when it is worse in the next hour.
  const namedRatings = new Map<string, Rating | null>(
    newAlerts.map((alert) => [alert.event, alert.ratingEffect]),
  );

  for (const worsening of worsenings) {
    const causes = worsening.causes.filter(({ name, rating }) =>
      isWorseRating(rating, namedRatings.get(name) ?? 'Ideal'),
    );
    for (const { name, rating } of causes) namedRatings.set(name, rating);
    if (causes.length > 0) notifications.push(buildNotification({ ...worsening, causes }, context));
  }
  return { notifications, announcedHours };
}

/** Each later worsening, timed for when its hour becomes "next", in case no check runs by then. */
export function scheduleWorsenings(
  records: AnnouncedHour[],
  slots: readonly HourSlot[],
  endsAt: Instant,
  context: TextContext,
): ScheduledNotification[] {
  const laterSlots = listSlotsWithin(slots, {
    start: floorToHour(context.now) + 2 * HOUR_MS,
    end: endsAt + HOUR_MS,
  });
  return findWorsenings(records, slots, laterSlots, context.units).worsenings.map((worsening) => {
    const announcedHour = buildAnnouncedHour(worsening.hour);
    return {
      ...buildNotification(worsening, context),
      id: `worsening-${announcedHour.time}`,
      fireAt: announcedHour.time - HOUR_MS,
      announcedHour,
    };
  });
}
