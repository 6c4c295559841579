import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';

interface SkeletonProps {
  label: string;
  /** The heights of the cards that are loading. */
  blockHeights: readonly number[];
}

export function Skeleton({ label, blockHeights }: SkeletonProps): ReactElement {
  const palette = usePalette();
  const lineStyle = [styles.line, { backgroundColor: palette.surfaceRaised }];
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={layout.stack}>
      {blockHeights.map((minHeight, index) => (
        <View key={index} style={[styles.block, { minHeight, backgroundColor: palette.surface }]}>
          {index === 0 ? (
            <AppText variant="label" isSecondary>
              {label}
            </AppText>
          ) : (
            <View style={[lineStyle, styles.shortLine]} />
          )}
          <View style={[lineStyle, layout.fill]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  line: { minHeight: SPACING.md, borderRadius: RADIUS.control },
  shortLine: { width: '35%' },
});
