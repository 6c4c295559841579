import { MINUTE_MS } from '@/domain/time';

import type { FakeServices } from '../fakes/fakeServices';
import {
  AVOID_VISIBILITY,
  AVOID_WIND,
  CAUTION_WIND,
  checkWithAlerts,
  checkWithWeather,
  listDeliveredTexts,
  listSchedule,
  listWeatherTitles,
  parseClockTime,
  reopenStore,
  runCheck,
  setClock,
  startPaddling,
} from '../support/paddling';
import { buildWindAdvisory } from '../support/sampleAlerts';

const GAP_TITLE = 'Conditions not checked';
const ENDED_TITLE = 'Paddling mode ended';

it('warns of the worsening, the gap in checks and the end with no JavaScript running after Start', async () => {
  const { services } = await startPaddling({ weather: { 12: AVOID_WIND } });

  setClock('13:00');

  expect(listDeliveredTexts(services)).toEqual([
    "Conditions not checked: Skeg hasn't been able to check since 9:41 AM. Keep it open, and watch the sky.",
    'Avoid from 12 PM: Wind of 18 mph. Head for shore.',
    '30 min left: Paddling mode switches off at 12:41 PM. Tap to extend it.',
    'Paddling mode ended: Your time is up. Skeg is no longer watching conditions.',
  ]);
});

it('schedules at Start without waiting for the network', async () => {
  const { services } = await startPaddling({
    weather: { 12: AVOID_WIND },
    afterSeed: ({ nws }) => nws.failWith('timeout'),
  });

  expect(listSchedule(services)).toEqual([
    `10:11 AM ${GAP_TITLE}`,
    '11:00 AM Avoid from 12 PM',
    '12:11 PM 30 min left',
    `12:41 PM ${ENDED_TITLE}`,
  ]);
});

it('stores the ids of delivered notices, and not those of worsenings', async () => {
  const { store } = await startPaddling({ weather: { 11: AVOID_WIND } });
  setClock('10:20');

  await runCheck(store);

  expect(store.getState().session?.sentNoticeIds).toEqual(['check-gap']);
});

describe('forecast worsenings', () => {
  function listScheduledWorsenings(services: FakeServices) {
    return listSchedule(services).filter((text) => text.includes(' from '));
  }

  it('schedules each one, and not the hours that continue it', async () => {
    const weather = { 11: CAUTION_WIND, 12: CAUTION_WIND, 13: AVOID_WIND, 15: AVOID_WIND };

    const { services } = await startPaddling({ timeoutHours: 8, weather });

    expect(listScheduledWorsenings(services)).toEqual([
      '10:00 AM Caution from 11 AM',
      '12:00 PM Avoid from 1 PM',
      '2:00 PM Avoid from 3 PM',
    ]);
  });

  it('schedules none after the end', async () => {
    const { services } = await startPaddling({ weather: { 13: CAUTION_WIND, 14: AVOID_WIND } });

    expect(listScheduledWorsenings(services)).toEqual(['12:00 PM Caution from 1 PM']);
  });

  it('replaces them at every check', async () => {
    const app = await startPaddling({ weather: { 11: AVOID_WIND } });

    await checkWithWeather(app, { 12: CAUTION_WIND });

    expect(listScheduledWorsenings(app.services)).toEqual(['11:00 AM Caution from 12 PM']);
  });

  it('schedules none for the hours of a notified alert', async () => {
    const app = await startPaddling();

    await checkWithAlerts(app, buildWindAdvisory({ startsAt: parseClockTime('11:00'), endsAt: null }));

    expect(listScheduledWorsenings(app.services)).toEqual([]);
  });

  it('schedules those before and after a notified alert', async () => {
    const app = await startPaddling({
      timeoutHours: 8,
      weather: { 11: AVOID_VISIBILITY, 15: AVOID_VISIBILITY },
    });

    await checkWithAlerts(
      app,
      buildWindAdvisory({ startsAt: parseClockTime('12:00'), endsAt: parseClockTime('13:00') }),
    );

    expect(listScheduledWorsenings(app.services)).toEqual([
      '10:00 AM Avoid from 11 AM',
      '2:00 PM Avoid from 3 PM',
    ]);
  });

  it.each(['10:05', '11:05', '12:05'])(
    'does not send a delivered one again at a check at %s',
    async (clockTime) => {
      const { services } = await startPaddling({
        weather: { 11: AVOID_WIND, 12: AVOID_WIND, 13: AVOID_WIND },
      });
      setClock(clockTime);

      await reopenStore(services);

      expect(listWeatherTitles(services)).toEqual(['Avoid from 11 AM']);
    },
  );

  it('posts a due one that the OS is late with, and cancels the late copy', async () => {
    const { services, store } = await startPaddling({ weather: { 11: AVOID_WIND } });
    services.notifications.deliveryDelayMs = 15 * MINUTE_MS;
    setClock('10:05');

    await runCheck(store);
    expect(listWeatherTitles(services)).toEqual(['Avoid from 11 AM']);

    setClock('10:30');
    expect(listWeatherTitles(services)).toHaveLength(1);
  });

  it('posts a due one that the OS refused to schedule', async () => {
    const { services, store } = await startPaddling({
      weather: { 11: AVOID_WIND },
      configure: ({ notifications }) =>
        jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('Simulated failure')),
    });
    setClock('10:05');

    await runCheck(store);

    expect(listWeatherTitles(services)).toEqual(['Avoid from 11 AM']);
  });

  it('counts none as delivered when the OS cannot list the pending ones', async () => {
    const { services, store } = await startPaddling({ weather: { 11: AVOID_WIND } });
    jest
      .spyOn(services.notifications, 'listPendingIds')
      .mockRejectedValueOnce(new Error('Simulated failure'));

    await runCheck(store);

    expect(listScheduledWorsenings(services)).toEqual(['10:00 AM Avoid from 11 AM']);
  });

  it('counts none as delivered when the app is killed between cancelling and scheduling', async () => {
    const { services, store } = await startPaddling({ weather: { 11: AVOID_WIND } });
    const schedule = jest
      .spyOn(services.notifications, 'schedule')
      .mockReturnValue(new Promise(() => undefined));
    void store.actions.checkConditions();
    await jest.advanceTimersByTimeAsync(0);
    schedule.mockRestore();

    await reopenStore(services);

    expect(listScheduledWorsenings(services)).toEqual(['10:00 AM Avoid from 11 AM']);
  });
});
