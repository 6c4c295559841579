import type { SessionOptions } from '@/domain/paddleSession';
import { HOUR_MS } from '@/domain/time';
import { formatClockTime } from '@/domain/timeText';
import { TICK_INTERVAL_MS } from '@/store/actions/lifecycleActions';
import { type AppStore, createAppStore } from '@/store/createAppStore';

import { advanceUntilSettled, createTestStore, type EnvironmentOptions } from './testEnvironment';
import type { FakeServices } from '../fakes/fakeServices';
import { PLACES } from '../fakes/FakeZipResolver';
import type { FakeHour } from '../fakes/nws/forecastBodies';

// Each changes one factor of a calm hour, under the default limits.
export const CAUTION_WIND = { windMph: 12 };
export const AVOID_WIND = { windMph: 18 };
export const CAUTION_STORM = { stormPct: 25 };
export const AVOID_STORM = { stormPct: 60 };
export const AVOID_VISIBILITY = { visibilityMi: 0.1 };

/** Keyed by the hour, 0 to 23, of the test day in Annapolis. Other hours are calm. */
export type WeatherByHour = Record<number, Partial<FakeHour> | null>;

/** `clockTime`, such as "14:05", on the test day in Annapolis. */
export function parseClockTime(clockTime: string) {
  return Date.parse(`2027-05-28T${clockTime}:00-04:00`);
}

/** Runs no timer, as while the app is suspended or killed. */
export function setClock(clockTime: string) {
  jest.setSystemTime(parseClockTime(clockTime));
}

export function setWeather({ nws }: FakeServices, weather: WeatherByHour) {
  nws.getWeather = ({ time }) => {
    const hour = (time - parseClockTime('00:00')) / HOUR_MS;
    return hour in weather ? (weather[hour] ?? null) : {};
  };
}

interface TestApp {
  services: FakeServices;
  store: AppStore;
}

interface PaddlingOptions extends EnvironmentOptions, Partial<SessionOptions> {
  weather?: WeatherByHour;
  isForeground?: boolean;
}

/** Starts a session and finishes its first check. By default it runs from 9:41 AM to 12:41 PM, in the background. */
export async function startPaddling(options: PaddlingOptions = {}) {
  const {
    timeoutHours = 3,
    autoOffSunset = true,
    weather,
    isForeground = false,
    configure,
    ...environmentOptions
  } = options;
  const { services, store } = await createTestStore({
    ...environmentOptions,
    configure(fakes) {
      if (weather) setWeather(fakes, weather);
      configure?.(fakes);
    },
  });
  if (isForeground) await advanceUntilSettled(store.actions.handleForeground());
  await advanceUntilSettled(store.actions.startSession({ timeoutHours, autoOffSunset }));
  services.nws.requests.length = 0;
  return { services, store };
}

export function runCheck(store: AppStore) {
  return advanceUntilSettled(store.actions.checkConditions());
}

/** A cold start into the foreground, on the storage that the last store left. */
export async function reopenStore(services: FakeServices) {
  const store = createAppStore(services);
  await advanceUntilSettled(store.actions.handleForeground());
  return store;
}

/** Runs the foreground timer for `durationMs`. */
export async function runTicks(store: AppStore, durationMs: number) {
  const timer = setInterval(() => void store.actions.handleTick(), TICK_INTERVAL_MS);
  await jest.advanceTimersByTimeAsync(durationMs);
  clearInterval(timer);
}

function normalizeSpaces(text: string) {
  return text.replaceAll('\u00A0', ' ');
}

export function listDeliveredTitles({ notifications }: FakeServices) {
  return notifications.listDelivered().map(({ title }) => normalizeSpaces(title));
}

/** Each as "title: body", with plain spaces. */
export function listDeliveredTexts({ notifications }: FakeServices) {
  return notifications.listDelivered().map(({ title, body }) => normalizeSpaces(`${title}: ${body}`));
}

/** The delivered titles, without the notices about the session itself. */
export function listWeatherTitles({ notifications }: FakeServices) {
  return notifications
    .listDelivered()
    .filter(({ level }) => level !== 'notice')
    .map(({ title }) => normalizeSpaces(title));
}

/** Each as "12:11 PM 30 min left", in time order. */
export function listSchedule({ notifications }: FakeServices, timeZone = PLACES.annapolis.timeZone) {
  return notifications
    .listPending()
    .map(({ fireAt, title }) => normalizeSpaces(`${formatClockTime(fireAt, timeZone)} ${title}`));
}

export function listWarningTitles(store: AppStore) {
  return store.getState().warnings.map(({ title }) => normalizeSpaces(title));
}

export function checkWithAlerts({ services, store }: TestApp, ...alerts: unknown[]) {
  services.nws.landAlerts = alerts;
  return runCheck(store);
}

export function checkWithWeather({ services, store }: TestApp, weather: WeatherByHour) {
  setWeather(services, weather);
  return runCheck(store);
}

/** A store with "alerts only while paddling" off and no session. */
export async function watchOutsideSession() {
  const app = await createTestStore();
  await app.store.actions.updatePreferences({ alertsOnlyWhilePaddling: false });
  return app;
}
