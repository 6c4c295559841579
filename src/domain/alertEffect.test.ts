import { getRatingEffect } from './alertEffect';

function buildTraits(event: string, overrides = {}) {
  return { event, severity: 'Minor', isMarine: false, hasGeometry: false, ...overrides };
}

describe('on open water', () => {
  it.each([
    'Red Flag Warning',
    'Fire Weather Watch',
    'Freeze Warning',
    'Freeze Watch',
    'Frost Advisory',
    'Air Stagnation Advisory',
    'Air Quality Alert',
    'Hydrologic Outlook',
    'Hazardous Weather Outlook',
    'Avalanche Warning',
    'Avalanche Watch',
    'Avalanche Advisory',
    'Child Abduction Emergency',
    'Blue Alert',
  ])('%s has no effect, even when Severe', (event) => {
    expect(getRatingEffect(buildTraits(event, { severity: 'Severe' }), 'open')).toBeNull();
  });

  it.each(['Extreme Heat Warning', 'Excessive Heat Warning', 'Extreme Cold Warning', 'Tornado Watch'])(
    '%s rates Caution, even when Extreme',
    (event) => {
      expect(getRatingEffect(buildTraits(event, { severity: 'Extreme' }), 'open')).toBe('Caution');
    },
  );

  it.each([
    'Gale Warning',
    'Small Craft Advisory',
    'Lake Wind Advisory',
    'Wind Advisory',
    'Brisk Wind Advisory',
    'Dense Fog Advisory',
    'Tsunami Advisory',
  ])('%s rates Avoid, even when Minor', (event) => {
    expect(getRatingEffect(buildTraits(event), 'open')).toBe('Avoid');
  });

  it.each([
    ['Special Weather Statement', true, 'Avoid'],
    ['Special Weather Statement', false, 'Caution'],
    ['Marine Weather Statement', true, 'Avoid'],
    ['Marine Weather Statement', false, 'Caution'],
    ['Flood Advisory', true, 'Caution'],
  ])('%s with hasGeometry %s rates %s', (event, hasGeometry, expected) => {
    expect(getRatingEffect(buildTraits(event, { hasGeometry }), 'open')).toBe(expected);
  });

  it.each([
    ['Extreme', 'Avoid'],
    ['Severe', 'Avoid'],
    ['Moderate', 'Caution'],
    ['Minor', 'Caution'],
    ['Unknown', 'Caution'],
  ])('an unlisted event of severity %s rates %s', (severity, expected) => {
    expect(getRatingEffect(buildTraits('Evacuation Immediate', { severity }), 'open')).toBe(expected);
  });

  it('a marine alert keeps its effect', () => {
    expect(getRatingEffect(buildTraits('Gale Warning', { isMarine: true }), 'open')).toBe('Avoid');
  });

  it('a surf event rates Caution', () => {
    expect(getRatingEffect(buildTraits('Rip Current Statement'), 'open')).toBe('Caution');
  });
});

describe('on sheltered water', () => {
  it.each(['Small Craft Advisory', 'Gale Warning'])('a marine %s rates Caution', (event) => {
    expect(getRatingEffect(buildTraits(event, { isMarine: true }), 'sheltered')).toBe('Caution');
  });

  it.each(['Special Marine Warning', 'Marine Weather Statement'])('a %s still rates Avoid', (event) => {
    expect(getRatingEffect(buildTraits(event, { isMarine: true, hasGeometry: true }), 'sheltered')).toBe(
      'Avoid',
    );
  });

  it.each(['Rip Current Statement', 'Beach Hazards Statement', 'High Surf Advisory'])(
    '%s has no effect',
    (event) => {
      expect(getRatingEffect(buildTraits(event), 'sheltered')).toBeNull();
    },
  );

  it('a land alert keeps its effect', () => {
    expect(getRatingEffect(buildTraits('Wind Advisory'), 'sheltered')).toBe('Avoid');
  });

  it('a marine alert with no effect is not raised to Caution', () => {
    expect(
      getRatingEffect(buildTraits('Hazardous Weather Outlook', { isMarine: true }), 'sheltered'),
    ).toBeNull();
  });
});
