import { HOUR_MS } from '@/domain/time';
import { createAppStore } from '@/store/createAppStore';

import type { FakeServices } from '../fakes/fakeServices';
import {
  AVOID_WIND,
  listDeliveredTexts,
  listDeliveredTitles,
  listSchedule,
  parseClockTime,
  reopenStore,
  runCheck,
  setClock,
  startPaddling,
} from '../support/paddling';
import { advanceUntilSettled, createTestStore, TEST_NOW } from '../support/testEnvironment';

const ENDED_TITLE = 'Paddling mode ended';

function countEnded(services: FakeServices) {
  return listDeliveredTitles(services).filter((title) => title === ENDED_TITLE).length;
}

describe('Start', () => {
  it('asks for permission and registers the background task', async () => {
    const { services } = await startPaddling();

    expect(services.notifications.permissionRequestCount).toBe(1);
    expect(services.backgroundTask.isRegistered).toBe(true);
  });

  it('runs the first check', async () => {
    const { store } = await startPaddling();

    expect(store.getState().session?.lastCheckAt).toBe(TEST_NOW);
  });

  it('runs the session while the permission prompt is unanswered', async () => {
    const { services, store } = await createTestStore();
    jest.spyOn(services.notifications, 'requestPermission').mockReturnValue(new Promise(() => undefined));

    void store.actions.startSession({ timeoutHours: 3, autoOffSunset: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().session?.state).toBe('active');
  });

  it('leaves a running session as it is', async () => {
    const { store } = await startPaddling();

    await advanceUntilSettled(store.actions.startSession({ timeoutHours: 1, autoOffSunset: true }));

    expect(store.getState().session?.timeoutMin).toBe(180);
  });

  it('works where background tasks are unavailable', async () => {
    const { store } = await startPaddling({
      afterSeed: ({ backgroundTask }) =>
        jest.spyOn(backgroundTask, 'setRegistered').mockRejectedValue(new Error('Simulated failure')),
    });

    expect(store.getState().session?.state).toBe('active');
  });
});

describe('Stop', () => {
  it('cancels the scheduled notifications and posts "ended"', async () => {
    const { services, store } = await startPaddling({ weather: { 11: AVOID_WIND } });

    await store.actions.stopSession();

    expect(listSchedule(services)).toEqual([]);
    expect(listDeliveredTexts(services)).toEqual([
      `${ENDED_TITLE}: You stopped it. Skeg is no longer watching conditions.`,
    ]);
  });

  it('unregisters the background task', async () => {
    const { services, store } = await startPaddling();

    await store.actions.stopSession();

    expect(services.backgroundTask.isRegistered).toBe(false);
  });

  it('posts one "ended" for a double tap', async () => {
    const { services, store } = await startPaddling();

    await Promise.all([store.actions.stopSession(), store.actions.stopSession()]);

    expect(countEnded(services)).toBe(1);
  });

  it('is not undone by a check that was in flight', async () => {
    const { services, store } = await startPaddling();
    services.nws.intercept = (_, response) => ({ ...response, delayMs: 1000 });
    const check = store.actions.checkConditions();

    await store.actions.stopSession();
    await advanceUntilSettled(check);

    expect(store.getState().session).toMatchObject({ state: 'ended', endReason: 'user' });
    expect(listSchedule(services)).toEqual([]);
  });

  it('ends the session when "ended" cannot be posted', async () => {
    const { services, store } = await startPaddling();
    services.notifications.isPermitted = false;

    await store.actions.stopSession();

    expect(store.getState().session?.state).toBe('ended');
  });
});

describe('Extend', () => {
  it('moves the end by an hour, with a new 30-minutes-left notice', async () => {
    const { services, store } = await startPaddling();
    setClock('12:20');

    await store.actions.extendSession();

    expect(listSchedule(services)).toEqual(['1:11 PM 30 min left', `1:41 PM ${ENDED_TITLE}`]);
  });

  it('moves an end at sunset to an hour after it', async () => {
    const { services, store } = await startPaddling({ now: parseClockTime('19:00') });

    await store.actions.extendSession();

    expect(listSchedule(services)).toContain(`9:23 PM ${ENDED_TITLE}`);
  });

  it('does not revive a session whose time is up', async () => {
    const { services, store } = await startPaddling();
    services.notifications.deliveryDelayMs = HOUR_MS;
    setClock('12:41');

    await store.actions.extendSession();

    expect(store.getState().session).toMatchObject({ state: 'ended', endReason: 'timeout' });
  });
});

describe('after the app is killed', () => {
  it('resumes a running session with a check', async () => {
    const { services } = await startPaddling();
    setClock('10:00');

    const store = await reopenStore(services);

    expect(store.getState().session).toMatchObject({
      state: 'active',
      startedAt: TEST_NOW,
      lastCheckAt: parseClockTime('10:00'),
    });
  });

  it('ends an expired session with no second "ended"', async () => {
    const { services } = await startPaddling();
    setClock('15:00');

    const store = await reopenStore(services);

    expect(store.getState().session).toMatchObject({ state: 'ended', endReason: 'timeout' });
    expect(countEnded(services)).toBe(1);
  });

  it('ends an expired session without waiting for the network', async () => {
    const { services, store } = await startPaddling();
    await store.actions.updatePreferences({ alertsOnlyWhilePaddling: false });
    services.nws.failWith('timeout');
    setClock('15:00');
    const reopenedStore = createAppStore(services);

    void reopenedStore.actions.handleForeground();
    await jest.advanceTimersByTimeAsync(0);

    expect(reopenedStore.getState().session?.state).toBe('ended');
  });

  it('ends an expired session from the background task, with no request', async () => {
    const { services } = await startPaddling();
    setClock('15:00');

    await runCheck(createAppStore(services));

    expect(services.backgroundTask.isRegistered).toBe(false);
    expect(services.nws.requests).toEqual([]);
  });

  it('does not resume a session that was announced as ended before the clock was set back', async () => {
    const { services } = await startPaddling();
    setClock('12:45');
    expect(countEnded(services)).toBe(1);
    setClock('11:45');

    const store = await reopenStore(services);

    expect(store.getState().session?.state).toBe('ended');
  });
});
