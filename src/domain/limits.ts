import { z } from 'zod';

export const limitsSchema = z.object({
  windCaution: z.number(),
  windAvoid: z.number(),
  gustCaution: z.number(),
  gustAvoid: z.number(),
  stormCaution: z.number(),
  stormAvoid: z.number(),
  coldCaution: z.number(),
  coldAvoid: z.number(),
  heatCaution: z.number(),
  heatAvoid: z.number(),
  waveCaution: z.number(),
  waveAvoid: z.number(),
});

/** In mph, percent, °F and feet, whatever the unit setting. */
export type Limits = z.infer<typeof limitsSchema>;

export type LimitName = keyof Limits;

export const LIMIT_NAMES = limitsSchema.keyof().options;

export const DEFAULT_LIMITS: Limits = {
  windCaution: 10,
  windAvoid: 15,
  gustCaution: 15,
  gustAvoid: 22,
  stormCaution: 20,
  stormAvoid: 40,
  coldCaution: 50,
  coldAvoid: 40,
  heatCaution: 90,
  heatAvoid: 103,
  waveCaution: 2,
  waveAvoid: 3,
};

export function areLimitsEqual(first: Limits, second: Limits): boolean {
  return LIMIT_NAMES.every((name) => first[name] === second[name]);
}
