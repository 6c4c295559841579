import { MINUTE_MS } from '@/domain/time';

import {
  AVOID_WIND,
  CAUTION_STORM,
  CAUTION_WIND,
  checkWithAlerts,
  checkWithWeather,
  listSchedule,
  listWarningTitles,
  reopenStore,
  runCheck,
  runTicks,
  setClock,
  startPaddling,
  watchOutsideSession,
  type WeatherByHour,
} from '../support/paddling';
import { buildTornadoWarning } from '../support/sampleAlerts';
import { createWorld, settle } from '../support/testWorld';

function startWithPermissionDenied(options: { weather?: WeatherByHour } = {}) {
  return startPaddling({
    ...options,
    isForeground: true,
    configure: ({ notifications }) => (notifications.isPermitted = false),
  });
}

describe('in-app warnings', () => {
  it('shows a posted notification in the foreground, with a haptic', async () => {
    const app = await startPaddling({ isForeground: true });

    await checkWithWeather(app, { 10: AVOID_WIND });

    expect(listWarningTitles(app.store)).toEqual(['Avoid from 10 AM']);
    expect(app.services.device.warningHapticCount).toBe(1);
  });

  it('shows an alert outside a session', async () => {
    const app = await watchOutsideSession();
    await settle(app.store.actions.handleForeground());

    await checkWithAlerts(app, buildTornadoWarning());

    expect(listWarningTitles(app.store)).toEqual(['Tornado Warning']);
  });

  it('shows nothing in the background', async () => {
    const app = await startPaddling({ isForeground: true });
    await app.store.actions.handleBackground();

    await checkWithWeather(app, { 10: AVOID_WIND });

    expect(listWarningTitles(app.store)).toEqual([]);
  });

  it('shows a scheduled notification as the OS delivers it', async () => {
    const { store } = await startPaddling({ isForeground: true, weather: { 11: AVOID_WIND } });

    await runTicks(store, 19 * MINUTE_MS);

    expect(listWarningTitles(store)).toEqual(['Avoid from 11 AM']);
  });

  it('shows a scheduled notification together with one posted at the same moment', async () => {
    const app = await startPaddling({ isForeground: true, weather: { 11: AVOID_WIND } });
    setClock('10:00');

    await checkWithAlerts(app, buildTornadoWarning());

    expect(app.store.getState().warnings).toMatchObject([
      { title: 'Tornado Warning', body: expect.stringContaining('Wind of 18') },
    ]);
  });

  it('does not show on reopening what the OS delivered earlier', async () => {
    const { services } = await startPaddling({ weather: { 11: AVOID_WIND } });
    setClock('10:05');

    expect(listWarningTitles(await reopenStore(services))).toEqual([]);
  });

  it('shows on reopening that the session has ended', async () => {
    const { services } = await startPaddling();
    setClock('15:00');

    expect(listWarningTitles(await reopenStore(services))).toEqual(['Paddling mode ended']);
  });

  it('keeps an Avoid warning on screen when a Caution one follows', async () => {
    const app = await startPaddling({ isForeground: true });
    await checkWithWeather(app, { 9: AVOID_WIND });

    await checkWithWeather(app, { 9: AVOID_WIND, 10: CAUTION_STORM });

    expect(listWarningTitles(app.store)).toEqual(['Avoid now', 'Caution from 10 AM']);
  });

  it('replaces a warning with a later one that is at least as urgent', async () => {
    const app = await startPaddling({ isForeground: true });
    await checkWithWeather(app, { 10: CAUTION_WIND });
    await checkWithWeather(app, { 10: AVOID_WIND });

    await checkWithAlerts(app, buildTornadoWarning());

    expect(listWarningTitles(app.store)).toEqual(['Tornado Warning']);
  });

  it.each(['extendSession', 'stopSession'] as const)(
    '%s removes "30 min left" and keeps a weather warning',
    async (action) => {
      const app = await startPaddling({ isForeground: true, timeoutHours: 1 });
      await checkWithWeather(app, { 10: CAUTION_WIND });
      await runTicks(app.store, 30 * MINUTE_MS);
      expect(listWarningTitles(app.store)).toEqual(['Caution from 10 AM', '30 min left']);

      await app.store.actions[action]();

      expect(listWarningTitles(app.store)).toEqual(['Caution from 10 AM']);
    },
  );

  it('clears the warnings of the last session at Start', async () => {
    const { services } = await startPaddling();
    setClock('15:00');
    const store = await reopenStore(services);

    await settle(store.actions.startSession({ timeoutHours: 1, autoOffSunset: true }));

    expect(listWarningTitles(store)).toEqual([]);
  });
});

describe('with notification permission denied', () => {
  it('schedules nothing', async () => {
    const { services } = await startWithPermissionDenied();

    expect(listSchedule(services)).toEqual([]);
  });

  it('warns in the app, once', async () => {
    const app = await startWithPermissionDenied();

    await checkWithAlerts(app, buildTornadoWarning());
    await runCheck(app.store);

    expect(listWarningTitles(app.store)).toEqual(['Tornado Warning']);
    expect(app.services.device.warningHapticCount).toBe(1);
  });

  it('warns in the app when an hour becomes next', async () => {
    const { store } = await startWithPermissionDenied({ weather: { 11: AVOID_WIND } });

    await runTicks(store, 19 * MINUTE_MS);

    expect(listWarningTitles(store)).toEqual(['Avoid from 11 AM']);
  });

  it('holds what a background check finds until the app is open', async () => {
    const app = await startWithPermissionDenied();
    await app.store.actions.handleBackground();
    await checkWithAlerts(app, buildTornadoWarning());

    expect(listWarningTitles(await reopenStore(app.services))).toEqual(['Tornado Warning']);
  });
});

describe('when permission changes in system settings', () => {
  it('schedules on return without waiting for the network', async () => {
    const { services, store } = await startWithPermissionDenied();
    services.notifications.isPermitted = true;
    services.nws.failWith('timeout');

    void store.actions.handleForeground();
    await jest.advanceTimersByTimeAsync(0);

    expect(listSchedule(services)).toContain('12:41 PM Paddling mode ended');
  });

  it('shows in the app a scheduled worsening that came due after it was revoked', async () => {
    const { services } = await startPaddling({ weather: { 11: AVOID_WIND } });
    services.notifications.isPermitted = false;
    setClock('10:05');

    expect(listWarningTitles(await reopenStore(services))).toEqual(['Avoid from 11 AM']);
  });

  it('reads it on return outside a session', async () => {
    const { services, store } = await startWithPermissionDenied();
    await store.actions.stopSession();
    services.notifications.isPermitted = true;

    await settle(store.actions.handleForeground());

    expect(store.getState().hasNotificationPermission).toBe(true);
  });

  it('does not report it as denied before the paddler was asked', async () => {
    const services = await createWorld({
      configure: ({ notifications }) => (notifications.isPermitted = false),
    });

    expect((await reopenStore(services)).getState().hasNotificationPermission).toBeNull();
  });

  it('keeps the schedule when it cannot be read', async () => {
    const { services, store } = await startPaddling();
    jest.spyOn(services.notifications, 'hasPermission').mockRejectedValue(new Error('Simulated failure'));

    await runCheck(store);

    expect(listSchedule(services)).toContain('12:41 PM Paddling mode ended');
  });
});
