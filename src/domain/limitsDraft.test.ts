import { findPresetName, LIMIT_PRESETS, PRESET_NAMES } from './limitPresets';
import { DEFAULT_LIMITS } from './limits';
import { createLimitsDraft, findSteppedLimit, type LimitsDraft, validateLimitsDraft } from './limitsDraft';
import { UNIT_SYSTEMS, type UnitSystem } from './units';

function validateTexts(texts: LimitsDraft['texts'], units: UnitSystem = 'us') {
  return validateLimitsDraft({ baseline: DEFAULT_LIMITS, texts }, units);
}

describe('validateLimitsDraft', () => {
  it.each(UNIT_SYSTEMS)('keeps every untouched value exactly, in %s units', (units) => {
    const limits = { ...DEFAULT_LIMITS, windCaution: 12.427423, coldAvoid: 39.92 };

    expect(validateLimitsDraft(createLimitsDraft(limits), units).limits).toEqual(limits);
  });

  it('changes only the field that was typed into', () => {
    expect(validateTexts({ coldAvoid: '5' }, 'metric').limits).toEqual({ ...DEFAULT_LIMITS, coldAvoid: 41 });
  });

  it('gives no limits while a field has an error', () => {
    expect(validateTexts({ waveAvoid: 'abc' }).limits).toBeNull();
  });

  it('rejects a Caution limit that equals its Avoid limit', () => {
    expect(validateTexts({ stormCaution: '40' }).errors).toEqual({
      stormCaution: 'Caution must be below Avoid (40%).',
    });
  });

  it('requires cold Caution to be above cold Avoid', () => {
    expect(validateTexts({ coldAvoid: '55' }).errors).toEqual({
      coldCaution: 'Caution must be above Avoid (55°F).',
    });
  });

  it('marks both fields when cold Caution reaches heat Caution', () => {
    expect(validateTexts({ coldCaution: '90' }).errors).toEqual({
      coldCaution: 'Caution must be below Caution for heat (90°F).',
      heatCaution: 'Caution must be above Caution for cold (90°F).',
    });
  });

  it('does not compare a field with one that cannot be read', () => {
    expect(Object.keys(validateTexts({ windCaution: '30', windAvoid: '' }).errors)).toEqual(['windAvoid']);
  });

  it('rejects two limits that read alike although their stored values differ', () => {
    const draft = { baseline: { ...DEFAULT_LIMITS, windAvoid: 15.03 }, texts: { windCaution: '15' } };

    expect(Object.keys(validateLimitsDraft(draft, 'us').errors)).toEqual(['windCaution']);
  });
});

describe('findSteppedLimit', () => {
  it.each([
    ['wind', '10', 1, 'us', 11],
    ['wind', '16.1', 1, 'metric', 17],
    ['wind', '16.1', -1, 'metric', 16],
    ['storm', '22', 1, 'us', 25],
    ['cold', '0', -1, 'us', -1],
    ['wave', '2', 1, 'us', 2.5],
    ['wave', '0.3', 1, 'metric', 0.4],
    ['wave', '0.61', -1, 'metric', 0.6],
  ] as const)('steps %s from %s by %d in %s units to %d', (kind, text, direction, units, expected) => {
    const draft = { baseline: DEFAULT_LIMITS, texts: { [`${kind}Caution`]: text } };

    expect(findSteppedLimit(draft, kind, 'Caution', direction, units)).toBe(expected);
  });

  function stepWind(text: string, direction: -1 | 1, units: UnitSystem = 'us') {
    return findSteppedLimit(
      { baseline: DEFAULT_LIMITS, texts: { windCaution: text } },
      'wind',
      'Caution',
      direction,
      units,
    );
  }

  it('stops at the last round number of the range', () => {
    expect([stepWind('0', -1), stepWind('60', 1), stepWind('96', 1, 'metric')]).toEqual([null, null, null]);
  });

  it('steps a value outside the range back into it', () => {
    expect(stepWind('500', -1)).toBe(60);
  });

  it('steps from the baseline when the text is not a number', () => {
    expect(stepWind('abc', 1)).toBe(11);
  });
});

describe('presets', () => {
  it.each(PRESET_NAMES)('%s is valid and recognized in every unit system', (name) => {
    const results = UNIT_SYSTEMS.map((units) =>
      validateLimitsDraft(createLimitsDraft(LIMIT_PRESETS[name]), units),
    );

    expect(results.map(({ limits }) => limits && findPresetName(limits))).toEqual([name, name, name]);
  });

  it('names no preset for custom limits', () => {
    expect(findPresetName({ ...DEFAULT_LIMITS, waveAvoid: 4 })).toBeNull();
  });
});
