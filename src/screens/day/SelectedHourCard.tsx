import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HourBar } from '@/components/HourBar';
import { layout } from '@/components/layout';
import { describeRating, RatingPill } from '@/components/RatingPill';
import { Touchable } from '@/components/Touchable';
import { summarizeCauses } from '@/domain/factorText';
import type { HourSlot } from '@/domain/rateForecast';
import { useIsCompact } from '@/hooks/useIsCompact';
import { SIZES, SPACING, usePalette } from '@/theme';

import { CursorArea } from './CursorArea';
import type { HourCursor } from './useHourCursor';

const BAR_HEIGHT = 32;
const OUTLINE_WIDTH = 2;

const MemoizedHourBar = memo(HourBar);

interface SelectedHourCardProps {
  slots: readonly HourSlot[];
  cursor: HourCursor;
  /** The hour under the cursor. */
  slot: HourSlot;
  timeText: string;
  isStale: boolean;
}

export function SelectedHourCard({
  slots,
  cursor,
  slot,
  timeText,
  isStale,
}: SelectedHourCardProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const isCompact = useIsCompact();
  const rating = slot.rated?.rating ?? null;
  const causes = slot.rated ? summarizeCauses(slot.rated) : 'Not rated';

  return (
    <Card style={styles.card}>
      <Touchable
        label={`Details for ${timeText}`}
        onPress={() => navigation.navigate('HourDetail', { time: slot.time })}
      >
        <View style={styles.title}>
          <AppText variant={isCompact ? 'heading' : 'value'}>{timeText}</AppText>
          <RatingPill rating={rating} isStale={isStale} />
        </View>
        <View style={!isCompact && layout.row}>
          {/* One line, so that the charts do not move during a drag. The hour's row has the rest. */}
          <AppText variant="detail" isSecondary numberOfLines={1} style={!isCompact && layout.fill}>
            {causes}
          </AppText>
          <View style={layout.tightRow}>
            <AppText variant="detailStrong" color={palette.accent}>
              Details
            </AppText>
            <ChevronRight size={SIZES.iconSmall} color={palette.accent} />
          </View>
        </View>
      </Touchable>
      <CursorArea
        testID="hour-bar"
        label="Hourly ratings"
        valueText={`${timeText}: ${describeRating(rating, isStale)}. ${causes}`}
        cursor={cursor}
        style={styles.bar}
      >
        {(width) => {
          const segmentWidth = width / slots.length;
          return (
            <>
              <MemoizedHourBar slots={slots} isStale={isStale} height={BAR_HEIGHT} />
              <View
                style={[
                  styles.outline,
                  {
                    width: segmentWidth + 2 * OUTLINE_WIDTH,
                    borderColor: palette.primaryText,
                    transform: [{ translateX: cursor.index * segmentWidth }],
                  },
                ]}
              />
            </>
          );
        }}
      </CursorArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  bar: { height: SIZES.touchTarget, justifyContent: 'center' },
  outline: {
    position: 'absolute',
    left: -OUTLINE_WIDTH,
    height: BAR_HEIGHT + 3 * OUTLINE_WIDTH,
    borderRadius: 6,
    borderWidth: OUTLINE_WIDTH,
    pointerEvents: 'none',
  },
});
