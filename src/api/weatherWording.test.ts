import { describeSky, estimateStormFromText, summarizeWeather } from './weatherWording';

describe('summarizeWeather', () => {
  it.each([
    ...['slight_chance', 'isolated', 'patchy', 'few'].map((coverage) => [coverage, 20]),
    ...['chance', 'scattered', 'areas'].map((coverage) => [coverage, 40]),
    ...['likely', 'numerous'].map((coverage) => [coverage, 70]),
    ...['definite', 'a_new_coverage', null].map((coverage) => [coverage, 90]),
  ])('gives thunderstorms with coverage %s a chance of %i', (coverage, stormPct) => {
    expect(summarizeWeather([{ coverage, weather: 'thunderstorms' }]).storm.stormPct).toBe(stormPct);
  });

  it('takes the likeliest of thunderstorms and waterspouts', () => {
    const { storm } = summarizeWeather([
      { coverage: 'isolated', weather: 'thunderstorms' },
      { coverage: 'likely', weather: 'water_spouts' },
    ]);

    expect(storm).toEqual({ stormPct: 70, wording: 'Water spouts likely' });
  });

  it.each(['fog', 'freezing_fog', 'ice_fog'])('finds %s behind another entry', (weather) => {
    expect(summarizeWeather([{ weather: 'rain' }, { weather }]).hasFog).toBe(true);
  });

  it('describes an unknown kind of weather, and finds no storm in it', () => {
    expect(summarizeWeather([{ coverage: 'areas', weather: 'volcanic_smog' }])).toEqual({
      storm: null,
      hasFog: false,
      conditions: 'Areas of volcanic smog',
    });
  });
});

it.each([
  ['Slight Chance Showers And Thunderstorms', 20],
  ['Slight Chance T-storms', 20],
  ['Scattered Showers And Thunderstorms', 40],
  ['Showers And Thunderstorms Likely', 70],
  ['Showers And Thunderstorms Likely And Patchy Fog', 70],
  ['Occasional Showers And Thunderstorms', 90],
  ['Patchy Fog then Thunderstorms', 90],
  ['Chance Rain Showers', undefined],
])('estimates the storm chance of "%s" as %s', (text, stormPct) => {
  expect(estimateStormFromText(text)?.stormPct).toBe(stormPct);
});

it.each([
  [0, 'Clear'],
  [50, 'Partly cloudy'],
  [100, 'Cloudy'],
  [null, null],
])('describes a sky cover of %s as %s', (skyCoverPct, text) => {
  expect(describeSky(skyCoverPct)).toBe(text);
});
