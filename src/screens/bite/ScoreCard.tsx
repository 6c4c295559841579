import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import type { BiteDay } from '@/domain/bite';
import { getLitFraction, getMoonPhaseName } from '@/domain/moonPhase';
import { useIsCompact } from '@/hooks/useIsCompact';
import { ARTWORK_COLORS, DENSE_SPACING, RADIUS, SPACING, TEXT_SPACING, withOpacity } from '@/theme';

import { MoonDisc } from './MoonDisc';

const { nightGradient, onNight } = ARTWORK_COLORS;

function listNotes({ reasons, pressureChangeMb }: BiteDay): string[] {
  return [
    ...(reasons.length === 0 ? ['Nothing earns a point.'] : []),
    ...(pressureChangeMb === null
      ? ['No pressure data for this day, so the score is from moon and light only.']
      : []),
  ];
}

interface ScoreCardProps {
  biteDay: BiteDay;
  /** "Today", "Tomorrow" or a weekday. */
  dayName: string;
  lat: number;
}

export function ScoreCard({ biteDay, dayName, lat }: ScoreCardProps): ReactElement {
  const isCompact = useIsCompact();
  const { score, reasons, forecast } = biteDay;
  const title = `${dayName}'s bite`;
  const phaseText = `${getMoonPhaseName(forecast.moonPhase)} · ${Math.round(100 * getLitFraction(forecast.moonPhase))}% lit`;
  const reasonTexts = reasons.map(({ name, points }) => `+${points} ${name}`);
  const note = listNotes(biteDay).join(' ');

  return (
    <LinearGradient
      accessible
      aria-label={[`${title}: ${score}`, phaseText, ...reasonTexts, note].filter(Boolean).join('. ')}
      colors={nightGradient}
      style={styles.card}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="label" color={onNight}>
            {title}
          </AppText>
          <AppText
            variant={isCompact ? 'screenTitle' : 'rating'}
            color={onNight}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {score}
          </AppText>
          <AppText variant={isCompact ? 'detailStrong' : 'bodyStrong'} color={onNight}>
            {phaseText}
          </AppText>
        </View>
        <MoonDisc phase={forecast.moonPhase} lat={lat} size={isCompact ? 64 : 84} />
      </View>
      {reasonTexts.length > 0 && (
        <View style={styles.reasons}>
          {reasonTexts.map((text) => (
            <View key={text} style={styles.reason}>
              <AppText variant="caption" color={onNight}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {note !== '' && (
        <AppText variant="detail" color={onNight}>
          {note}
        </AppText>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.ratingCard },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: DENSE_SPACING.sm },
  reason: {
    flexShrink: 1,
    paddingHorizontal: TEXT_SPACING.inset,
    paddingVertical: TEXT_SPACING.line,
    borderRadius: RADIUS.full,
    backgroundColor: withOpacity(onNight, 0.16),
  },
});
