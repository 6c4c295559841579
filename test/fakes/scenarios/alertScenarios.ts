import { HOUR_MS } from '@/domain/time';
import type { AppStore } from '@/store/createAppStore';

import type { FakeServices } from '../fakeServices';
import { configureSampleWeather } from './sampleWeather';
import { ageCaches, type Scenario, seedLaunch } from './scenario';
import { buildAlertFeature } from '../nws/alertBodies';
import { buildProblemResponse } from '../nws/protocol';

const LONG_DESCRIPTION = [
  'The National Weather Service has issued a warning for the tidal\nrivers and creeks of the upper bay, and for the waters between them.',
  'HAZARD...Wind gusts of 60 mph, frequent lightning and\nquarter size hail.',
  'SOURCE...Radar indicated a line of storms moving east at 35 mph.',
  'IMPACT...Small boats could capsize in sudden waves. Expect damage to\ntrees, roofs and docks along the western shore.',
  `Locations impacted include...\n${'Annapolis, Arnold, Severna Park, Edgewater, Mayo, Shady Side, Deale,\n'.repeat(4)}and Cape Saint Claire.`,
].join('\n\n');

function configureFrontAlerts(services: FakeServices, hoursAhead: number) {
  configureSampleWeather(services, hoursAhead);
  const { nws } = services;
  const startsAt = nws.startHour + (6 - hoursAhead) * HOUR_MS;
  nws.landAlerts = [
    buildAlertFeature({
      event: 'Severe Thunderstorm Watch',
      severity: 'Severe',
      startsAt,
      properties: { description: 'Severe thunderstorms are possible in and near the watch area.' },
    }),
  ];
  nws.marineAlerts = [
    buildAlertFeature({
      event: 'Small Craft Advisory',
      severity: 'Minor',
      isMarine: true,
      startsAt,
      endsAt: startsAt + 3 * HOUR_MS,
      properties: {
        description:
          '* WHAT...West winds 15 to 20 kt with gusts up\nto 25 kt.\n\n* IMPACTS...Conditions will be hazardous to small craft.',
        instruction: 'Stay off open water until the\nwind drops.',
      },
    }),
  ];
}

/** Leaves a 3-hour session running, after its first check. */
export async function seedSession(store: AppStore) {
  await seedLaunch(store);
  await store.actions.startSession({ timeoutHours: 3, autoOffSunset: false });
  await store.actions.checkConditions();
}

export const ALERT_SCENARIOS: Scenario[] = [
  {
    name: 'alerts',
    title: 'A watch and a Small Craft Advisory',
    configure: (services) => configureFrontAlerts(services, 4),
  },
  {
    name: 'five-alerts',
    title: 'Five alerts, one very long',
    configure(services) {
      configureFrontAlerts(services, 6);
      services.nws.landAlerts.push(
        buildAlertFeature({
          event: 'Tornado Warning',
          severity: 'Extreme',
          properties: { description: LONG_DESCRIPTION, instruction: 'Get off the water and take cover now.' },
        }),
        buildAlertFeature({
          event: 'Coastal Flood Advisory',
          severity: 'Moderate',
          endsAt: null,
          vtecKey: 'KLWX.CF.Y.0031',
        }),
        buildAlertFeature({
          event: 'Air Quality Alert',
          severity: 'Unknown',
          properties: { headline: null, description: null },
        }),
      );
    },
  },
  {
    name: 'alerts-failed',
    title: 'Alerts fail to load',
    configure: configureSampleWeather,
    async seed(store) {
      await seedLaunch(store);
      ageCaches(store, HOUR_MS);
    },
    afterSeed: ({ nws }) => nws.failWith(buildProblemResponse(503), ['landAlerts', 'marineAlerts']),
  },
  {
    name: 'alerts-incomplete',
    title: 'One alert is malformed',
    configure(services) {
      configureFrontAlerts(services, 4);
      services.nws.landAlerts.push({ properties: { event: null } });
    },
  },
  {
    name: 'paddling',
    title: 'Paddling, with Avoid now',
    configure: (services) => configureFrontAlerts(services, 6),
    seed: seedSession,
  },
  {
    name: 'worsening',
    title: 'Paddling, and the next refresh worsens',
    seed: seedSession,
    afterSeed({ nws }) {
      // The app checks once as it opens, so the change waits for the request after that.
      nws.intercept = ({ endpoint }, response) => {
        if (endpoint === 'grid')
          nws.getWeather = ({ hourOffset }) =>
            hourOffset >= 1 && hourOffset < 5 ? { windMph: 19, gustMph: 27 } : {};
        return response;
      };
    },
  },
  {
    name: 'notifications-denied',
    title: 'Paddling, with notifications denied',
    configure(services) {
      configureSampleWeather(services);
      services.notifications.isPermitted = false;
    },
    seed: seedSession,
  },
];
