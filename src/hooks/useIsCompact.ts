import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** The screen is narrow for its text size, so rows should wrap or stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
