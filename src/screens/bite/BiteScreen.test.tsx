import { screen } from '@testing-library/react-native';

import * as astronomy from '@/domain/astronomy';
import { buildStation } from '@test/fakes/nws/stationBodies';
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

async function openBite(options?: EnvironmentOptions) {
  const app = await renderApp(options);
  await openTab('Bite');
  return app;
}

function getScoreLabel() {
  return getLabel(screen.getByLabelText(/'s bite: /));
}

function listWindowLabels() {
  return screen.getAllByRole('button', { name: /^(Major|Minor) · / }).map(getLabel);
}

describe('the score', () => {
  it('names the moon and what earned each point', async () => {
    await openBite({ scenario: 'sample' });

    expect(getScoreLabel()).toBe(
      "Today's bite: Good. Last quarter · 49% lit. +1 Quarter moon. +1 Dawn window. +1 Pressure",
    );
  });

  it("loses today's pressure point when the station reports a fast fall", async () => {
    await openBite({ configure: ({ nws }) => (nws.stations = [buildStation({ pressureChangeMb: -3 })]) });

    expect(getScoreLabel()).toMatch(/^Today's bite: Fair\. .*\+1 Dawn window$/);
  });

  it('is from moon and light only on a later day with no pressure forecast', async () => {
    await openBite();

    await pressControl(/^Saturday, May 29: Fair bite$/, 'radio');

    expect(getScoreLabel()).toMatch(/^Tomorrow's bite: Fair\. .*the score is from moon and light only\.$/);
  });

  it('uses the pressure forecast on a later day', async () => {
    await openBite({ configure: ({ nws }) => (nws.getWeather = () => ({ pressureInHg: 30 })) });

    await pressControl(/^Saturday/, 'radio');

    expect(getScoreLabel()).toMatch(/^Tomorrow's bite: Good\. .*\+1 Pressure$/);
  });
});

describe('the windows', () => {
  it('are listed in order, each with its worst paddling rating', async () => {
    await openBite({ scenario: 'sample' });

    expect(listWindowLabels()).toEqual([
      'Minor · Moonrise. 1:00 – 2:00 AM. Passed. Paddling: No forecast',
      'Major · Moon overhead. 6:10 – 8:10 AM. Passed. Paddling: Ideal',
      'Minor · Moonset. 12:28 – 1:28 PM. Paddling: Caution',
      'Major · Moon underfoot. 6:30 – 8:30 PM. Partly dark. Paddling: Caution',
    ]);
  });

  it('mark the one in progress', async () => {
    await openBite({ now: '2027-05-28T16:45:00Z' });

    expect(listWindowLabels()[2]).toContain('12:28 – 1:28 PM. Now.');
  });

  it('do not read Ideal when only partly forecast', async () => {
    await openBite({
      configure: ({ nws }) => (nws.getWeather = ({ hourOffset }) => (hourOffset === 4 ? null : {})),
    });

    expect(listWindowLabels()[2]).toBe('Minor · Moonset. 12:28 – 1:28 PM. Paddling: Partly forecast');
  });

  it('are rated on both sides of midnight', async () => {
    await openBite({
      now: '2027-06-18T02:00:00Z',
      configure: ({ nws }) =>
        (nws.getWeather = ({ hourOffset }) => (hourOffset === 1 ? { windMph: 20 } : {})),
    });

    await pressControl(/^Friday/, 'radio');

    expect(listWindowLabels()[0]).toBe(
      'Major · Moon overhead. Thu 11:24 PM – 1:24 AM. Dark. Paddling: Avoid',
    );
  });

  it('are marked when stale', async () => {
    await openBite({ scenario: 'stale' });

    expect(listWindowLabels()[2]).toMatch(/Paddling: Caution, stale$/);
  });

  it('open their worst hour', async () => {
    await openBite({ scenario: 'sample' });

    await pressControl(/^Minor · Moonset/);

    expect(screen.getByRole('heading', { name: /^1\sPM, Friday$/ })).toBeOnTheScreen();
  });
});

it("suggests lures for the picked day's weather", async () => {
  await openBite({
    configure: ({ nws }) => (nws.getWeather = ({ hourOffset }) => (hourOffset > 14 ? { tempF: 38 } : {})),
  });

  await pressControl(/^Saturday/, 'radio');

  expect(screen.getByRole('heading', { name: 'What to try · cold, clear' })).toBeOnTheScreen();
  expect(screen.getByText('Slow jig, natural colors')).toBeOnTheScreen();
});

it('computes no moon events again on a refresh or a change of day', async () => {
  const computeMoonEvents = jest.spyOn(astronomy, 'computeMoonEvents');
  await openBite();

  await pullToRefresh();
  await pressControl(/^Sunday/, 'radio');

  expect(computeMoonEvents).toHaveBeenCalledTimes(7);
});

describe('with no forecast', () => {
  it('still has a score, unrated windows and all-weather lures', async () => {
    await openBite({ scenario: 'no-cache' });
    await advanceTime(RETRY_WAIT_MS);

    expect(getScoreLabel()).toMatch(/^Today's bite: Fair\./);
    expect(listWindowLabels().filter((label) => label.endsWith('Paddling: No forecast'))).toHaveLength(4);
    expect(screen.getByRole('heading', { name: 'What to try · any weather' })).toBeOnTheScreen();
  });

  it('says that it is loading', async () => {
    await openBite({ scenario: 'slow' });

    expect(screen.getByText('Loading forecast')).toBeOnTheScreen();
  });

  it('rates the windows once a retry succeeds', async () => {
    const { services } = await openBite({ scenario: 'no-cache' });
    await advanceTime(RETRY_WAIT_MS);
    services.nws.clearFailures();

    await pressControl('Try again');

    expect(listWindowLabels()[2]).toMatch(/Paddling: Caution$/);
  });
});
