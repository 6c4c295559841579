import { LIMIT_NAMES, type LimitName, type Limits } from './limits';
import { clamp, roundTo } from './numbers';
import {
  formatQuantityInput,
  getDisplayedBounds,
  parseQuantityInput,
  type QuantityRange,
  readTypedNumber,
} from './quantityInput';
import { formatPreciseQuantity, getPreciseValue, type UnitSystem } from './units';

/** Each kind has a Caution limit and an Avoid limit. */
export const LIMIT_KINDS = ['wind', 'gust', 'storm', 'cold', 'heat', 'wave'] as const;

export type LimitKind = (typeof LIMIT_KINDS)[number];

export const LIMIT_LEVELS = ['Caution', 'Avoid'] as const;

export type LimitLevel = (typeof LIMIT_LEVELS)[number];

interface LimitRange extends QuantityRange {
  /** In displayed units. */
  step: number;
  metricStep?: number;
}

const SPEED_RANGE: LimitRange = { quantity: 'speed', minimum: 0, maximum: 60, step: 1 };
const TEMPERATURE_RANGE: LimitRange = { quantity: 'temperature', minimum: -20, maximum: 130, step: 1 };

export const LIMIT_RANGES: Record<LimitKind, LimitRange> = {
  wind: SPEED_RANGE,
  gust: SPEED_RANGE,
  storm: { quantity: 'percent', minimum: 0, maximum: 100, step: 5 },
  cold: TEMPERATURE_RANGE,
  heat: TEMPERATURE_RANGE,
  wave: { quantity: 'height', minimum: 0, maximum: 20, step: 0.5, metricStep: 0.1 },
};

export interface LimitsDraft {
  /** The stored limits or a preset. A field with no text keeps its value from here. */
  baseline: Limits;
  /** The fields that were typed into or stepped, in the user's units. */
  texts: Partial<Record<LimitName, string>>;
}

export type LimitErrors = Partial<Record<LimitName, string>>;

interface LimitsValidation {
  /** `null` while any field has an error. */
  limits: Limits | null;
  errors: LimitErrors;
}

interface OrderRule {
  /** The field that shows the error. */
  name: LimitName;
  relation: 'below' | 'above';
  otherName: LimitName;
  otherTitle: string;
  kind: LimitKind;
}

const ORDER_RULES: OrderRule[] = [
  ...LIMIT_KINDS.map((kind): OrderRule => ({
    kind,
    name: `${kind}Caution`,
    relation: kind === 'cold' ? 'above' : 'below',
    otherName: `${kind}Avoid`,
    otherTitle: 'Avoid',
  })),
  {
    kind: 'cold',
    name: 'coldCaution',
    relation: 'below',
    otherName: 'heatCaution',
    otherTitle: 'Caution for heat',
  },
  {
    kind: 'heat',
    name: 'heatCaution',
    relation: 'above',
    otherName: 'coldCaution',
    otherTitle: 'Caution for cold',
  },
];

export function createLimitsDraft(baseline: Limits): LimitsDraft {
  return { baseline, texts: {} };
}

export function getLimitText(
  draft: LimitsDraft,
  kind: LimitKind,
  level: LimitLevel,
  units: UnitSystem,
): string {
  const name: LimitName = `${kind}${level}`;
  return draft.texts[name] ?? formatQuantityInput(draft.baseline[name], LIMIT_RANGES[kind].quantity, units);
}

/** The next multiple of the step within the range, in `units`; `null` at the end of the range. */
export function findSteppedLimit(
  draft: LimitsDraft,
  kind: LimitKind,
  level: LimitLevel,
  direction: -1 | 1,
  units: UnitSystem,
): number | null {
  const range = LIMIT_RANGES[kind];
  const step = units === 'metric' ? (range.metricStep ?? range.step) : range.step;
  const value =
    readTypedNumber(getLimitText(draft, kind, level, units), range.quantity, units) ??
    getPreciseValue(draft.baseline[`${kind}${level}`], range.quantity, units);
  // Rounded, because 0.3 / 0.1 is just under 3 in floating point.
  const countSteps = (displayedValue: number): number => roundTo(displayedValue / step, 6);
  const [minimum, maximum] = getDisplayedBounds(range, units);

  const nextCount = direction > 0 ? Math.floor(countSteps(value)) + 1 : Math.ceil(countSteps(value)) - 1;
  const stepCount = clamp(nextCount, Math.ceil(countSteps(minimum)), Math.floor(countSteps(maximum)));
  const steppedValue = roundTo(stepCount * step, 2);
  return Math.sign(steppedValue - value) === direction ? steppedValue : null;
}

// Compares displayed values, so that two fields that read alike never pass as different.
function findOrderError(rule: OrderRule, limits: Limits, units: UnitSystem): string | null {
  const { quantity } = LIMIT_RANGES[rule.kind];
  const value = getPreciseValue(limits[rule.name], quantity, units);
  const otherValue = getPreciseValue(limits[rule.otherName], quantity, units);
  if (rule.relation === 'below' ? value < otherValue : value > otherValue) return null;
  return `Caution must be ${rule.relation} ${rule.otherTitle} (${formatPreciseQuantity(limits[rule.otherName], quantity, units)}).`;
}

export function validateLimitsDraft(draft: LimitsDraft, units: UnitSystem): LimitsValidation {
  const limits = { ...draft.baseline };
  const inputErrors: LimitErrors = {};
  for (const kind of LIMIT_KINDS) {
    for (const level of LIMIT_LEVELS) {
      const name: LimitName = `${kind}${level}`;
      const result = parseQuantityInput(
        getLimitText(draft, kind, level, units),
        LIMIT_RANGES[kind],
        units,
        limits[name],
      );
      if (result.isValid) limits[name] = result.value;
      else inputErrors[name] = result.message;
    }
  }

  const errors = { ...inputErrors };
  for (const rule of ORDER_RULES) {
    if (errors[rule.name] || inputErrors[rule.otherName]) continue;
    const message = findOrderError(rule, limits, units);
    if (message) errors[rule.name] = message;
  }
  return { limits: LIMIT_NAMES.some((name) => errors[name]) ? null : limits, errors };
}
