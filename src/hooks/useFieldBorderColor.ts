import { usePalette } from '@/theme';

/** The outline of a field: an error outranks the focus. */
export function useFieldBorderColor(hasError: boolean, isFocused: boolean, restingColor: string): string {
  const palette = usePalette();
  if (hasError) return palette.tones.Avoid.fill;
  return isFocused ? palette.accent : restingColor;
}
