import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildProblemResponse } from '@test/fakes/nws/protocol';
import { reopenStore, setClock } from '@test/support/paddling';
import { configureBay, forceRefresh } from '@test/support/storeTools';
import { createTestStore, getActiveLocation, skipTime, TEST_NOW } from '@test/support/testEnvironment';

import { selectAlertCheck, selectIsOutsideUs } from './alerts';
import type { AppStore } from '../createAppStore';

function getCheck(store: AppStore) {
  return selectAlertCheck(store.getState(), getActiveLocation(store));
}

describe('selectAlertCheck', () => {
  it('is checked once both feeds have loaded', async () => {
    const { store } = await createTestStore({ configure: configureBay });

    expect(getCheck(store)).toEqual({ status: 'checked', checkedAt: TEST_NOW, isIncomplete: false });
  });

  it('is checking while a request runs', async () => {
    const { services, store } = await createTestStore({ configure: configureBay });
    services.nws.failWith('timeout', ['marineAlerts']);

    void store.actions.refreshActiveLocation();
    await jest.advanceTimersByTimeAsync(0);

    expect(getCheck(store).status).toBe('checking');
  });

  it('is checking while marine water is being detected', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.failWith('timeout', ['points']);

    await store.actions.addLaunch(PLACES.annapolis);
    await jest.advanceTimersByTimeAsync(0);

    expect(getCheck(store)).toMatchObject({ status: 'checking', checkedAt: null });
  });

  it.each([
    ['checked', 6],
    ['checking', 7],
  ])('is %s when an inland feed is %i minutes old', async (expected, ageMin) => {
    const { store } = await createTestStore();

    store.setState({ now: TEST_NOW + ageMin * MINUTE_MS });

    expect(getCheck(store).status).toBe(expected);
  });

  it('is checking when the cached feed answered for another point', async () => {
    const { store } = await createTestStore();

    const check = selectAlertCheck(store.getState(), { ...getActiveLocation(store), lat: 39.5 });

    expect(check.status).toBe('checking');
  });

  it('has no successful time when the marine feed has never loaded', async () => {
    const { store } = await createTestStore({
      configure(services) {
        configureBay(services);
        services.nws.failWith('dropped', ['marineAlerts']);
      },
    });

    expect(getCheck(store).checkedAt).toBeNull();
  });

  it('is checked when only the renewal of an earlier water detection fails', async () => {
    const { services, store } = await createTestStore({ configure: configureBay });
    skipTime(91 * DAY_MS);
    services.nws.failWith('dropped', ['points']);

    await forceRefresh(store);

    expect(getCheck(store).status).toBe('checked');
  });

  it.each(['landAlerts', 'marineAlerts'] as const)(
    'has failed, with the last successful time, when %s fails',
    async (endpoint) => {
      const { services } = await createTestStore({ configure: configureBay });
      services.nws.failWith(buildProblemResponse(503), [endpoint]);
      setClock('10:30');

      expect(getCheck(await reopenStore(services))).toMatchObject({ status: 'failed', checkedAt: TEST_NOW });
    },
  );

  it('has failed when marine water detection fails', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.failWith('dropped', ['points']);
    await store.actions.addLaunch(PLACES.annapolis);

    await forceRefresh(store);

    expect(getCheck(store).status).toBe('failed');
  });

  it('is outside the US when NWS rejects the point', async () => {
    const { services, store } = await createTestStore();
    services.nws.isCovered = () => false;

    await forceRefresh(store);

    expect(getCheck(store).status).toBe('outsideUs');
  });

  it('is incomplete when one feed has an unreadable message', async () => {
    const { services, store } = await createTestStore({ configure: configureBay });
    services.nws.marineAlerts = [{}];

    await forceRefresh(store);

    expect(getCheck(store).isIncomplete).toBe(true);
  });
});

describe('selectIsOutsideUs', () => {
  const fix = { lat: 49.1, lon: -123.1 };

  it('is false for a covered location', async () => {
    const { store } = await createTestStore();

    expect(selectIsOutsideUs(store.getState(), getActiveLocation(store))).toBe(false);
  });

  it("is true when NWS rejected the phone's position", async () => {
    const { store } = await createTestStore();

    store.setState({ position: { status: 'outsideUs', fix } });

    expect(selectIsOutsideUs(store.getState(), getActiveLocation(store))).toBe(true);
  });

  it('is true for the ZIP nearest to a rejected fix', async () => {
    const { store } = await createTestStore();

    expect(selectIsOutsideUs(store.getState(), { ...getActiveLocation(store), outsideUsFix: fix })).toBe(
      true,
    );
  });

  it("is true when NWS rejects the location's own point", async () => {
    const { services, store } = await createTestStore();
    services.nws.isCovered = () => false;

    await forceRefresh(store);

    expect(selectIsOutsideUs(store.getState(), getActiveLocation(store))).toBe(true);
  });
});
