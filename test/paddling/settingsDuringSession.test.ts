import { DEFAULT_LIMITS } from '@/domain/limits';

import { PLACES } from '../fakes/FakeZipResolver';
import { isOnBay, seedLaunch } from '../fakes/scenarios/scenario';
import {
  CAUTION_WIND,
  checkWithAlerts,
  listDeliveredTexts,
  listDeliveredTitles,
  listSchedule,
  setClock,
  startPaddling,
} from '../support/paddling';
import { buildSmallCraftAdvisory, buildTornadoWarning } from '../support/sampleAlerts';
import { advanceUntilSettled, getActiveLocation, TEST_NOW } from '../support/testEnvironment';

it('notifies when a stricter limit worsens the current hour', async () => {
  const { services, store } = await startPaddling();

  await store.actions.setLimits({ ...DEFAULT_LIMITS, windCaution: 5 });

  expect(listDeliveredTitles(services)).toEqual(['Caution now']);
});

it('cancels a scheduled worsening that a looser limit removes', async () => {
  const { services, store } = await startPaddling({ weather: { 11: CAUTION_WIND } });

  await store.actions.setLimits({ ...DEFAULT_LIMITS, windCaution: 13 });

  expect(listSchedule(services)).not.toContainEqual(expect.stringContaining('Caution'));
});

it('rewrites a scheduled worsening in the new units, and posts nothing', async () => {
  const { services, store } = await startPaddling({ weather: { 11: CAUTION_WIND } });

  await store.actions.updatePreferences({ units: 'metric' });

  expect(services.notifications.listPending()[0]!.body).toMatch(/^Wind of 19\skm\/h/);
  expect(listDeliveredTitles(services)).toEqual([]);
});

it('notifies when a change to open water makes a marine alert Avoid', async () => {
  const { services, store } = await startPaddling({
    configure({ nws }) {
      nws.isMarine = isOnBay;
      nws.marineAlerts = [buildSmallCraftAdvisory()];
    },
    seed: (earlierStore) => seedLaunch(earlierStore, PLACES.annapolis, { waterType: 'sheltered' }),
  });

  await advanceUntilSettled(store.actions.updateLaunch(getActiveLocation(store).id, { waterType: 'open' }));

  expect(listDeliveredTexts(services)).toEqual(['Avoid now: Small Craft Advisory. Head for shore.']);
});

it('keeps watching the launch of the session while another is selected', async () => {
  const app = await startPaddling();
  await advanceUntilSettled(app.store.actions.addLaunch(PLACES.seattle));

  await checkWithAlerts(app, buildTornadoWarning());

  expect(listDeliveredTexts(app.services)).toEqual([expect.stringContaining('at Annapolis, MD')]);
});

it('does not count a refresh of another launch as a check', async () => {
  const { store } = await startPaddling();
  await advanceUntilSettled(store.actions.addLaunch(PLACES.seattle));
  setClock('09:50');

  await advanceUntilSettled(store.actions.refreshActiveLocation());

  expect(store.getState().session?.lastCheckAt).toBe(TEST_NOW);
});
