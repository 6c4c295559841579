import { buildLinePath, buildValueAxis, createChartScale, PLOT_BOTTOM, PLOT_TOP } from './chartScale';

const AXIS = { minimum: 0, maximum: 20, step: 5 };

it.each([
  [0, 26, { minimum: 0, maximum: 30, step: 10 }],
  [0, 20, { minimum: 0, maximum: 25, step: 5 }],
  [-23, 10, { minimum: -30, maximum: 20, step: 10 }],
  [0, 320, { minimum: 0, maximum: 400, step: 100 }],
])('builds a round axis for values from %i to %i', (lowest, highest, expectedAxis) => {
  expect(buildValueAxis(lowest, highest)).toEqual(expectedAxis);
});

it('centers each hour in its share of the width', () => {
  const { getX } = createChartScale(AXIS, 25, 250);

  expect([getX(0), getX(24)]).toEqual([5, 245]);
});

it('maps the axis to the height of the plot', () => {
  const { getY } = createChartScale(AXIS, 24, 240);

  expect([getY(0), getY(20)]).toEqual([PLOT_BOTTOM, PLOT_TOP]);
});

it('breaks the line at a missing value', () => {
  const path = buildLinePath([5, 6, null, 7, 8], createChartScale(AXIS, 5, 50));

  expect(path.match(/M\d+/g)).toEqual(['M5', 'M35']);
});
