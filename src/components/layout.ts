import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

/** Arrangements that most screens repeat. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centerText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  /** Two ends of a line, which wrap when they do not fit. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.sm },
});
