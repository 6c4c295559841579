import { areLimitsEqual, DEFAULT_LIMITS, type Limits } from './limits';

export const PRESET_NAMES = ['Beginner', 'Default', 'Advanced'] as const;

type PresetName = (typeof PRESET_NAMES)[number];

/** This app's own suggestions. No paddling body has approved them. */
export const LIMIT_PRESETS: Record<PresetName, Limits> = {
  Beginner: {
    windCaution: 8,
    windAvoid: 12,
    gustCaution: 12,
    gustAvoid: 17,
    stormCaution: 10,
    stormAvoid: 30,
    coldCaution: 60,
    coldAvoid: 50,
    heatCaution: 85,
    heatAvoid: 95,
    waveCaution: 1,
    waveAvoid: 2,
  },
  Default: DEFAULT_LIMITS,
  Advanced: {
    windCaution: 15,
    windAvoid: 20,
    gustCaution: 20,
    gustAvoid: 25,
    stormCaution: 20,
    stormAvoid: 40,
    coldCaution: 45,
    coldAvoid: 32,
    heatCaution: 90,
    heatAvoid: 103,
    waveCaution: 3,
    waveAvoid: 5,
  },
};

export function findPresetName(limits: Limits): PresetName | null {
  return PRESET_NAMES.find((name) => areLimitsEqual(LIMIT_PRESETS[name], limits)) ?? null;
}
