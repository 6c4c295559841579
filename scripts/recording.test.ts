import { selectAlertCheck, selectAlerts } from '@/store/selectors/alerts';
import { selectCurrentPressure, selectRatedForecast } from '@/store/selectors/forecast';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { createAxiosAdapter } from '@test/fakes/nws/axiosAdapter';
import { createRecordingHandler } from '@test/fakes/nws/recordings';
import { configureShore } from '@test/faults/shoreEnvironment';
import { setUpTemporaryDirectory } from '@test/support/runScript';
import { addLaunchAndWait, selectActive } from '@test/support/storeTools';
import { advanceUntilSettled, createTestStore } from '@test/support/testEnvironment';

import { recordLocation } from './recording';

const getDirectory = setUpTemporaryDirectory();

async function loadLaunch(place, configure) {
  const { services, store } = await createTestStore({ configure, seed: null });
  await addLaunchAndWait(store, place);
  const view = {
    slots: selectActive(store, selectRatedForecast).slots,
    alerts: selectActive(store, selectAlerts),
    pressure: selectActive(store, selectCurrentPressure),
    alertStatus: selectActive(store, selectAlertCheck).status,
  };
  return { nws: services.nws, view };
}

it.each([
  ['inland', PLACES.boulder],
  ['on a shore', PLACES.annapolis],
  ['on the water', { ...PLACES.annapolis, lon: -76.49 }],
])('replays a launch %s to the same ratings, alerts and pressure', async (_, place) => {
  const original = await loadLaunch(place, configureShore);
  const adapter = createAxiosAdapter(original.nws.handleRequest);
  const handleRequest = createRecordingHandler(
    await advanceUntilSettled(recordLocation(place, getDirectory(), { userAgent: null, adapter })),
  );

  const replay = await loadLaunch(place, ({ nws }) => (nws.intercept = ({ url }) => handleRequest(url)));

  expect(original.view.alertStatus).toBe('checked');
  expect(replay.view).toEqual(original.view);
});

it('refuses to serve a stem that the directory does not have', () => {
  expect(() => createRecordingHandler({ directory: getDirectory(), stem: '21401-2027-05-28' })).toThrow(
    'no points response with the stem "21401-2027-05-28"',
  );
});
