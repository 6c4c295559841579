import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildStation } from '@test/fakes/nws/stationBodies';
import {
  advanceTime,
  getLabel,
  getRatingCard,
  killApp,
  launchApp,
  listStripLabels,
  pressControl,
  pullToRefresh,
  renderApp,
  RETRY_WAIT_MS,
  setAppStatus,
} from '@test/support/renderApp';
import { skipTime } from '@test/support/testEnvironment';

async function renderFailure(scenario) {
  const app = await renderApp({ scenario });
  await advanceTime(RETRY_WAIT_MS);
  return app;
}

describe('content', () => {
  it.each(['2027-05-28T04:10:00Z', '2027-01-11T23:59:00Z'])(
    'shows all three ratings in the sample weather at %s',
    async (now) => {
      await renderApp({ scenario: 'sample', now });

      expect(new Set(listStripLabels().map((label) => /: (\w+)/.exec(label)[1]))).toEqual(
        new Set(['Ideal', 'Caution', 'Avoid']),
      );
    },
  );

  it.each([
    [1, 'Rising'],
    [0.9, 'Steady'],
    [-1, 'Falling'],
  ])('shows a pressure change of %d mb as %s', async (pressureChangeMb, expected) => {
    await renderApp({ configure: ({ nws }) => (nws.stations = [buildStation({ pressureChangeMb })]) });

    expect(screen.getByLabelText(`Pressure: ${expected}`)).toBeOnTheScreen();
  });

  it('shows no pressure trend without readings', async () => {
    await renderApp({ configure: ({ nws }) => (nws.stations = []) });

    expect(screen.getByLabelText('Pressure: Not available')).toBeOnTheScreen();
  });

  it('mentions a white light after sunset', async () => {
    await renderApp({ now: '2027-05-29T01:41:00Z' });

    expect(screen.getByLabelText(/^It's after sunset\..*white light/)).toBeOnTheScreen();
  });

  it('offers the next Ideal window when this hour is not Ideal', async () => {
    await renderApp({
      configure: ({ nws }) => (nws.getWeather = ({ hourOffset }) => (hourOffset < 3 ? { windMph: 12 } : {})),
    });

    expect(screen.getByText('Today 12 PM – 8 PM')).toBeOnTheScreen();
  });

  it('shows a factor beyond the main four only when it is not Ideal', async () => {
    await renderApp({ configure: ({ nws }) => (nws.getWeather = () => ({ visibilityMi: 10 })) });

    expect(screen.queryByText(/visibility/i)).toBeNull();
  });

  it.each([
    [64, 1],
    [65, 0],
  ])('with a mean air temperature of %d °F, shows %d cold-water prompts', async (tempF, expectedCount) => {
    await renderApp({ configure: ({ nws }) => (nws.getWeather = () => ({ tempF })) });

    expect(screen.queryAllByText('The water may be cold')).toHaveLength(expectedCount);
  });

  it('asks for a new water temperature after 14 days, and still counts the old one', async () => {
    await renderApp({ scenario: 'old-water-temperature' });

    expect(screen.getByText('Update the water temperature')).toBeOnTheScreen();
    expect(getLabel(getRatingCard())).toMatch(/Caution\. Cold water at 66°F/);
  });

  it('labels the distance to a forecast across the border', async () => {
    await renderApp({ scenario: 'near-border' });

    await pressControl('Continue');

    expect(
      screen.getByLabelText(/^Alerts unavailable outside the US\. .*Point Roberts, WA, 13\.1\smi from you/),
    ).toBeOnTheScreen();
  });

  it('shows the distance to the old location after a move with no signal', async () => {
    await renderFailure('moved');

    expect(screen.getByLabelText(/^You've moved\. .*Annapolis, MD, 14\.3\smi from you/)).toBeOnTheScreen();
  });
});

describe('freshness', () => {
  it('loads new weather on a pull', async () => {
    const { services } = await renderApp();
    services.nws.getWeather = () => ({ windMph: 20 });

    await pullToRefresh();

    expect(getLabel(getRatingCard())).toMatch(/^Right now: Avoid/);
  });

  it('rolls over to the next hour without a touch', async () => {
    await renderApp({
      now: '2027-05-28T13:59:30Z',
      configure: ({ nws }) => (nws.getWeather = ({ hourOffset }) => (hourOffset > 0 ? { windMph: 12 } : {})),
    });

    await advanceTime(MINUTE_MS);

    expect(getLabel(getRatingCard())).toMatch(/^Right now: Caution/);
  });

  it.each([
    [29, '9:41 AM'],
    [31, '10:12 AM'],
  ])('after %d minutes in the background, was last updated at %s', async (minuteCount, expected) => {
    await renderApp();
    await setAppStatus('background');
    skipTime(minuteCount * MINUTE_MS);

    await setAppStatus('active');

    expect(screen.getByText(`21401 · Last updated ${expected}`)).toBeOnTheScreen();
  });

  it('shows the cached rating on reopen while the network and GPS hang', async () => {
    const { services } = await renderApp({ scenario: 'first-launch' });
    await pressControl('Continue');
    killApp();
    skipTime(HOUR_MS);
    services.nws.failWith('timeout');
    services.location.position = null;

    await launchApp(services);

    expect(getLabel(getRatingCard())).toMatch(/^Right now: Ideal/);
  });
});

describe('failures', () => {
  it('shows a skeleton while the first forecast loads', async () => {
    await renderApp({ scenario: 'slow' });

    expect(screen.getByRole('progressbar', { name: 'Loading forecast' })).toBeOnTheScreen();
  });

  it.each([
    ['offline', /^Offline – data from 8:41\sAM\. Couldn't check alerts/],
    ['service-down', /^Offline – data from 8:41\sAM\. The weather service is not answering/],
    ['limited', /^Limited forecast/],
    ['incomplete', /^Right now: Caution\. Incomplete data/],
    ['stale', /^Stale · 12 hours old: Ideal\. Conditions may have changed/],
    ['corrupt-limits', /rated with the default limits/],
    ['write-failure', /^Couldn't save to this phone/],
  ])('explains the %s scenario', async (scenario, label) => {
    await renderFailure(scenario);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('says that it is offline with a limited forecast', async () => {
    const { services } = await renderFailure('limited');
    services.nws.failWith('dropped');

    await pullToRefresh();
    await advanceTime(RETRY_WAIT_MS);

    expect(screen.getByText('Offline – data from 9:41 AM')).toBeOnTheScreen();
  });

  it('marks every hour of a stale strip', async () => {
    await renderFailure('stale');

    expect(listStripLabels().filter((label) => label.includes('stale'))).toHaveLength(12);
  });

  it('loads the forecast on Try again once connected', async () => {
    const { services } = await renderFailure('no-cache');
    services.nws.clearFailures();

    await pressControl('Try again');

    expect(listStripLabels()).toHaveLength(12);
  });

  it('opens the saved data on Try again after a failed read', async () => {
    await renderApp({ scenario: 'read-failure' });

    await pressControl('Try again');

    expect(screen.getByText('Annapolis, MD')).toBeOnTheScreen();
  });

  it('recovers from a crash on Try again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ scenario: 'crash' });
    consoleError.mockRestore();

    await pressControl('Try again');

    expect(listStripLabels()).toHaveLength(12);
  });
});
