import { PLACES } from '../fakes/FakeZipResolver';
import { buildStation } from '../fakes/nws/stationBodies';
import { seedLaunch } from '../fakes/scenarios/scenario';
import {
  AVOID_STORM,
  AVOID_VISIBILITY,
  AVOID_WIND,
  CAUTION_STORM,
  CAUTION_WIND,
  checkWithWeather,
  listDeliveredTexts,
  listDeliveredTitles,
  parseClockTime,
  runCheck,
  startPaddling,
  type WeatherByHour,
} from '../support/paddling';
import { buildTornadoWarning } from '../support/sampleAlerts';
import { TEST_NOW } from '../support/testEnvironment';

describe('the current and the next hour', () => {
  it('sends nothing for the ratings that Start recorded', async () => {
    const { services } = await startPaddling({ weather: { 9: CAUTION_WIND, 10: AVOID_WIND } });

    expect(listDeliveredTitles(services)).toEqual([]);
  });

  it.each<[string, WeatherByHour]>([
    ['Caution now: Wind of 12 mph.', { 9: CAUTION_WIND }],
    ['Avoid from 10 AM: Wind of 18 mph. Head for shore.', { 10: AVOID_WIND }],
    ['Avoid now: Visibility of 0.1 mi. Head for shore.', { 9: AVOID_VISIBILITY }],
    ['Caution now: Incomplete data (no gust forecast).', { 9: { gustMph: null } }],
    [
      'Avoid now: Wind of 18 mph and storm chance of 25%. Head for shore.',
      { 9: { ...AVOID_WIND, ...CAUTION_STORM } },
    ],
    ['Avoid now: Wind of 18 mph. Head for shore.', { 9: AVOID_WIND, 10: AVOID_WIND }],
  ])('sends one notification, "%s"', async (expected, weather) => {
    const app = await startPaddling();

    await checkWithWeather(app, weather);

    expect(listDeliveredTexts(app.services)).toEqual([expected]);
  });

  it('targets the hour that worsened', async () => {
    const app = await startPaddling();

    await checkWithWeather(app, { 10: CAUTION_WIND });

    expect(app.services.notifications.listDelivered()).toMatchObject([
      { level: 'Caution', target: { screen: 'HourDetail', time: parseClockTime('10:00') } },
    ]);
  });

  it('posts nothing yet for the hour after next', async () => {
    const app = await startPaddling();

    await checkWithWeather(app, { 11: AVOID_WIND });

    expect(listDeliveredTitles(app.services)).toEqual([]);
  });

  it('notifies again when Caution becomes Avoid', async () => {
    const app = await startPaddling();
    await checkWithWeather(app, { 10: CAUTION_WIND });

    await checkWithWeather(app, { 10: AVOID_WIND });

    expect(listDeliveredTitles(app.services)).toEqual(['Caution from 10 AM', 'Avoid from 10 AM']);
  });

  it('does not repeat when a rating improves and then returns', async () => {
    const app = await startPaddling();

    for (const hour of [AVOID_WIND, {}, AVOID_WIND]) await checkWithWeather(app, { 10: hour });

    expect(listDeliveredTitles(app.services)).toHaveLength(1);
  });

  it('notifies when the next hour exceeds its own record, although the current hour is as bad', async () => {
    const app = await startPaddling({ weather: { 9: AVOID_WIND } });

    await checkWithWeather(app, { 9: AVOID_WIND, 10: AVOID_WIND });

    expect(listDeliveredTitles(app.services)).toEqual(['Avoid from 10 AM']);
  });

  it('notifies wind measured at a station', async () => {
    const app = await startPaddling({ weather: { 9: AVOID_VISIBILITY } });
    app.services.nws.stations = [buildStation({ windMph: 18 })];

    await runCheck(app.store);

    expect(listDeliveredTexts(app.services)).toEqual([
      expect.stringContaining('Wind of 18 mph measured at County Airport'),
    ]);
  });

  it.each([
    ['Storm chance of 25%', CAUTION_STORM],
    ['Wind of 12 mph', CAUTION_WIND],
    ['Gusts of 16 mph', { gustMph: 16 }],
  ])('announces "%s" while cold water holds the hour at Avoid', async (expected, hour) => {
    const waterTemperature = { tempF: 45, enteredAt: TEST_NOW };
    const app = await startPaddling({
      seed: (store) => seedLaunch(store, PLACES.annapolis, { waterTemperature }),
    });

    await checkWithWeather(app, { 10: hour });

    expect(listDeliveredTexts(app.services)).toEqual([
      `Getting worse from 10 AM: ${expected}. Head for shore.`,
    ]);
  });
});

describe('one notification names every cause', () => {
  it('leads with the hour that is Avoid', async () => {
    const app = await startPaddling();

    await checkWithWeather(app, { 9: CAUTION_WIND, 10: AVOID_WIND });

    expect(listDeliveredTexts(app.services)).toEqual([
      'Avoid from 10 AM: Wind of 18 mph. Head for shore.\nCaution now: Wind of 12 mph.',
    ]);
  });

  it('names a different cause in the next hour at the same rating', async () => {
    const app = await startPaddling();

    await checkWithWeather(app, { 9: AVOID_WIND, 10: AVOID_VISIBILITY });

    expect(listDeliveredTexts(app.services)).toEqual([
      expect.stringMatching(/Wind of 18 mph.*\nAvoid from 10 AM: Visibility/),
    ]);
  });

  it('leaves out a measured wind that is Ideal', async () => {
    const app = await startPaddling();
    app.services.nws.stations = [buildStation({ windMph: 4 })];

    await checkWithWeather(app, { 9: CAUTION_WIND });

    expect(listDeliveredTexts(app.services)).toEqual(['Caution now: Wind of 12 mph.']);
  });

  it('leaves out missing data that was already known', async () => {
    const app = await startPaddling({ weather: { 10: { gustMph: null } } });

    await checkWithWeather(app, { 10: { gustMph: null, ...CAUTION_STORM } });

    expect(listDeliveredTexts(app.services)).toEqual(['Getting worse from 10 AM: Storm chance of 25%.']);
  });

  it('names an alert and a storm that arrive together', async () => {
    const app = await startPaddling();
    app.services.nws.landAlerts = [buildTornadoWarning()];

    await checkWithWeather(app, { 9: AVOID_STORM });

    expect(listDeliveredTexts(app.services)).toEqual([
      expect.stringMatching(/^Tornado Warning: .*\nAvoid now: Storm chance of 60%\. Head for shore\.$/),
    ]);
  });
});
