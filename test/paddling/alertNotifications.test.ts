import { createAppStore } from '@/store/createAppStore';

import { buildAlertFeature } from '../fakes/nws/alertBodies';
import {
  checkWithAlerts,
  listDeliveredTexts,
  listDeliveredTitles,
  listWeatherTitles,
  parseClockTime,
  runCheck,
  startPaddling,
  watchOutsideSession,
} from '../support/paddling';
import { buildTornadoWarning, buildWindAdvisory } from '../support/sampleAlerts';
import { advanceUntilSettled, createTestStore } from '../support/testEnvironment';

describe('which alerts notify during a session', () => {
  it('names the event, its end, the location and the effect', async () => {
    const app = await startPaddling();

    await checkWithAlerts(app, buildTornadoWarning());

    expect(listDeliveredTexts(app.services)).toEqual([
      'Tornado Warning: Until 3 PM at Annapolis, MD. Rates Avoid.',
    ]);
    expect(app.services.notifications.listDelivered()).toMatchObject([
      { level: 'Avoid', target: { screen: 'Alerts' } },
    ]);
  });

  it.each([
    ['Extreme', 1],
    ['Severe', 1],
    ['Moderate', 0],
    ['Unknown', 0],
  ])('sends for a %s alert with no rating effect %i notifications', async (severity, expectedCount) => {
    const app = await startPaddling();

    await checkWithAlerts(app, buildAlertFeature({ event: 'Red Flag Warning', severity }));

    expect(listDeliveredTitles(app.services)).toHaveLength(expectedCount);
  });

  it.each([
    ['12:40', 1],
    ['12:41', 0],
  ])(
    'sends for a Minor alert from %s, in a session that ends at 12:41, %i notifications',
    async (clockTime, expectedCount) => {
      const app = await startPaddling();

      await checkWithAlerts(app, buildWindAdvisory({ startsAt: parseClockTime(clockTime) }));

      expect(listDeliveredTitles(app.services)).toHaveLength(expectedCount);
    },
  );

  it('notifies a Minor alert once Extend brings it into the session', async () => {
    const app = await startPaddling();
    await checkWithAlerts(app, buildWindAdvisory({ startsAt: parseClockTime('13:00') }));

    await app.store.actions.extendSession();

    expect(listDeliveredTitles(app.services)).toEqual(['Wind Advisory']);
  });

  it('ignores a test message', async () => {
    const app = await startPaddling();

    await checkWithAlerts(
      app,
      buildTornadoWarning({ event: 'Tsunami Warning', properties: { status: 'Test' } }),
    );

    expect(listDeliveredTitles(app.services)).toEqual([]);
    expect(app.store.getState().session?.lastRating).toBe('Ideal');
  });

  it('names two new alerts in one notification, the more severe first', async () => {
    const app = await startPaddling();

    await checkWithAlerts(app, buildWindAdvisory(), buildTornadoWarning());

    expect(listDeliveredTexts(app.services)).toEqual([
      expect.stringMatching(/^Tornado Warning: .*\nWind Advisory: .*$/),
    ]);
  });

  it('does not notify an alert that the sheet showed at Start', async () => {
    const { services } = await startPaddling({
      configure: ({ nws }) => (nws.landAlerts = [buildTornadoWarning()]),
    });

    expect(listDeliveredTitles(services)).toEqual([]);
  });

  it('notifies an alert that the first check finds', async () => {
    const { services } = await startPaddling({
      afterSeed: ({ nws }) => (nws.landAlerts = [buildTornadoWarning()]),
    });

    expect(listDeliveredTitles(services)).toEqual(['Tornado Warning']);
  });
});

describe('outside a session', () => {
  it('notifies nothing by default', async () => {
    const { services, store } = await createTestStore();
    services.nws.landAlerts = [buildTornadoWarning()];

    await advanceUntilSettled(store.actions.refreshActiveLocation());
    await runCheck(store);

    expect(listDeliveredTitles(services)).toEqual([]);
  });

  it('does not name an alert in the "ended" notification by default', async () => {
    const { services, store } = await startPaddling({ timeoutHours: 1 });
    await checkWithAlerts({ services, store }, buildWindAdvisory({ startsAt: parseClockTime('12:00') }));

    await store.actions.stopSession();

    expect(listWeatherTitles(services)).toEqual([]);
  });

  it('notifies an alert that was listed before "alerts only while paddling" was turned off', async () => {
    const { services, store } = await createTestStore({
      configure: ({ nws }) => (nws.landAlerts = [buildTornadoWarning()]),
    });

    await store.actions.updatePreferences({ alertsOnlyWhilePaddling: false });

    expect(listDeliveredTitles(services)).toEqual(['Tornado Warning']);
  });

  it.each([
    ['12:40', 1],
    ['12:41', 0],
  ])('sends at 9:41, for a Minor alert from %s, %i notifications', async (clockTime, expectedCount) => {
    const app = await watchOutsideSession();

    await checkWithAlerts(app, buildWindAdvisory({ startsAt: parseClockTime(clockTime) }));

    expect(listDeliveredTitles(app.services)).toHaveLength(expectedCount);
  });

  it('requests nothing when no location is saved', async () => {
    const { services, store } = await createTestStore({ seed: null });
    await store.actions.updatePreferences({ alertsOnlyWhilePaddling: false });

    await runCheck(store);

    expect(services.nws.requests).toEqual([]);
  });

  it('notifies from a cold background start', async () => {
    const { services } = await watchOutsideSession();

    await checkWithAlerts({ services, store: createAppStore(services) }, buildTornadoWarning());

    expect(listDeliveredTitles(services)).toEqual(['Tornado Warning']);
  });

  it('asks for permission and registers the background task when the preference is turned off', async () => {
    const { services } = await watchOutsideSession();

    expect(services.notifications.permissionRequestCount).toBe(1);
    expect(services.backgroundTask.isRegistered).toBe(true);
  });

  it('unregisters the background task when the preference is turned on again', async () => {
    const { services, store } = await watchOutsideSession();

    await store.actions.updatePreferences({ alertsOnlyWhilePaddling: true });

    expect(services.backgroundTask.isRegistered).toBe(false);
  });

  it('keeps the background task registered after a session while the preference is off', async () => {
    const { services, store } = await startPaddling();
    await store.actions.updatePreferences({ alertsOnlyWhilePaddling: false });

    await store.actions.stopSession();

    expect(services.backgroundTask.isRegistered).toBe(true);
  });
});
