import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { getCursorValue, openDay } from '@test/support/openDay';
import { advanceTime, getLabel, pressControl, pullToRefresh } from '@test/support/renderApp';

function listHourLabels() {
  return screen.getAllByRole('button', { name: /^\d+\s[AP]M( \w+|, now)?: / }).map(getLabel);
}

function listHourNames() {
  return listHourLabels().map((label) => label.split(':')[0]);
}

describe('the hour rows', () => {
  it('give the rating, its causes and the readings', async () => {
    await openDay('Today', { scenario: 'sample' });

    expect(listHourLabels()[14]).toBe('2 PM: Caution. Wind and gusts. 80° · 13 mph, gusts 20');
  });

  it('read "No forecast" for the early hours of a partial first day', async () => {
    await openDay('Today');

    expect(listHourLabels().slice(2, 4)).toEqual([
      '2 AM: No forecast. Dark',
      '3 AM: Ideal. 72° · 5 mph, gusts 8. Dark',
    ]);
  });

  it('mark incomplete data in the current hour', async () => {
    await openDay('Today', { scenario: 'incomplete' });

    expect(listHourLabels()[9]).toMatch(/^9 AM, now: Caution\. Incomplete data\. \d+° · 7 mph$/);
  });

  it('tell the repeated hours of a 25-hour day apart', async () => {
    await openDay('Sunday', { now: '2027-11-06T13:41:00Z' });

    expect(listHourNames()).toHaveLength(25);
    expect(listHourNames().slice(0, 4)).toEqual(['12 AM', '1 AM EDT', '1 AM EST', '2 AM']);
  });

  it('skip the hour that a 23-hour day lacks', async () => {
    await openDay('Sunday', { now: '2027-03-13T14:41:00Z' });

    expect(listHourNames()).toHaveLength(23);
    expect(listHourNames().slice(0, 3)).toEqual(['12 AM', '1 AM', '3 AM']);
  });

  it('open Hour Detail', async () => {
    await openDay('Saturday');

    await pressControl(/^4\sPM: /);

    expect(screen.getByRole('heading', { name: /^4\sPM, Saturday$/ })).toBeOnTheScreen();
  });

  it('are marked when stale', async () => {
    await openDay('Saturday', { scenario: 'stale' });

    expect(listHourLabels()[12]).toMatch(/^12 PM: Ideal, stale\./);
  });

  it('update on a pull', async () => {
    const { services } = await openDay('Saturday');
    services.nws.getWeather = () => ({ windMph: 20 });

    await pullToRefresh();

    expect(listHourLabels()[12]).toMatch(/^12 PM: Avoid\. Wind\./);
  });
});

describe('the charts', () => {
  it('each have a spoken summary', async () => {
    await openDay('Today', { scenario: 'sample' });

    expect(screen.getAllByRole('adjustable').map(getLabel)).toEqual([
      'Hourly ratings',
      'Wind chart. Wind 4 to 17 mph. Gusts 6 to 26 mph',
      'Temperature chart. Air 66 to 82°F. Feels like 66 to 83°F',
    ]);
  });

  it('show the wind on the water at an open launch', async () => {
    await openDay('Today', { scenario: 'open-water' });

    expect(getCursorValue(/^Wind chart/)).toBe('9 AM: Wind 17, Gusts 20');
  });

  it('say that a missing gust is not forecast', async () => {
    await openDay('Today', { scenario: 'incomplete' });

    expect(getCursorValue(/^Wind chart/)).toBe('9 AM: Wind 7, Gusts not forecast');
  });
});

describe("the day's best window", () => {
  it('is its own, not the best of the week', async () => {
    await openDay('Sunday', { scenario: 'best-window' });

    expect(screen.getByLabelText(/^Best window: 6\sAM – 9\sAM\. 1 Caution hour/)).toBeOnTheScreen();
  });

  it('is all day in calm polar day', async () => {
    await openDay('Saturday', { scenario: 'polar', configure: () => {} });

    expect(screen.getByText('Best window: all day')).toBeOnTheScreen();
  });

  it('is absent in polar night', async () => {
    await openDay('Saturday', { scenario: 'polar', now: '2027-12-17T21:41:00Z' });

    expect(
      screen.getByLabelText('No 3-hour window. There is no full hour of daylight ahead.'),
    ).toBeOnTheScreen();
  });
});

it('switches to the day that is picked', async () => {
  await openDay('Today', { scenario: 'sample' });

  await pressControl('Monday, May 31: Avoid', 'radio');

  expect(screen.getByRole('heading', { name: 'Monday, May 31' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Monday/ })).toBeChecked();
});

it('has an empty state for a day with no forecast', async () => {
  await openDay('Monday', { scenario: 'short-forecast' });

  expect(screen.getByRole('heading', { name: 'No forecast' })).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

it('moves on to the new day at midnight', async () => {
  await openDay('Today', { now: '2027-05-29T03:55:00Z' });

  await advanceTime(HOUR_MS / 6);

  expect(screen.getByRole('heading', { name: 'Saturday, May 29' })).toBeOnTheScreen();
});
