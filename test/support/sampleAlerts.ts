import { parseAlerts } from '@/api/parseAlerts';

import { buildAlertFeature } from '../fakes/nws/alertBodies';

type AlertOverrides = Partial<Parameters<typeof buildAlertFeature>[0]>;

export function buildTornadoWarning(overrides: AlertOverrides = {}) {
  return buildAlertFeature({
    event: 'Tornado Warning',
    severity: 'Extreme',
    vtecKey: 'KLWX.TO.W.0001',
    ...overrides,
  });
}

/** Minor, and rates Avoid. */
export function buildWindAdvisory(overrides: AlertOverrides = {}) {
  return buildAlertFeature({
    event: 'Wind Advisory',
    severity: 'Minor',
    vtecKey: 'KLWX.WI.Y.0002',
    ...overrides,
  });
}

export function buildSmallCraftAdvisory(overrides: AlertOverrides = {}) {
  return buildAlertFeature({
    event: 'Small Craft Advisory',
    severity: 'Minor',
    vtecKey: 'KLWX.SC.Y.0114',
    isMarine: true,
    ...overrides,
  });
}

export function parseAlertFeature(feature: unknown) {
  return parseAlerts({ features: [feature] }).alerts[0]!;
}
