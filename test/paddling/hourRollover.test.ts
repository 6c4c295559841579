import {
  AVOID_WIND,
  CAUTION_WIND,
  checkWithAlerts,
  checkWithWeather,
  listWeatherTitles,
  parseClockTime,
  runCheck,
  setClock,
  startPaddling,
} from '../support/paddling';
import { buildWindAdvisory } from '../support/sampleAlerts';

describe('an hour that becomes next', () => {
  it('notifies when it is worse than the hour before it', async () => {
    const app = await startPaddling();
    setClock('10:05');

    await checkWithWeather(app, { 11: CAUTION_WIND });

    expect(listWeatherTitles(app.services)).toEqual(['Caution from 11 AM']);
  });

  it('does not notify when it continues the hour before it', async () => {
    const app = await startPaddling({ weather: { 10: AVOID_WIND, 11: AVOID_WIND } });
    setClock('10:05');

    await runCheck(app.store);

    expect(listWeatherTitles(app.services)).toEqual([]);
  });

  it('notifies when the hour before it was announced as bad but has improved', async () => {
    const app = await startPaddling({ weather: { 10: AVOID_WIND } });
    setClock('10:05');

    await checkWithWeather(app, { 11: AVOID_WIND });

    expect(listWeatherTitles(app.services)).toEqual(['Avoid from 11 AM']);
  });

  it('then has its own record', async () => {
    const app = await startPaddling({ weather: { 10: AVOID_WIND } });
    setClock('10:05');
    await runCheck(app.store);

    await checkWithWeather(app, { 10: AVOID_WIND, 11: CAUTION_WIND });

    expect(listWeatherTitles(app.services)).toEqual(['Caution from 11 AM']);
  });

  it('notifies when no earlier hour had a forecast', async () => {
    const app = await startPaddling({ weather: { 9: null, 10: null } });
    setClock('10:05');

    await checkWithWeather(app, { 9: null, 10: null, 11: CAUTION_WIND });

    expect(listWeatherTitles(app.services)).toEqual(['Caution from 11 AM']);
  });

  it('is not announced again for an alert that was notified', async () => {
    const app = await startPaddling();
    await checkWithAlerts(app, buildWindAdvisory({ startsAt: parseClockTime('12:00') }));
    setClock('11:05');

    await runCheck(app.store);

    expect(listWeatherTitles(app.services)).toEqual(['Wind Advisory']);
  });

  it('does not repeat wind that continues into the hours of a notified alert', async () => {
    const app = await startPaddling({ weather: { 10: AVOID_WIND, 11: AVOID_WIND } });
    await checkWithAlerts(app, buildWindAdvisory());
    setClock('10:05');

    await runCheck(app.store);

    expect(listWeatherTitles(app.services)).toEqual(['Wind Advisory']);
  });
});

describe('after a gap in checks', () => {
  it('announces a worsening that began during the gap', async () => {
    const app = await startPaddling({ timeoutHours: 8 });
    setClock('13:10');

    await checkWithWeather(app, { 12: AVOID_WIND, 13: AVOID_WIND, 14: AVOID_WIND });

    expect(listWeatherTitles(app.services)).toEqual(['Avoid now']);
  });

  it('does not repeat wind that continued under a notified alert', async () => {
    const app = await startPaddling({ weather: { 10: AVOID_WIND, 11: AVOID_WIND, 12: AVOID_WIND } });
    await checkWithAlerts(app, buildWindAdvisory());
    setClock('12:05');

    await runCheck(app.store);

    expect(listWeatherTitles(app.services)).toEqual(['Wind Advisory']);
  });

  it('neither posts nor schedules a worsening that is already over', async () => {
    const app = await startPaddling({ timeoutHours: 8 });
    setClock('13:10');

    await checkWithWeather(app, { 12: AVOID_WIND });

    expect(listWeatherTitles(app.services)).toEqual([]);
    expect(app.store.getState().session?.scheduled.filter(({ level }) => level !== 'notice')).toEqual([]);
  });

  it('announces wind that dropped and returned during the gap', async () => {
    const app = await startPaddling({ timeoutHours: 8, weather: { 10: AVOID_WIND } });
    setClock('13:10');

    await checkWithWeather(app, { 10: AVOID_WIND, 12: AVOID_WIND, 13: AVOID_WIND });

    expect(listWeatherTitles(app.services)).toEqual(['Avoid now']);
  });

  it('announces Avoid when the last record is Caution, although that hour has since become Avoid', async () => {
    const app = await startPaddling({ weather: { 10: CAUTION_WIND } });
    setClock('11:10');

    await checkWithWeather(app, { 10: AVOID_WIND, 11: AVOID_WIND });

    expect(listWeatherTitles(app.services)).toEqual(['Avoid now']);
  });
});
