import { z } from 'zod';

import { KM_PER_MILE } from '@/domain/geo';
import { roundTo } from '@/domain/numbers';
import { METERS_PER_FOOT, MPH_PER_KNOT } from '@/domain/units';

import { NwsError } from './NwsError';

/** Throws an `unreadable` error that names the first invalid field. */
export function validateBody<Schema extends z.ZodType>(
  schema: Schema,
  body: unknown,
  responseName: string,
): z.output<Schema> {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new NwsError(
    'unreadable',
    `Invalid ${responseName} response at "${issue?.path.join('.')}": ${issue?.message}`,
  );
}

/** For a field that may be absent, null or malformed without spoiling the rest of the response. */
export function allowMissing<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodNullable<Schema>> {
  return schema.nullable().catch(null);
}

export const wireTimeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

export const quantitySchema = z.object({ unitCode: z.string(), value: z.number().nullable() });

export type WireQuantity = z.infer<typeof quantitySchema>;

type Converter = (value: number) => number;

interface Dimension {
  converters: Record<string, Converter>;
  decimalCount: number;
  /** A value outside this range is a sentinel or a fault, and counts as missing. */
  minimum: number;
  maximum: number;
}

const METERS_PER_MILE = KM_PER_MILE * 1000;
const MB_PER_INCH_OF_MERCURY = 33.8639;

const keepValue: Converter = (value) => value;

// Values are rounded here, once, so that a number never disagrees with its rating.
const DIMENSIONS = {
  tempF: {
    converters: { degC: (value) => (value * 9) / 5 + 32, degF: keepValue },
    decimalCount: 0,
    minimum: -130,
    maximum: 150,
  },
  speedMph: {
    converters: {
      'km_h-1': (value) => value / KM_PER_MILE,
      'm_s-1': (value) => (value * 3.6) / KM_PER_MILE,
      kt: (value) => value * MPH_PER_KNOT,
      'mi_h-1': keepValue,
    },
    decimalCount: 0,
    minimum: 0,
    maximum: 300,
  },
  percent: { converters: { percent: keepValue }, decimalCount: 0, minimum: 0, maximum: 100 },
  angleDeg: { converters: { 'degree_(angle)': keepValue }, decimalCount: 0, minimum: 0, maximum: 360 },
  distanceMi: {
    converters: { m: (value) => value / METERS_PER_MILE },
    decimalCount: 2,
    minimum: 0,
    maximum: 1000,
  },
  heightFt: {
    converters: { m: (value) => value / METERS_PER_FOOT },
    decimalCount: 1,
    minimum: 0,
    maximum: 150,
  },
  pressureMb: {
    converters: {
      Pa: (value) => value / 100,
      hPa: keepValue,
      inHg: (value) => value * MB_PER_INCH_OF_MERCURY,
    },
    decimalCount: 2,
    minimum: 500,
    maximum: 1100,
  },
} satisfies Record<string, Dimension>;

export type DimensionName = keyof typeof DIMENSIONS;

/** Converts values in `unitCode` to the app's unit. An unknown unit makes every value missing. */
export function createUnitConverter(
  dimensionName: DimensionName,
  unitCode: string,
): (value: number) => number | null {
  const { converters, decimalCount, minimum, maximum }: Dimension = DIMENSIONS[dimensionName];
  // The prefix is `wmoUnit:`, or `unit:` in older grids.
  const unit = unitCode.replace(/^(wmoUnit|unit):/, '');
  const convert = Object.hasOwn(converters, unit) ? converters[unit] : undefined;
  return (value) => {
    if (!convert) return null;
    const converted = roundTo(convert(value), decimalCount);
    return converted >= minimum && converted <= maximum ? converted : null;
  };
}

export function convertQuantity(dimensionName: DimensionName, quantity: WireQuantity | null): number | null {
  if (quantity === null || quantity.value === null) return null;
  return createUnitConverter(dimensionName, quantity.unitCode)(quantity.value);
}
