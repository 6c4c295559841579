import { screen } from '@testing-library/react-native';

import { seedLaunch } from '@test/fakes/scenarios/scenario';
import { pressControl, renderApp } from '@test/support/renderApp';

async function openHour(weather, { hourName = /^10\sAM: /, ...options } = {}) {
  await renderApp({
    configure: ({ nws }) => (nws.getWeather = ({ hourOffset }) => (hourOffset === 1 ? weather : {})),
    ...options,
  });
  await pressControl(hourName);
}

it('shows each factor with its rating and limits, and every other field', async () => {
  await openHour({
    tempF: 45,
    windMph: 13,
    gustMph: 24,
    stormPct: 15,
    precipPct: 30,
    windDirDeg: 315,
    shortForecast: 'Light Rain',
  });

  for (const label of [
    /^Avoid\. Gusts and wind chill\. 45°\. Light rain$/,
    /^Wind 13\smph: Caution\. Your limits: Caution 10, Avoid 15\smph/,
    /^Gusts 24\smph: Avoid\. Your limits: Caution 15, Avoid 22\smph/,
    /^Storm chance 15%: Ideal\. Your limits: Caution 20, Avoid 40%/,
    /^Wind chill 39°F: Avoid\. Your limits: Caution below 50, Avoid below 40°F/,
    'Wind from NW',
    'Rain chance: 30%',
    'Pressure: Not forecast',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('shows measured pressure for the current hour', async () => {
  await openHour({}, { hourName: /^Now: / });

  expect(screen.getByLabelText('Pressure: 1015 mb. Trend steady')).toBeOnTheScreen();
});

it('quotes the wording that set the storm chance', async () => {
  await openHour({ weather: [{ coverage: 'chance', weather: 'thunderstorms' }] });

  expect(screen.getByLabelText(/^Storm chance 40%: Avoid.*“Chance of thunderstorms”/)).toBeOnTheScreen();
});

it('shows a missing gust as no data, not as zero', async () => {
  await openHour({ gustMph: null });

  expect(screen.getByLabelText(/^Gust No data: Caution/)).toBeOnTheScreen();
});

it('does not rate an hour with no forecast', async () => {
  await openHour(null);

  expect(screen.getByRole('heading', { name: 'No forecast' })).toBeOnTheScreen();
});

it('shows knots to one decimal beside the limits', async () => {
  const seed = async (store) => {
    await store.actions.updatePreferences({ units: 'knots' });
    await seedLaunch(store);
  };

  await openHour({ windMph: 10 }, { seed });

  expect(
    screen.getByLabelText(/^Wind 8\.7\skt: Caution\. Your limits: Caution 8\.7, Avoid 13\skt/),
  ).toBeOnTheScreen();
});

it.each([
  ['Next hour', '11 AM, Friday'],
  ['Previous hour', '9 AM, Friday'],
])('steps with %s', async (buttonName, expectedTitle) => {
  await openHour({});

  await pressControl(buttonName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('marks stale ratings', async () => {
  await renderApp({ scenario: 'stale' });

  await pressControl(/^10\sAM: /);

  expect(screen.getByText('Stale · 12 hours old')).toBeOnTheScreen();
});
