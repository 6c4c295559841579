/** The outcome of reading typed text: its value, or a message for the user that names the problem. */
export type InputResult<Value> = { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptInput<Value>(value: Value): InputResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(message: string): InputResult<never> {
  return { isValid: false, message };
}

/** Folds what keyboards and pasting add: full-width digits, typographic dashes and invisible characters. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .trim();
}

export function getInputError(result: InputResult<unknown>): string | null {
  return result.isValid ? null : result.message;
}
