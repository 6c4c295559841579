import { computeFeelsLike } from './feelsLike';

it.each([
  [50, 50, 4, 49, 'windChill'],
  [51, 50, 20, 51, 'air'],
  [40, 50, 3, 40, 'air'],
  [79, 90, 5, 79, 'air'],
  [79, 95, 5, 83, 'heatIndex'],
  [80, 40, 5, 80, 'heatIndex'],
  [96, 65, 5, 121, 'heatIndex'],
  [95, 5, 5, 88, 'heatIndex'],
  [82, 100, 5, 96, 'heatIndex'],
  [80, 0, 5, 77, 'heatIndex'],
  [80, 100, 5, 89, 'heatIndex'],
  [90, null, 5, 90, 'air'],
  [null, 50, 5, null, null],
])(
  'at %s °F, %s %% humidity and %s mph, feels like %s by %s',
  (tempF, humidity, windMph, feelsLikeF, feelsKind) => {
    expect(computeFeelsLike(tempF, humidity, windMph)).toEqual({ feelsLikeF, feelsKind });
  },
);

it('returns 0, not -0, for a wind chill just below zero', () => {
  expect(computeFeelsLike(15, 50, 15).feelsLikeF).toBe(0);
});
