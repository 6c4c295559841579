import { MINUTE_MS } from '@/domain/time';

import {
  AVOID_WIND,
  CAUTION_STORM,
  CAUTION_WIND,
  checkWithAlerts,
  checkWithWeather,
  listWarningTitles,
  reopenStore,
  runTicks,
  setClock,
  startPaddling,
  watchOutsideSession,
} from '../support/paddling';
import { buildTornadoWarning } from '../support/sampleAlerts';
import { advanceUntilSettled } from '../support/testEnvironment';

describe('in-app warnings', () => {
  it('shows a posted notification in the foreground, with a haptic', async () => {
    const app = await startPaddling({ isForeground: true });

    await checkWithWeather(app, { 10: AVOID_WIND });

    expect(listWarningTitles(app.store)).toEqual(['Avoid from 10 AM']);
    expect(app.services.device.warningHapticCount).toBe(1);
  });

  it('shows an alert outside a session', async () => {
    const app = await watchOutsideSession();
    await advanceUntilSettled(app.store.actions.handleForeground());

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

    await advanceUntilSettled(store.actions.startSession({ timeoutHours: 1, autoOffSunset: true }));

    expect(listWarningTitles(store)).toEqual([]);
  });
});
