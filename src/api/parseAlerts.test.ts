import { buildSmallCraftAdvisory, buildTornadoWarning, parseAlertFeature } from '@test/support/sampleAlerts';

import { NwsError } from './NwsError';
import { parseAlerts } from './parseAlerts';

const NOON = '2027-05-28T12:00:00-04:00';
const THREE_PM = '2027-05-28T15:00:00-04:00';
const SIX_PM = '2027-05-28T18:00:00-04:00';

function listIds(...features: unknown[]) {
  return parseAlerts({ features }).alerts.map(({ id }) => id);
}

function parseProperties(properties: Record<string, unknown>) {
  return parseAlertFeature(buildTornadoWarning({ properties }));
}

describe('fields', () => {
  it('parses a message that has only an id, event, severity, headline and two times', () => {
    const properties = {
      event: 'Small Craft Advisory',
      severity: 'Moderate',
      headline: 'Until 6 PM',
      effective: NOON,
      expires: SIX_PM,
    };

    expect(parseAlertFeature({ id: 'urn:oid:minimal', properties })).toMatchObject({
      id: 'urn:oid:minimal',
      severity: 'Moderate',
      headline: 'Until 6 PM',
      description: null,
      startsAt: Date.parse(NOON),
      endsAt: Date.parse(SIX_PM),
    });
  });

  it('prefers properties.id to the URL in feature.id', () => {
    expect(listIds(buildTornadoWarning({ id: 'urn:oid:1' }))).toEqual(['urn:oid:1']);
  });

  it('starts at onset, not at effective', () => {
    expect(parseProperties({ effective: NOON, onset: THREE_PM }).startsAt).toBe(Date.parse(THREE_PM));
  });

  it('ends at ends, not at expires', () => {
    expect(parseProperties({ expires: THREE_PM, ends: SIX_PM }).endsAt).toBe(Date.parse(SIX_PM));
  });

  it('has no end when it has a VTEC code and no ends', () => {
    expect(parseProperties({ expires: THREE_PM, ends: null }).endsAt).toBeNull();
  });

  it('reads an unknown severity as Unknown', () => {
    expect(parseProperties({ severity: 'Catastrophic' }).severity).toBe('Unknown');
  });

  it('keeps instruction and areaDesc', () => {
    expect(parseProperties({ instruction: 'Take cover\nnow.', areaDesc: 'Kent' })).toMatchObject({
      instruction: 'Take cover now.',
      areaDesc: 'Kent',
    });
  });

  it('rejoins hard-wrapped lines, and keeps paragraphs and list items', () => {
    const description = 'A storm is \n  moving east.\r\n\r\nImpacts:\n- Hail\n* Wind';

    expect(parseProperties({ description }).description).toBe(
      'A storm is moving east.\n\nImpacts:\n- Hail\n* Wind',
    );
  });

  it.each([
    [null, false],
    [{ type: 'Polygon', coordinates: [] }, true],
  ])('reads geometry %j as hasGeometry %s', (geometry, expected) => {
    expect(parseAlertFeature({ ...buildTornadoWarning(), geometry }).hasGeometry).toBe(expected);
  });

  it.each([
    [['ANZ532', 'ANZ533'], true],
    [['ANZ532', 'MDZ014'], false],
  ])('reads zones %j as isMarine %s', (UGC, expected) => {
    expect(parseProperties({ geocode: { UGC } }).isMarine).toBe(expected);
  });

  it.each([true, false])('takes isMarine %s from the feed when a message lists no zones', (isMarineFeed) => {
    const features = [buildSmallCraftAdvisory({ properties: { geocode: null } })];

    expect(parseAlerts({ features }, isMarineFeed).alerts[0]!.isMarine).toBe(isMarineFeed);
  });

  it('reads a feed as a land feed by default', () => {
    expect(parseProperties({ geocode: null }).isMarine).toBe(false);
  });

  it('keys an event by the stable part of its VTEC code', () => {
    const VTEC = ['/O.EXT.KLOT.SC.Y.0114.251216T1600Z-251217T0900Z/'];

    expect(parseProperties({ parameters: { VTEC } }).eventKeys).toEqual(['KLOT.SC.Y.0114']);
  });

  it('keys an event with no VTEC code by its id and references', () => {
    const feature = buildTornadoWarning({ id: 'update', referenceIds: ['first'], vtecKey: undefined });

    expect(parseAlertFeature(feature).eventKeys).toEqual(['update', 'first']);
  });
});

describe('filters', () => {
  it.each([{ status: 'Test' }, { status: 'Exercise' }, { messageType: 'Cancel' }, { urgency: 'Past' }])(
    'drops a message with %j',
    (properties) => {
      const features = [buildTornadoWarning({ properties })];

      expect(parseAlerts({ features })).toEqual({ alerts: [], isIncomplete: false });
    },
  );

  it('drops a message that an update references', () => {
    const update = buildTornadoWarning({ id: 'update', referenceIds: ['first'] });

    expect(listIds(buildTornadoWarning({ id: 'first' }), update)).toEqual(['update']);
  });

  it('drops a message that a cancellation references', () => {
    const cancellation = buildTornadoWarning({
      id: 'cancel',
      referenceIds: ['first'],
      properties: { messageType: 'Cancel' },
    });

    expect(listIds(buildTornadoWarning({ id: 'first' }), cancellation)).toEqual([]);
  });

  it('keeps a message that only a test message references', () => {
    const testMessage = buildTornadoWarning({
      id: 'test',
      referenceIds: ['first'],
      properties: { status: 'Test' },
    });

    expect(listIds(buildTornadoWarning({ id: 'first' }), testMessage)).toEqual(['first']);
  });

  it('keeps a message that references itself', () => {
    expect(listIds(buildTornadoWarning({ id: 'first', referenceIds: ['first'] }))).toEqual(['first']);
  });
});

describe('malformed input', () => {
  it.each([
    ['is not an object', 'text'],
    ['has no event', buildTornadoWarning({ properties: { event: null } })],
    ['has no start', buildTornadoWarning({ properties: { onset: null, effective: null } })],
    ['has no id', { ...buildTornadoWarning({ properties: { id: null } }), id: null }],
  ])('keeps the other alerts and marks the feed incomplete when one %s', (_, malformed) => {
    const feed = parseAlerts({ features: [malformed, buildSmallCraftAdvisory()] });

    expect(feed).toMatchObject({ alerts: [{ event: 'Small Craft Advisory' }], isIncomplete: true });
  });

  it('rejects a body with no features', () => {
    expect(() => parseAlerts({})).toThrow(NwsError);
  });
});
