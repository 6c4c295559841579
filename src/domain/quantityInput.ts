import { acceptInput, type InputResult, normalizeTypedText, rejectInput } from './inputResult';
import { roundTo } from './numbers';
import { formatCount } from './text';
import {
  appendUnit,
  convertToBase,
  getPreciseDecimalCount,
  getPreciseValue,
  getUnitSymbol,
  type Quantity,
  type UnitSystem,
} from './units';

/** What a field accepts, in base units. Both bounds are included. */
export interface QuantityRange {
  quantity: Quantity;
  minimum: number;
  maximum: number;
}

// A comma before three digits could be a thousands separator, so it is not read as a decimal mark.
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*|,\d{0,2})?|[.,]\d+)$/;

/** The number in `text`, which may end with the field's own unit; `null` when there is none. */
export function readTypedNumber(text: string, quantity: Quantity, units: UnitSystem): number | null {
  const unitSuffix = new RegExp(`\\s?°?\\s?(${getUnitSymbol(quantity, units).replace('°', '')})?$`, 'i');
  const numberText = normalizeTypedText(text).replace(unitSuffix, '');
  // Adding 0 turns -0 into 0.
  return NUMBER_PATTERN.test(numberText) ? Number(numberText.replace(',', '.')) + 0 : null;
}

/** The bounds as the user sees them. Input is compared with these, so that each is itself accepted. */
export function getDisplayedBounds(range: QuantityRange, units: UnitSystem): [number, number] {
  return [
    getPreciseValue(range.minimum, range.quantity, units),
    getPreciseValue(range.maximum, range.quantity, units),
  ];
}

/** The text of a field that holds `baseValue`. */
export function formatQuantityInput(baseValue: number, quantity: Quantity, units: UnitSystem): string {
  return String(getPreciseValue(baseValue, quantity, units));
}

/**
 * Reads `text` in `units` and returns it in base units. Text that reads as `storedValue` returns
 * `storedValue` itself, so that displaying a value in other units never changes it.
 */
export function parseQuantityInput(
  text: string,
  range: QuantityRange,
  units: UnitSystem,
  storedValue: number | null,
): InputResult<number> {
  const { quantity } = range;
  const [minimum, maximum] = getDisplayedBounds(range, units);
  const rangeText = `from ${minimum} to ${appendUnit(maximum, quantity, units)}`;
  const decimalCount = getPreciseDecimalCount(quantity, units);
  const value = readTypedNumber(text, quantity, units);

  if (normalizeTypedText(text) === '') return rejectInput(`Enter a number ${rangeText}.`);
  if (value === null) return rejectInput(`Use digits only, ${rangeText}.`);
  if (value < minimum) return rejectInput(`Too low. Enter a number ${rangeText}.`);
  if (value > maximum) return rejectInput(`Too high. Enter a number ${rangeText}.`);
  if (roundTo(value, decimalCount) !== value)
    return rejectInput(`Use at most ${formatCount(decimalCount, 'decimal place')}.`);
  if (storedValue !== null && getPreciseValue(storedValue, quantity, units) === value)
    return acceptInput(storedValue);
  return acceptInput(convertToBase(value, quantity, units));
}
