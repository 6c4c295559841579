import { DAY_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { parseClockTime, setClock } from '@test/support/paddling';
import { buildSmallCraftAdvisory, buildTornadoWarning } from '@test/support/sampleAlerts';
import { configureBay, forceRefresh } from '@test/support/storeTools';
import {
  advanceUntilSettled,
  createTestStore,
  getActiveLocation,
  skipTime,
} from '@test/support/testEnvironment';

import { selectAlerts } from './alerts';
import { selectRatedForecast } from './forecast';
import type { AppStore } from '../createAppStore';

function listEvents(store: AppStore) {
  return selectAlerts(store.getState(), getActiveLocation(store)).map(({ event }) => event);
}

function listRatings(store: AppStore) {
  const { upcomingSlots } = selectRatedForecast(store.getState(), getActiveLocation(store));
  return upcomingSlots.slice(0, 4).map((slot) => slot.rated?.rating);
}

describe('selectAlerts', () => {
  it('gives a land ZIP on the bay its Small Craft Advisory', async () => {
    const { services, store } = await createTestStore({ configure: configureBay });
    services.nws.marineAlerts = [buildSmallCraftAdvisory()];

    await forceRefresh(store);

    expect(listEvents(store)).toEqual(['Small Craft Advisory']);
    expect(listRatings(store)[0]).toBe('Avoid');
  });

  it('gives a GPS fix on the water a land warning', async () => {
    const { services, store } = await createTestStore({ configure: configureBay, seed: null });
    services.location.position = { lat: 38.99, lon: -76.49 };
    services.nws.landAlerts = [buildTornadoWarning()];
    services.nws.marineAlerts = [buildSmallCraftAdvisory()];

    await advanceUntilSettled(store.actions.activateCurrentPosition());

    expect(listEvents(store)).toEqual(['Tornado Warning', 'Small Craft Advisory']);
  });

  it('rates only the hours that an alert overlaps', async () => {
    const { services, store } = await createTestStore();
    services.nws.landAlerts = [
      buildTornadoWarning({ startsAt: parseClockTime('10:50'), endsAt: parseClockTime('12:00') }),
    ];

    await forceRefresh(store);

    expect(listRatings(store)).toEqual(['Ideal', 'Avoid', 'Avoid', 'Ideal']);
  });

  it('gives an alert its open-water effect while the water type is unknown', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.failWith('dropped', ['points']);
    services.nws.landAlerts = [buildTornadoWarning({ event: 'Rip Current Statement', severity: 'Moderate' })];
    await store.actions.addLaunch(PLACES.annapolis);

    await forceRefresh(store);

    expect(selectAlerts(store.getState(), getActiveLocation(store))).toMatchObject([
      { ratingEffect: 'Caution' },
    ]);
  });

  it('lists a cached alert offline until it ends', async () => {
    const { services, store } = await createTestStore();
    services.nws.landAlerts = [buildTornadoWarning({ endsAt: parseClockTime('11:00') })];
    await forceRefresh(store);
    services.nws.failWith('dropped');

    setClock('10:59');
    await forceRefresh(store);
    expect(listEvents(store)).toEqual(['Tornado Warning']);

    setClock('11:00');
    await forceRefresh(store);
    expect(listEvents(store)).toEqual([]);
  });

  it('lists an open-ended alert until a successful refresh omits it', async () => {
    const { services, store } = await createTestStore();
    services.nws.landAlerts = [buildTornadoWarning({ endsAt: null })];
    await forceRefresh(store);
    services.nws.landAlerts = [];
    services.nws.failWith('dropped', ['landAlerts']);
    skipTime(2 * DAY_MS);

    await forceRefresh(store);
    expect(listRatings(store)[0]).toBe('Avoid');

    services.nws.clearFailures();
    await forceRefresh(store);
    expect(listEvents(store)).toEqual([]);
  });
});
