import type { FakeServices } from '../fakes/fakeServices';
import { buildAlertFeature } from '../fakes/nws/alertBodies';
import { buildStation } from '../fakes/nws/stationBodies';
import { isOnBay } from '../fakes/scenarios/scenario';

// Short, because several hundred tests build this environment.
const FORECAST_HOUR_COUNT = 30;

/** An open-water launch at which every endpoint has something to lose. */
export function configureShore({ nws }: FakeServices) {
  nws.isMarine = isOnBay;
  nws.getWeather = ({ hourOffset, isMarine }) => {
    if (hourOffset >= FORECAST_HOUR_COUNT) return null;
    return isMarine ? { windMph: 12, waveFt: 2 } : {};
  };
  nws.stations = [buildStation({ windMph: 11, ageMin: 5, pressureChangeMb: -2 })];
  nws.landAlerts = [buildAlertFeature({ event: 'Flood Watch', severity: 'Severe' })];
  nws.marineAlerts = [
    buildAlertFeature({ event: 'Small Craft Advisory', severity: 'Minor', isMarine: true }),
  ];
}
