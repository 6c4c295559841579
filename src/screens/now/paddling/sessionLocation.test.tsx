import { screen } from '@testing-library/react-native';

import { PLACES } from '@test/fakes/FakeZipResolver';
import { seedGpsLocation } from '@test/fakes/scenarios/locationScenarios';
import { seedLaunch } from '@test/fakes/scenarios/scenario';
import { advanceTime, pressControl, renderApp, RETRY_WAIT_MS } from '@test/support/renderApp';

/** A session at Annapolis, which is windy from this run on, while Now shows Boulder. */
function renderOtherLaunch() {
  return renderApp({
    async seed(store) {
      await seedLaunch(store);
      await store.actions.startSession({ timeoutHours: 3, autoOffSunset: true });
      await seedLaunch(store, PLACES.boulder);
    },
    afterSeed: ({ nws }) => (nws.getWeather = ({ lon }) => (lon > -80 ? { windMph: 25 } : {})),
  });
}

it('holds Start until the pending fix arrives', async () => {
  await renderApp({ seed: seedGpsLocation, afterSeed: ({ location }) => (location.position = null) });

  await pressControl('Start paddling');

  expect(screen.getByRole('button', { name: 'Confirming your position' })).toBeDisabled();
});

it('asks before watching a location that the phone has left', async () => {
  await renderApp({ scenario: 'moved' });
  await advanceTime(RETRY_WAIT_MS);
  await pressControl('Start paddling');

  await pressControl('Start');

  expect(screen.getByText(/so Skeg would watch Annapolis, MD/)).toBeOnTheScreen();
});

it('names the launch of a warning that is not about the one on screen', async () => {
  await renderOtherLaunch();

  expect(screen.getByRole('button', { name: /^Annapolis, MD\. Avoid now/ })).toBeOnTheScreen();
});

it("returns to the session's launch from its rating", async () => {
  await renderOtherLaunch();

  await pressControl(/^Where you are paddling: Avoid/);

  expect(screen.getByText(/^21401 · Last updated/)).toBeOnTheScreen();
});
