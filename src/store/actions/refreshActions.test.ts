import { MINUTE_MS } from '@/domain/time';
import { buildAlertFeature } from '@test/fakes/nws/alertBodies';
import { buildStation } from '@test/fakes/nws/stationBodies';
import {
  advanceUntilSettled,
  createTestStore,
  getActiveLocation,
  skipTime,
} from '@test/support/testEnvironment';

import { selectRatedForecast } from '../selectors/forecast';

async function createSessionStore() {
  const { services, store } = await createTestStore();
  await advanceUntilSettled(store.actions.startSession({ timeoutHours: 3, autoOffSunset: true }));
  await advanceUntilSettled(store.actions.checkConditions());
  return { services, store };
}

function listDeliveredTitles({ notifications }) {
  return notifications.listDelivered().map(({ title }) => title);
}

it('posts a new alert while the grid request still hangs', async () => {
  const { services, store } = await createSessionStore();
  services.nws.landAlerts = [buildAlertFeature({ event: 'Tornado Warning', severity: 'Extreme' })];
  services.nws.failWith('timeout', ['grid']);

  void store.actions.checkConditions();
  await jest.advanceTimersByTimeAsync(4000);

  expect(listDeliveredTitles(services)).toEqual(['Tornado Warning']);
});

it('announces the wind of a slow station in the same check', async () => {
  const { services, store } = await createSessionStore();
  services.nws.stations = [buildStation({ windMph: 28 })];
  services.nws.intercept = ({ endpoint }, response) =>
    endpoint === 'observations' ? { ...response, delayMs: 5000 } : response;

  await advanceUntilSettled(store.actions.checkConditions());

  expect(listDeliveredTitles(services)).toEqual(['Avoid now']);
});

it('replaces a wind reading before it expires', async () => {
  const { store } = await createTestStore({
    configure: ({ nws }) => (nws.stations = [buildStation({ windMph: 22, ageMin: 45 })]),
  });
  skipTime(16 * MINUTE_MS);

  await advanceUntilSettled(store.actions.handleTick());

  expect(selectRatedForecast(store.getState(), getActiveLocation(store)).upcomingSlots[0].rated.rating).toBe(
    'Avoid',
  );
});
