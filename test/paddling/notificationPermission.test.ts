import { MINUTE_MS } from '@/domain/time';

import {
  AVOID_WIND,
  checkWithAlerts,
  listSchedule,
  listWarningTitles,
  reopenStore,
  runCheck,
  runTicks,
  setClock,
  startPaddling,
  type WeatherByHour,
} from '../support/paddling';
import { buildTornadoWarning } from '../support/sampleAlerts';
import { advanceUntilSettled, createTestEnvironment } from '../support/testEnvironment';

function startWithPermissionDenied(options: { weather?: WeatherByHour } = {}) {
  return startPaddling({
    ...options,
    isForeground: true,
    configure: ({ notifications }) => (notifications.isPermitted = false),
  });
}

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

    await advanceUntilSettled(store.actions.handleForeground());

    expect(store.getState().hasNotificationPermission).toBe(true);
  });

  it('does not report it as denied before the paddler was asked', async () => {
    const services = await createTestEnvironment({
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
