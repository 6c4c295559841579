import { type KeyboardTypeOptions, Platform } from 'react-native';

import type { Quantity } from '@/domain/units';

/** A keypad with a decimal mark, and with a minus sign for a temperature. No iOS number pad has one. */
export function getKeyboardType(quantity: Quantity): KeyboardTypeOptions {
  if (quantity !== 'temperature') return 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}
