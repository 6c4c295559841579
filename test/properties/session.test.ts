import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { createAppStore } from '@/store/createAppStore';

import { SessionObserver } from './sessionObserver';
import { buildAlertFeature } from '../fakes/nws/alertBodies';
import {
  AVOID_STORM,
  AVOID_WIND,
  CAUTION_STORM,
  CAUTION_WIND,
  reopenStore,
  runCheck,
  startPaddling,
} from '../support/paddling';
import { advanceUntilSettled, skipTime, TEST_NOW } from '../support/testEnvironment';

// A short forecast keeps each check quick.
const FORECAST_HOUR_COUNT = 8;

const weatherArbitrary = fc.array(
  fc.constantFrom({}, {}, CAUTION_WIND, AVOID_WIND, CAUTION_STORM, AVOID_STORM, {
    ...AVOID_WIND,
    ...CAUTION_STORM,
  }),
  { minLength: FORECAST_HOUR_COUNT, maxLength: FORECAST_HOUR_COUNT },
);

const alertsArbitrary = fc.uniqueArray(
  fc.record({
    event: fc.constantFrom('Wind Advisory', 'Flood Watch', 'Tornado Warning'),
    severity: fc.constantFrom('Minor', 'Severe', 'Extreme'),
  }),
  { selector: ({ event }) => event, maxLength: 2 },
);

/** Changes to the environment, where `null` changes nothing, and then one thing that the app does. */
const stepArbitrary = fc.record({
  clockChangeMin: fc.constantFrom(0, 0, 2, 10, 25, 45, 70, 130, -20, -70),
  weather: fc.option(weatherArbitrary, { freq: 2 }),
  alerts: fc.option(alertsArbitrary, { freq: 2 }),
  failingEndpoints: fc.constantFrom([], [], [], ['grid'], ['landAlerts'], ['grid', 'landAlerts']),
  action: fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom('check', 'overlappingChecks', 'backgroundStart', 'reopen') },
    { weight: 5, arbitrary: fc.constantFrom('none', 'refusedPost', 'extend') },
    { weight: 1, arbitrary: fc.constant('stop') },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type TestApp = Awaited<ReturnType<typeof startPaddling>>;

function setHourlyWeather({ nws }: TestApp['services'], hours: object[]) {
  nws.getWeather = ({ hourOffset }) => hours[hourOffset] ?? null;
}

function changeEnvironment({ services }: TestApp, step: Step, stepIndex: number) {
  skipTime(step.clockChangeMin * MINUTE_MS);
  if (step.weather) setHourlyWeather(services, step.weather);
  if (step.alerts) {
    // Every message has a new id, as an update from NWS does.
    services.nws.landAlerts = step.alerts.map(({ event, severity }) =>
      buildAlertFeature({
        event,
        severity,
        id: `${event}-${stepIndex}`,
        vtecKey: `KLWX.${event.slice(0, 2).toUpperCase()}.W.0001`,
        endsAt: TEST_NOW + DAY_MS,
      }),
    );
  }
  services.nws.failWith('dropped', [...step.failingEndpoints]);
}

/** Resolves `true` when the action ended in a plan that could notify. */
async function runAction(app: TestApp, action: Step['action']) {
  const { services, store } = app;
  switch (action) {
    case 'check':
      await runCheck(store);
      return true;
    case 'overlappingChecks':
      await advanceUntilSettled(
        Promise.all([store.actions.handleForeground(), store.actions.checkConditions()]),
      );
      return true;
    case 'backgroundStart':
      app.store = createAppStore(services);
      await runCheck(app.store);
      return true;
    case 'reopen':
      app.store = await reopenStore(services);
      return true;
    case 'refusedPost': {
      const post = jest
        .spyOn(services.notifications, 'post')
        .mockRejectedValue(new Error('Simulated failure'));
      await store.actions.handleBackground();
      await runCheck(store);
      const wasRefused = post.mock.calls.length > 0;
      post.mockRestore();
      return !wasRefused;
    }
    case 'extend':
      await store.actions.extendSession();
      return true;
    case 'stop':
      await store.actions.stopSession();
      return true;
    case 'none':
      return false;
  }
}

async function runSession(weather: object[], deliveryDelayMin: number, steps: Step[]) {
  const app = await startPaddling({
    timeoutHours: 5,
    configure: (services) => setHourlyWeather(services, weather),
  });
  const { notifications } = app.services;
  notifications.deliveryDelayMs = deliveryDelayMin * MINUTE_MS;
  const observer = new SessionObserver(app.store.getState());

  for (const [stepIndex, step] of steps.entries()) {
    changeEnvironment(app, step, stepIndex);
    const hasPlanned = await runAction(app, step.action);
    observer.expectNoRepeats(notifications.listDelivered(), app.store.getState());
    const isActive = app.store.getState().session?.state === 'active';
    if (hasPlanned) expect(observer.endedCount).toBe(isActive ? 0 : 1);
    if (hasPlanned && isActive) observer.expectNothingMissed(app.store.getState());
  }

  skipTime(DAY_MS);
  const store = await reopenStore(app.services);
  observer.expectNoRepeats(notifications.listDelivered(), store.getState());
  expect(store.getState().session?.state).toBe('ended');
  expect(observer.endedCount).toBe(1);
  expect(notifications.listPending()).toEqual([]);
}

it('never notifies twice, misses no worsening and ends once, over any checks, failures, restarts and clock changes', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 15, size: 'max' });

  await fc.assert(fc.asyncProperty(weatherArbitrary, fc.constantFrom(0, 15), stepsArbitrary, runSession), {
    seed: 20270528,
    numRuns: 100,
  });
});
