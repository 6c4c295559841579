import { selectRatedForecast } from '@/store/selectors/forecast';
import { AVOID_STORM, CAUTION_WIND, setWeather, type WeatherByHour } from '@test/support/paddling';
import { createTestStore, getActiveLocation } from '@test/support/testEnvironment';

import { summarizeTrip } from './tripSummary';

it.each<[string, string | null, WeatherByHour]>([
  ['Ideal the whole time. The forecast stays within your limits.', 'Ideal', {}],
  ['Caution now. Wind.', 'Caution', { 9: CAUTION_WIND }],
  [
    'Avoid from 11 AM. Storm chance. Wind: Caution from 10 AM.',
    'Avoid',
    { 10: CAUTION_WIND, 11: AVOID_STORM },
  ],
  ["No forecast from 11 AM. Skeg can't rate all of this paddle.", null, { 11: null }],
  ['Caution from 10 AM. Wind. No forecast from 11 AM.', 'Caution', { 10: CAUTION_WIND, 11: null }],
])('summarizes a trip as "%s"', async (expectedText, expectedRating, weather) => {
  const { store } = await createTestStore({ configure: (services) => setWeather(services, weather) });
  const location = getActiveLocation(store);
  const slots = selectRatedForecast(store.getState(), location).upcomingSlots.slice(0, 4);

  const { rating, title, detail } = summarizeTrip(slots, location.timeZone);

  expect([rating, `${title}. ${detail}`.replace(/\s/g, ' ')]).toEqual([expectedRating, expectedText]);
});
