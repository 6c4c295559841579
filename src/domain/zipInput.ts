import { acceptInput, type InputResult, normalizeTypedText, rejectInput } from './inputResult';

/** Returns the five digits of a ZIP or ZIP+4. */
export function parseZipInput(text: string): InputResult<string> {
  const compactText = normalizeTypedText(text).replace(/\s/g, '');
  if (/^\d{5}(-?\d{4})?$/.test(compactText)) return acceptInput(compactText.slice(0, 5));
  if (compactText === '') return rejectInput('Enter a 5-digit ZIP code.');
  if (/[^\d-]/.test(compactText)) return rejectInput('A ZIP code is digits only, like 21401.');
  return rejectInput('A ZIP code has 5 digits, like 21401.');
}
