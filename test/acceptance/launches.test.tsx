import { screen } from '@testing-library/react-native';

import { PLACES } from '../fakes/FakeZipResolver';
import { parseCellUrl } from '../fakes/nws/FakeNws';
import { buildStation } from '../fakes/nws/stationBodies';
import {
  advanceTime,
  listStripLabels,
  pressControl,
  renderApp,
  RETRY_WAIT_MS,
  typeText,
} from '../support/renderApp';
import { getLaunchLabel, getRatingLabel, openLaunchEditor, openLaunches } from '../support/settingsSteps';

const RESPONSE_DELAY_MS = 6000;

async function editLaunch(name: string | RegExp, role: string) {
  await openLaunchEditor();
  await pressControl(name, role);
  await pressControl('Save');
}

it('paddler scenario 2: calm 72 °F air over water entered as 45 °F is Avoid, naming cold water', async () => {
  await renderApp();
  await openLaunchEditor();

  await typeText('Water temperature', '45');
  await pressControl('Save');

  expect(getRatingLabel()).toMatch(/^Right now: Avoid\. Cold water at 45°F\./);
});

it('paddler scenario 2: the same water is Ideal once dressed for immersion', async () => {
  await renderApp({ scenario: 'cold-water' });
  expect(getRatingLabel()).toMatch(/^Right now: Avoid/);

  await editLaunch(/^Dressed for immersion/, 'switch');

  expect(getRatingLabel()).toMatch(/^Right now: Ideal/);
});

it('paddler scenario 3: with 17 mph on the bay, an open launch is Avoid and says that the wind is on the water', async () => {
  await renderApp({ scenario: 'open-water' });

  expect(getRatingLabel()).toMatch(/^Right now: Avoid\. Wind on the water 17 mph/);
});

it('paddler scenario 3: set to sheltered, the same launch is Ideal', async () => {
  await renderApp({ scenario: 'open-water' });

  await editLaunch('Sheltered', 'radio');

  expect(getRatingLabel()).toMatch(/^Right now: Ideal/);
});

it('paddler scenario 4: an 8 mph west wind is Caution when the launch faces east', async () => {
  await renderApp({ scenario: 'offshore-wind', seed: undefined });
  expect(getRatingLabel()).toMatch(/^Right now: Ideal/);

  await editLaunch('East', 'radio');

  expect(getRatingLabel()).toMatch(/^Right now: Caution\. Offshore wind of 8 mph\./);
});

it('paddler scenario 4: the same wind is Ideal when it is onshore', async () => {
  await renderApp({ scenario: 'offshore-wind' });
  expect(getRatingLabel()).toMatch(/^Right now: Caution/);

  await editLaunch('West', 'radio');

  expect(getRatingLabel()).toMatch(/^Right now: Ideal/);
});

it('paddler scenario 5: 18 mph measured 20 minutes ago makes this hour Avoid and names the station', async () => {
  await renderApp({ scenario: 'measured-wind' });

  expect(getRatingLabel()).toMatch(/^Right now: Avoid\. Wind of 18 mph measured at County Airport\./);
  expect(screen.getByText('3 mi away, 20 min ago.')).toBeOnTheScreen();
  expect(listStripLabels()[1]).toMatch(/^10 AM: Ideal/);
});

it('paddler scenario 5: a calm reading never improves a windy forecast', async () => {
  const { store } = await renderApp({
    configure({ nws }) {
      nws.getWeather = () => ({ windMph: 18, gustMph: 20 });
      nws.stations = [buildStation({ windMph: 2, gustMph: 3, ageMin: 5 })];
    },
  });

  expect(Object.values(store.getState().caches)[0]?.observations?.wind?.windMph).toBe(2);
  expect(getRatingLabel()).toMatch(/^Right now: Avoid\. Wind 18 mph/);
});

it('paddler scenario 6: with one of three launches failing, the other two load', async () => {
  await renderApp({ scenario: 'launch-failure' });

  await openLaunches();
  await advanceTime(RETRY_WAIT_MS);

  expect(getLaunchLabel('Annapolis, MD')).toMatch(/^Annapolis, MD: Ideal/);
  expect(getLaunchLabel('Jug Bay')).toMatch(/^Jug Bay: No forecast\. Couldn't load the forecast/);
  expect(getLaunchLabel('Triadelphia Reservoir')).toMatch(/^Triadelphia Reservoir: Avoid/);
});

it('paddler scenario 6: a late response appears only under the launch that asked for it', async () => {
  const isJugBay = ({ lat }: { lat: number }) => Math.abs(lat - PLACES.lothian.lat) < 0.01;
  await renderApp({
    scenario: 'launch-failure',
    afterSeed({ nws }) {
      nws.getWeather = (query) => (isJugBay(query) ? { windMph: 30, gustMph: 40 } : {});
      nws.intercept = ({ endpoint, url }, response) =>
        endpoint === 'grid' && isJugBay(parseCellUrl(url))
          ? { ...response, delayMs: RESPONSE_DELAY_MS }
          : response;
    },
  });
  await openLaunches();
  await pressControl(/^Jug Bay: Loading forecast/);
  await openLaunches();
  await pressControl(/^Annapolis, MD: /);

  await advanceTime(RESPONSE_DELAY_MS);

  expect(getRatingLabel()).toMatch(/^Right now: Ideal/);
  await openLaunches();
  expect(getLaunchLabel('Jug Bay')).toMatch(/^Jug Bay: Avoid/);
});

it('paddler scenario 7: when the marine cell fails, the land rating shows with a notice', async () => {
  await renderApp({ scenario: 'water-unchecked' });
  await advanceTime(RETRY_WAIT_MS);

  expect(getRatingLabel()).toMatch(/^Right now: Ideal/);
  expect(screen.getByText('The water was not checked')).toBeOnTheScreen();
});
