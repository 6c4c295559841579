import { selectAlertCheck, selectAlerts } from '@/store/selectors/alerts';
import { selectCurrentPressure, selectForecastStatus, selectRatedForecast } from '@/store/selectors/forecast';
import { selectCache } from '@/store/selectors/locations';

import { configureShore } from './shoreEnvironment';
import {
  addLaunchAndWait,
  editResponses,
  refreshAfter,
  refreshDue,
  selectActive,
} from '../support/storeTools';
import { createTestStore } from '../support/testEnvironment';

async function refreshWithEdit(endpoint, edit) {
  const { services, store } = await createTestStore({ configure: configureShore });
  const cacheBefore = selectActive(store, selectCache);
  editResponses(services.nws, endpoint, edit);
  await refreshAfter(store);
  return { services, store, cacheBefore };
}

async function addLaunchWithEdit(endpoint, edit) {
  const { services, store } = await createTestStore({ configure: configureShore, seed: null });
  editResponses(services.nws, endpoint, edit);
  await addLaunchAndWait(store);
  return { services, store };
}

function getCurrentHour(store) {
  return selectActive(store, selectRatedForecast).upcomingSlots[0].rated;
}

describe.each([
  ['is absent', ({ properties }) => delete properties.windGust],
  ['is null', ({ properties }) => (properties.windGust = null)],
  [
    'has null values',
    ({ properties }) => properties.windGust.values.forEach((entry) => (entry.value = null)),
  ],
  ['has an unknown unit', ({ properties }) => (properties.windGust.uom = 'wmoUnit:Beaufort')],
])('a gust layer that %s', (_, edit) => {
  it('makes the hour incomplete', async () => {
    const { store } = await refreshWithEdit('grid', edit);

    expect(getCurrentHour(store).missingFields).toEqual(['gust']);
  });

  it('is complete again on the next success', async () => {
    const { services, store } = await refreshWithEdit('grid', edit);
    services.nws.clearFailures();

    await refreshAfter(store);

    expect(getCurrentHour(store).missingFields).toEqual([]);
  });
});

describe.each([
  ['grid', 'forecast'],
  ['marineGrid', 'marineForecast'],
])('a %s response', (endpoint, name) => {
  const editLayers = (edit) => (body) =>
    Object.values(body.properties)
      .filter((layer) => layer.values)
      .forEach(edit);

  it.each([
    ['only unknown units', editLayers((layer) => (layer.uom = 'wmoUnit:furlong'))],
    ['only hours that have passed', editLayers((layer) => layer.values.splice(3))],
    [
      'an interval over 31 days',
      ({ properties }) => (properties.windSpeed.values[0].validTime = '2027-05-28T00:00:00Z/P32D'),
    ],
    ['text for a number', ({ properties }) => (properties.windSpeed.values[0].value = 'calm')],
  ])('with %s keeps the cache', async (_, edit) => {
    const { store, cacheBefore } = await refreshWithEdit(endpoint, edit);

    expect(selectActive(store, selectCache)[name]).toBe(cacheBefore[name]);
  });
});

describe('a marine cell', () => {
  it('with waves in an unknown unit still rates the wind', async () => {
    const { store } = await refreshWithEdit(
      'marineGrid',
      ({ properties }) => (properties.waveHeight.uom = 'fathom'),
    );

    expect(getCurrentHour(store).windMph).toBe(12);
    expect(getCurrentHour(store).factors.map(({ kind }) => kind)).not.toContain('waves');
  });
});

it("hourly periods with null text fall back to the grid's text", async () => {
  const { store } = await refreshWithEdit('hourly', ({ properties }) =>
    properties.periods.forEach((period) => (period.shortForecast = null)),
  );

  expect(getCurrentHour(store).forecast.conditions).toBe('Mostly clear');
});

