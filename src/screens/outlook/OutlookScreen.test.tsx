import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getLabel,
  openTab,
  pressControl,
  pullToRefresh,
  renderApp,
  RETRY_WAIT_MS,
} from '@test/support/renderApp';
import type { EnvironmentOptions } from '@test/support/testEnvironment';

async function openOutlook(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openTab('Outlook');
  return app;
}

function listDayLabels() {
  return screen.getAllByRole('button', { name: /^\w+day: / }).map(getLabel);
}

function getBestWindowLabel() {
  return getLabel(screen.getByLabelText(/^Best window/));
}

describe('the day rows', () => {
  it('list seven days from today', async () => {
    await openOutlook();

    expect(listDayLabels().map((label) => label.split(':')[0])).toEqual([
      'Today',
      'Saturday',
      'Sunday',
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
    ]);
  });

  it('give the worst rating, Ideal hours, high and low, gust and sun times', async () => {
    await openOutlook({ scenario: 'sample' });

    expect(listDayLabels()[0]).toBe(
      'Today: Avoid. 9 Ideal hours. High 82°, low 66°. Gusts 26 mph. Sunrise 5:44 AM · Sunset 8:23 PM',
    );
  });

  it('follow the unit setting', async () => {
    await openOutlook({ scenario: 'metric-long-name', configure: () => {} });

    expect(listDayLabels()[1]).toContain('High 22°, low 22°. Gusts 13 km/h');
  });

  it('do not read Ideal for a calm day that is only partly forecast', async () => {
    await openOutlook({ scenario: 'short-forecast' });

    expect(listDayLabels()[2]).toMatch(/^Sunday: Partly forecast\. 13 Ideal hours\. 11 hours not forecast\./);
    expect(screen.getByText('Partial')).toBeOnTheScreen();
  });

  it('give only the sun times for a day with no forecast', async () => {
    await openOutlook({ scenario: 'short-forecast' });

    expect(listDayLabels()[3]).toBe('Monday: No forecast. Sunrise 5:42 AM · Sunset 8:25 PM');
  });

  it('count the incomplete hours', async () => {
    await openOutlook({ scenario: 'incomplete' });

    expect(screen.getByText('1 hour not forecast · 2 hours incomplete')).toBeOnTheScreen();
  });

  it('say that the sun stays up in polar day', async () => {
    await openOutlook({ scenario: 'polar' });

    expect(screen.getAllByText('Sun up all day')).toHaveLength(7);
  });

  it('update on a pull', async () => {
    const { services } = await openOutlook();
    services.nws.getWeather = () => ({ windMph: 20 });

    await pullToRefresh();

    expect(listDayLabels()[1]).toMatch(/^Saturday: Avoid\. No Ideal hours\./);
  });
});

describe('the best window', () => {
  it('gives the day, the hours and the gusts', async () => {
    await openOutlook({ scenario: 'sample' });

    expect(getBestWindowLabel()).toBe('Best window: Today 10 AM – 1 PM. Ideal throughout, gusts to 14 mph');
  });

  it('opens its day', async () => {
    await openOutlook({ scenario: 'best-window' });

    await pressControl(/^Best window/);

    expect(screen.getByRole('heading', { name: 'Saturday, May 29' })).toBeOnTheScreen();
  });

  it('follows the trip length chosen in the sheet', async () => {
    await openOutlook({ scenario: 'sample' });

    await pressControl('Trip length: 3 hours');
    await pressControl('Increase time on the water');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Trip length: 4 hours' })).toBeOnTheScreen();
    expect(getBestWindowLabel()).toMatch(/^Best window: Tomorrow 6 AM – 8 PM\./);
  });

  it('names its Caution hours, and is tentative when days away', async () => {
    await openOutlook({ scenario: 'windy-days' });

    expect(getBestWindowLabel()).toBe(
      'Best window: Tuesday 6 AM – 9 AM. 3 Caution hours, gusts to 14 mph. Tentative: over 3 days away',
    );
  });

  it('says why there is none', async () => {
    await openOutlook({ scenario: 'heat' });

    expect(getBestWindowLabel()).toBe('Best window: No 3-hour window. Every daylight hour is rated Avoid.');
  });
});

it('marks the best window and the days as stale', async () => {
  await openOutlook({ scenario: 'stale' });
  await advanceTime(RETRY_WAIT_MS);

  expect(getBestWindowLabel()).toMatch(/^Best window · Stale: /);
  expect(listDayLabels()[1]).toMatch(/^Saturday: Ideal, stale\./);
  expect(screen.getByText(/^Offline – data from/)).toBeOnTheScreen();
});

it('shows a skeleton while the first forecast loads', async () => {
  await openOutlook({ scenario: 'slow' });

  expect(screen.getByRole('progressbar', { name: 'Loading forecast' })).toBeOnTheScreen();
});

it('asks to connect when offline with no cache', async () => {
  await openOutlook({ scenario: 'no-cache' });
  await advanceTime(RETRY_WAIT_MS);

  expect(screen.getByText('Connect to load forecast')).toBeOnTheScreen();
});

it('switches launch from Outlook and stays there', async () => {
  await renderApp({ scenario: 'launches' });
  await openTab('Outlook');
  await pressControl('Switch launch');

  await pressControl(/^Jug Bay/);

  expect(screen.getByText('Jug Bay · 7 days')).toBeOnTheScreen();
});
