import { PLACES } from '../FakeZipResolver';
import { configureSampleWeather, createSampleWeather } from './sampleWeather';
import { type Scenario, seedLaunch } from './scenario';

export const SAMPLE_SCENARIO: Scenario = {
  name: 'sample',
  title: 'Ideal now, a front later',
  configure: configureSampleWeather,
};

export const WEATHER_SCENARIOS: Scenario[] = [
  SAMPLE_SCENARIO,
  { name: 'caution', title: 'Caution now', configure: (services) => configureSampleWeather(services, 4) },
  { name: 'avoid', title: 'Avoid now', configure: (services) => configureSampleWeather(services, 6) },
  {
    name: 'heat',
    title: 'Dangerous heat',
    configure: ({ nws }) => (nws.getWeather = () => ({ tempF: 96, humidity: 65 })),
  },
  {
    name: 'cold-fog',
    title: 'Cold and fog',
    configure: ({ nws }) =>
      (nws.getWeather = ({ hourOffset }) =>
        hourOffset < 3
          ? {
              tempF: 47,
              visibilityMi: 0.5,
              weather: [{ coverage: 'areas', weather: 'fog' }],
              shortForecast: 'Areas Of Fog',
            }
          : { tempF: 55 }),
  },
  {
    name: 'incomplete',
    title: 'Incomplete and missing hours',
    configure: ({ nws }) => {
      const getSampleWeather = createSampleWeather();
      nws.getWeather = (query) => {
        if (query.hourOffset === 3 || query.hourOffset > 110) return null;
        const hour = getSampleWeather(query);
        return query.hourOffset >= 0 && query.hourOffset < 2
          ? { ...hour, gustMph: null, stormPct: null, weather: null }
          : hour;
      };
    },
  },
  {
    name: 'metric-long-name',
    title: 'Metric, with a long place name',
    configure: (services) => configureSampleWeather(services, 4),
    async seed(store) {
      await store.actions.updatePreferences({ units: 'metric' });
      await seedLaunch(store, PLACES.annapolis, { name: 'Quiet Waters Park Harness Creek Landing' });
    },
  },
  {
    name: 'polar',
    title: 'Utqiagvik, in the Arctic',
    configure: configureSampleWeather,
    seed: (store) => seedLaunch(store, PLACES.utqiagvik),
  },
  {
    name: 'southern',
    title: 'Pago Pago, south of the equator, in knots',
    configure: configureSampleWeather,
    async seed(store) {
      await store.actions.updatePreferences({ units: 'knots' });
      await seedLaunch(store, PLACES.pagoPago);
    },
  },
  {
    name: 'windy-days',
    title: 'Too windy for the next three days',
    configure: ({ nws }) =>
      (nws.getWeather = ({ hourOffset }) =>
        hourOffset < 90 ? { windMph: 21, gustMph: 33 } : { windMph: 11, gustMph: 14 }),
  },
  {
    name: 'short-forecast',
    title: 'A calm forecast that ends early',
    configure: ({ nws }) => (nws.getWeather = ({ hourOffset }) => (hourOffset < 52 ? {} : null)),
  },
];
