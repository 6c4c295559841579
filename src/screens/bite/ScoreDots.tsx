import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BITE_SCORES, type BiteScore } from '@/domain/bite';
import { RADIUS, usePalette } from '@/theme';

/** From one filled dot for Poor to four for Excellent. */
export function ScoreDots({ score }: { score: BiteScore }): ReactElement {
  const { accent, border } = usePalette();
  return (
    <View style={styles.dots}>
      {BITE_SCORES.map((dotScore, index) => (
        <View
          key={dotScore}
          style={[styles.dot, { backgroundColor: index <= BITE_SCORES.indexOf(score) ? accent : border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
