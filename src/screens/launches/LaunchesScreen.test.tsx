import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import type { FakeServices } from '@test/fakes/fakeServices';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { seedLaunch } from '@test/fakes/scenarios/scenario';
import {
  advanceTime,
  getLabel,
  pressControl,
  pullToRefresh,
  renderApp,
  RETRY_WAIT_MS,
} from '@test/support/renderApp';
import {
  getButton,
  getLaunchCard,
  getLaunchLabel,
  getRatingLabel,
  openLaunches,
} from '@test/support/settingsSteps';
import { type EnvironmentOptions, skipTime } from '@test/support/testEnvironment';

const ANNAPOLIS = 'Annapolis, MD';
const THREE_LAUNCHES = { scenario: 'launches' };

async function renderLaunches(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openLaunches();
  await advanceTime(RETRY_WAIT_MS);
  return app;
}

async function removeLaunchFromMenu(launchName: string) {
  await pressControl(`Edit or remove ${launchName}`);
  await pressControl('Remove launch');
}

function listLaunchNames() {
  return screen
    .getAllByRole('button', { name: /^Edit or remove / })
    .map((button) => getLabel(button).replace('Edit or remove ', ''));
}

function countGridRequests({ nws }: FakeServices) {
  return nws.requests.filter(({ endpoint }) => endpoint === 'grid').length;
}

describe('a card', () => {
  it('says the rating, when it changes, and the kind of water', async () => {
    await renderLaunches(THREE_LAUNCHES);

    expect(getLaunchLabel(ANNAPOLIS)).toBe(
      'Annapolis, MD: Ideal. Caution from 1 PM, Avoid from 3 PM, Caution from 6 PM, Ideal from 7 PM. 21401 · Open water',
    );
  });

  it('labels its hours in its own time zone', async () => {
    await renderLaunches({
      seed: (store) => seedLaunch(store, PLACES.seattle).then(() => seedLaunch(store)),
    });

    expect(getLaunchCard('Seattle, WA')).toHaveTextContent(/5\sPM PDT/);
    expect(getLaunchCard(ANNAPOLIS)).toHaveTextContent(/8\sPM EDT/);
  });

  it.each([
    ['launches-slow', /^Annapolis, MD: Loading forecast/],
    ['no-cache', /^Annapolis, MD: No forecast\. Connect to load forecast/],
    ['launches-offline', /Offline – data from 8:41 AM\. Couldn't check alerts/],
    ['launches-stale', /^Annapolis, MD: Ideal, stale\..* Stale · 12 hours old/],
    ['alerts-failed', /Couldn't check alerts/],
    ['alerts-incomplete', /Alert list may be incomplete/],
    ['five-alerts', /Tornado Warning until 3 PM, and 4 more/],
    ['limited', /Limited forecast/],
    ['water-unchecked', /The water was not checked/],
  ])('states what is known in the %s scenario', async (scenario, expected) => {
    await renderLaunches({ scenario });

    expect(getLaunchLabel(ANNAPOLIS)).toMatch(expected);
  });

  it('says that the water is being checked until the marine cell arrives', async () => {
    await renderLaunches({
      scenario: 'water-unchecked',
      afterSeed: ({ nws }) => nws.failWith('timeout', ['marineGrid']),
    });

    expect(getLaunchLabel(ANNAPOLIS)).toMatch(/Checking the water/);
  });

  it('says that cold water is not rated in a cold week with no water temperature', async () => {
    await renderLaunches({ configure: ({ nws }) => (nws.getWeather = () => ({ tempF: 58 })) });

    expect(getLaunchLabel(ANNAPOLIS)).toMatch(/The water may be cold, and is not rated/);
  });
});

describe('refreshing', () => {
  it('leaves fresh forecasts alone on open', async () => {
    const { services } = await renderLaunches(THREE_LAUNCHES);

    expect(countGridRequests(services)).toBe(0);
  });

  it('loads every launch on a pull', async () => {
    const { services } = await renderLaunches(THREE_LAUNCHES);

    await pullToRefresh();

    expect(countGridRequests(services)).toBe(3);
  });

  it('loads every launch that ages while the screen stays open', async () => {
    const { services } = await renderLaunches(THREE_LAUNCHES);

    skipTime(30 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    await advanceTime();

    expect(countGridRequests(services)).toBe(3);
  });
});

it('switches to a cached launch at once while offline', async () => {
  await renderLaunches({ scenario: 'launches-offline' });

  await pressControl(/^Triadelphia Reservoir: /);

  expect(getButton(/^Triadelphia Reservoir\..*Change launch$/)).toBeOnTheScreen();
  expect(getRatingLabel()).toMatch(/^Right now: Avoid\. Cold water/);
});

it('explains why an eleventh launch cannot be added', async () => {
  await renderLaunches({ scenario: 'ten-launches' });

  await pressControl('Add a launch');

  expect(screen.getByText('You can save up to 10 launches. Remove one to add another.')).toBeOnTheScreen();
});

describe('removing', () => {
  it('takes the launch off the list', async () => {
    await renderLaunches(THREE_LAUNCHES);

    await removeLaunchFromMenu('Jug Bay');

    expect(listLaunchNames()).toEqual([ANNAPOLIS, 'Triadelphia Reservoir']);
  });

  it('puts the launch back, still selected, on Undo', async () => {
    await renderLaunches(THREE_LAUNCHES);
    await removeLaunchFromMenu(ANNAPOLIS);

    await pressControl('Undo');

    expect(listLaunchNames()).toEqual([ANNAPOLIS, 'Jug Bay', 'Triadelphia Reservoir']);
    expect(getLaunchCard(ANNAPOLIS)).toBeSelected();
  });

  it('offers no undo once the screen has closed', async () => {
    await renderLaunches(THREE_LAUNCHES);
    await removeLaunchFromMenu('Jug Bay');

    await pressControl('Back');
    await openLaunches();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('is refused for the only launch, with the reason', async () => {
    await renderLaunches();

    await pressControl(`Edit or remove ${ANNAPOLIS}`);

    expect(getButton('Remove launch')).toBeDisabled();
    expect(screen.getByText(/^This is your only launch/)).toBeOnTheScreen();
  });

  it('is refused for the launch of a paddle, with the reason', async () => {
    await renderApp(THREE_LAUNCHES);
    await pressControl('Start paddling');
    await pressControl(/^Start(?! paddling)/);
    await openLaunches();

    await pressControl(`Edit or remove ${ANNAPOLIS}`);

    expect(getButton('Remove launch')).toBeDisabled();
    expect(screen.getByText(/^Paddling mode is watching this launch/)).toBeOnTheScreen();
  });
});
