import { buildRatedAlert } from '@test/support/builders';
import { buildTornadoWarning, parseAlertFeature } from '@test/support/sampleAlerts';

import {
  type Alert,
  findLeadingAlert,
  getAlertTone,
  groupBySeverity,
  listActiveAlerts,
  mergeAlertFeed,
  sortAlerts,
} from './alerts';
import { DAY_MS } from './time';

const NOW = Date.parse('2027-05-28T13:41:00Z');

function buildAlert(id: string, overrides: Partial<Alert> = {}): Alert {
  return { ...parseAlertFeature(buildTornadoWarning({ id, startsAt: NOW })), ...overrides };
}

function listActive(...alerts: Alert[]) {
  return listActiveAlerts(alerts, 'open', NOW);
}

function listIds(alerts: Alert[]) {
  return alerts.map(({ id }) => id);
}

describe('listActiveAlerts', () => {
  it('drops an alert at the instant that it ends', () => {
    const alerts = listActive(
      buildAlert('ended', { endsAt: NOW }),
      buildAlert('active', { endsAt: NOW + 1 }),
    );

    expect(listIds(alerts)).toEqual(['active']);
  });

  it('keeps an alert with no end', () => {
    expect(listActive(buildAlert('open-ended', { startsAt: NOW - 30 * DAY_MS, endsAt: null }))).toHaveLength(
      1,
    );
  });

  it('keeps an alert that has not started', () => {
    expect(
      listActive(buildAlert('later', { startsAt: NOW + DAY_MS, endsAt: NOW + 2 * DAY_MS })),
    ).toHaveLength(1);
  });

  it('drops a repeated id', () => {
    expect(listActive(buildAlert('same'), buildAlert('same'))).toHaveLength(1);
  });

  it('keeps two messages of one event apart', () => {
    expect(listIds(listActive(buildAlert('north'), buildAlert('south')))).toEqual(['north', 'south']);
  });
});

it('sorts by severity, then by start', () => {
  const alerts = listActive(
    buildAlert('minor', { severity: 'Minor', startsAt: NOW - 1 }),
    buildAlert('later', { startsAt: NOW + 1 }),
    buildAlert('earlier'),
  );

  expect(listIds(sortAlerts(alerts))).toEqual(['earlier', 'later', 'minor']);
});

it('groups by severity, most severe first, with no empty group', () => {
  const severities = ['Unknown', 'Minor', 'Extreme', 'Moderate'] as const;
  const alerts = listActive(...severities.map((severity) => buildAlert(severity, { severity })));

  expect(groupBySeverity(alerts).map(({ severity }) => severity)).toEqual([
    'Extreme',
    'Moderate',
    'Minor',
    'Unknown',
  ]);
});

describe('mergeAlertFeed', () => {
  const cached = [buildAlert('cached')];

  it('replaces the cache with a complete feed', () => {
    expect(mergeAlertFeed({ alerts: [], isIncomplete: false }, cached)).toEqual([]);
  });

  it('keeps a cached alert that an incomplete feed omits', () => {
    expect(mergeAlertFeed({ alerts: [], isIncomplete: true }, cached)).toEqual(cached);
  });

  it('matches an update by any one of its event keys', () => {
    const feed = { alerts: [buildAlert('third', { eventKeys: ['third', 'second'] })], isIncomplete: true };

    expect(listIds(mergeAlertFeed(feed, [buildAlert('second', { eventKeys: ['second', 'first'] })]))).toEqual(
      ['third'],
    );
  });

  it('replaces a cached alert that an incomplete feed updates', () => {
    expect(listIds(mergeAlertFeed({ alerts: [buildAlert('update')], isIncomplete: true }, cached))).toEqual([
      'update',
    ]);
  });
});

describe('findLeadingAlert', () => {
  const minorAdvisory = buildRatedAlert({ severity: 'Minor', ratingEffect: 'Caution', startsAt: NOW });
  const severeWatch = buildRatedAlert({ severity: 'Severe', ratingEffect: 'Caution', startsAt: NOW });
  const startedAvoid = buildRatedAlert({ severity: 'Minor', ratingEffect: 'Avoid', startsAt: NOW });
  const laterAvoid = buildRatedAlert({ severity: 'Moderate', ratingEffect: 'Avoid', startsAt: NOW + 1 });

  it('prefers a started Avoid alert to a more severe one that starts later', () => {
    expect(findLeadingAlert([laterAvoid, startedAvoid], NOW)).toBe(startedAvoid);
  });

  it('prefers an Avoid alert that starts later to a more severe Caution alert', () => {
    expect(findLeadingAlert([severeWatch, laterAvoid], NOW)).toBe(laterAvoid);
  });

  it('is the most severe alert when none rates Avoid', () => {
    expect(findLeadingAlert([minorAdvisory, severeWatch], NOW)).toBe(severeWatch);
  });

  it('is null with no alerts', () => {
    expect(findLeadingAlert([], NOW)).toBeNull();
  });
});

describe('getAlertTone', () => {
  it.each([
    ['Avoid', 'Minor', 'Avoid'],
    ['Avoid', 'Severe', 'Caution'],
    ['Avoid', 'Extreme', null],
    ['Caution', 'Moderate', 'Caution'],
    ['Caution', 'Unknown', null],
  ] as const)('is %s for severity %s and rating effect %s', (expected, severity, ratingEffect) => {
    expect(getAlertTone([buildRatedAlert({ severity, ratingEffect })])).toBe(expected);
  });
});
