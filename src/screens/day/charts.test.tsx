import { DEFAULT_LIMITS } from '@/domain/limits';
import { buildRatedDay } from '@test/support/dayBuilders';

import { buildTemperatureChart, buildWindChart } from './charts';

function buildSlots(hour = {}) {
  return buildRatedDay({ getHour: () => hour }).slots;
}

function listLimitLabels(chart) {
  return chart.limitLines.map(({ label }) => label);
}

describe('buildWindChart', () => {
  it('runs from 0 to above the Avoid limit on a calm day', () => {
    expect(buildWindChart(buildSlots(), DEFAULT_LIMITS, 'us').axis).toMatchObject({
      minimum: 0,
      maximum: 20,
    });
  });

  it('reaches above the highest gust', () => {
    expect(buildWindChart(buildSlots({ gustMph: 62 }), DEFAULT_LIMITS, 'us').axis.maximum).toBe(80);
  });

  it.each([
    ['us', ['Caution 10', 'Avoid 15']],
    ['metric', ['Caution 16', 'Avoid 24']],
    ['knots', ['Caution 9', 'Avoid 13']],
  ])('labels the wind limits in %s units', (units, expectedLabels) => {
    expect(listLimitLabels(buildWindChart(buildSlots(), DEFAULT_LIMITS, units))).toEqual(expectedLabels);
  });

  it('has null, not 0, for a missing gust', () => {
    const chart = buildWindChart(buildSlots({ gustMph: null }), DEFAULT_LIMITS, 'us');

    expect(chart.secondary.values).toEqual(Array(24).fill(null));
    expect(chart.summary).toMatch(/Gusts not forecast$/);
  });
});

describe('buildTemperatureChart', () => {
  it.each([
    [78, ['Caution 90']],
    [58, ['Caution 50']],
    [30, ['Caution 50', 'Avoid 40']],
    [104, ['Caution 90', 'Avoid 103']],
  ])('at %i °F draws the limits %j', (tempF, expectedLabels) => {
    const chart = buildTemperatureChart(buildSlots({ tempF }), DEFAULT_LIMITS, 'us');

    expect(listLimitLabels(chart)).toEqual(expectedLabels);
  });

  it('has an axis when every temperature is missing', () => {
    const { axis } = buildTemperatureChart(buildSlots({ tempF: null }), DEFAULT_LIMITS, 'us');

    expect(axis.maximum).toBeGreaterThan(axis.minimum);
  });
});