describe.each(['landAlerts', 'marineAlerts'])('%s', (endpoint) => {
  const addMalformedAlert = ({ features }) => features.unshift({ properties: { event: null } });

  it('with one malformed alert still lists the others', async () => {
    const { store } = await addLaunchWithEdit(endpoint, addMalformedAlert);

    expect(selectActive(store, selectAlerts)).toHaveLength(2);
  });

  it('with one malformed alert says that the list may be incomplete', async () => {
    const { store } = await refreshWithEdit(endpoint, addMalformedAlert);

    expect(selectActive(store, selectAlertCheck).isIncomplete).toBe(true);
  });

  it('is complete again on the next success', async () => {
    const { services, store } = await refreshWithEdit(endpoint, addMalformedAlert);
    services.nws.clearFailures();

    await refreshAfter(store);

    expect(selectActive(store, selectAlertCheck)).toMatchObject({ status: 'checked', isIncomplete: false });
  });

  it('keeps a cached alert whose message has become malformed', async () => {
    const { store } = await refreshWithEdit(endpoint, ({ features }) => delete features[0].properties.event);

    expect(selectActive(store, selectAlerts)).toHaveLength(2);
  });

  it('lists an alert with an unknown severity as Unknown', async () => {
    const { store } = await refreshWithEdit(
      endpoint,
      ({ features }) => (features[0].properties.severity = 'Dire'),
    );

    expect(selectActive(store, selectAlerts).map(({ severity }) => severity)).toContain('Unknown');
  });
});

it.each([
  ['no timestamp', (properties) => delete properties.timestamp],
  ['null values', (properties) => (properties.barometricPressure.value = properties.windSpeed.value = null)],
  [
    'unknown units',
    (properties) => (properties.barometricPressure.unitCode = properties.windSpeed.unitCode = 'x'),
  ],
])('observations with %s keep the cached readings', async (_, edit) => {
  const { store, cacheBefore } = await refreshWithEdit('observations', ({ features }) =>
    features.forEach(({ properties }) => edit(properties)),
  );

  const { pressure, wind } = cacheBefore.observations;
  expect(selectActive(store, selectCache).observations).toMatchObject({ pressure, wind });
});

it('a station with null geometry gives pressure and no measured wind', async () => {
  const { store } = await addLaunchWithEdit('stations', ({ features }) => (features[0].geometry = null));

  expect(selectActive(store, selectCache).observations).toMatchObject({
    pressure: { pressureMb: 1015 },
    wind: null,
  });
});

it('a station list with no readable station is requested again', async () => {
  const { services, store } = await addLaunchWithEdit(
    'stations',
    ({ features }) => (features[0].properties = null),
  );
  services.nws.clearFailures();

  await refreshAfter(store);

  expect(selectActive(store, selectCurrentPressure).pressureMb).toBe(1015);
});

describe('a points response', () => {
  it.each([
    ['an unknown type', { type: 'glacier' }],
    ['an unknown time zone', { timeZone: 'Mars/Olympus_Mons' }],
    ['null hourly and station URLs', { forecastHourly: null, observationStations: null }],
  ])('with %s still gives a complete forecast', async (_, fields) => {
    const { store } = await addLaunchWithEdit('points', ({ properties }) =>
      Object.assign(properties, fields),
    );

    expect(getCurrentHour(store).isIncomplete).toBe(false);
  });

  it('with a null grid URL reads as outside coverage', async () => {
    const { store } = await addLaunchWithEdit(
      'points',
      ({ properties }) => (properties.forecastGridData = null),
    );

    expect(selectActive(store, selectForecastStatus).failure).toBe('outsideCoverage');
  });

  it('with a grid URL on another origin recovers on the next success', async () => {
    const { services, store } = await addLaunchWithEdit(
      'points',
      ({ properties }) => (properties.forecastGridData = 'https://staging.example/gridpoints/LWX/1,2'),
    );
    services.nws.clearFailures();

    await refreshDue(store);

    expect(selectActive(store, selectForecastStatus)).toMatchObject({ failure: null, isLimited: false });
  });
});
