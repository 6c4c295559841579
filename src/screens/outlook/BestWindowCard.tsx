import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ToneCard } from '@/components/Card';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { getLocalDate, type LocalDate } from '@/domain/localTime';
import { describeRecommendedInterval, explainMissingInterval } from '@/domain/recommendedIntervalText';
import { formatInterval, formatRelativeDay } from '@/domain/timeText';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecommendedInterval } from '@/hooks/useRecommendedInterval';
import type { RatedForecast } from '@/store/selectors/forecast';
import { DENSE_SPACING, getTone, usePalette } from '@/theme';

import { TripLengthButton } from './TripLengthButton';

interface CardText {
  caption: string;
  /** The title wraps between its parts before it wraps inside one. */
  titleParts: string[];
  lines: string[];
}

function joinCardText({ caption, titleParts, lines }: CardText): string {
  return [`${caption}: ${titleParts.join(' ')}`, ...lines].join('. ');
}

function CardTextBlock({ caption, titleParts, lines, color }: CardText & { color: string }): ReactElement {
  return (
    <>
      <AppText variant="label" color={color}>
        {caption}
      </AppText>
      <View style={styles.title}>
        {titleParts.map((part) => (
          <AppText key={part} variant="value" color={color} style={layout.shrink}>
            {part}
          </AppText>
        ))}
      </View>
      {lines.map((line, index) => (
        <AppText key={line} variant={index === 0 ? 'detailStrong' : 'detail'} color={color}>
          {line}
        </AppText>
      ))}
    </>
  );
}

interface BestWindowCardProps {
  forecast: RatedForecast;
  timeZone: string;
  onOpenDay: (date: LocalDate) => void;
}

export function BestWindowCard({ forecast, timeZone, onOpenDay }: BestWindowCardProps): ReactElement {
  const { slots, currentHourStart, isStale } = forecast;
  const { tripHours, units } = usePreferences();
  const interval = useRecommendedInterval(slots);
  const isCompact = useIsCompact();
  const tone = getTone(interval?.rating ?? null, isStale);
  const color = usePalette().tones[tone].onGradient;
  const caption = isStale ? 'Best window · Stale' : 'Best window';
  const textStyle = !isCompact && layout.fill;

  const renderText = (): ReactElement => {
    if (interval === null) {
      const text = {
        caption,
        titleParts: [`No ${tripHours}-hour window`],
        lines: [explainMissingInterval(slots, currentHourStart)],
      };
      return (
        <View accessible aria-label={joinCardText(text)} style={textStyle}>
          <CardTextBlock {...text} color={color} />
        </View>
      );
    }
    const date = getLocalDate(interval.start, timeZone);
    const text = {
      caption,
      titleParts: [
        formatRelativeDay(date, getLocalDate(currentHourStart, timeZone)),
        formatInterval(interval, timeZone),
      ],
      lines: describeRecommendedInterval(interval, units),
    };
    return (
      <Touchable label={joinCardText(text)} onPress={() => onOpenDay(date)} style={textStyle}>
        <CardTextBlock {...text} color={color} />
      </Touchable>
    );
  };

  return (
    <ToneCard tone={tone} style={isCompact ? layout.stack : layout.row}>
      {renderText()}
      <TripLengthButton color={color} />
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: DENSE_SPACING.sm, marginVertical: 2 },
});
