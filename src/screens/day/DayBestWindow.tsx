import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RATING_ICONS } from '@/components/RatingPill';
import { describeRecommendedInterval, explainMissingInterval } from '@/domain/recommendedIntervalText';
import { formatInterval } from '@/domain/timeText';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecommendedInterval } from '@/hooks/useRecommendedInterval';
import { getTone } from '@/theme';

import type { DayProps } from './DayProps';

export function DayBestWindow({ day, timeZone, currentHourStart, isStale }: DayProps): ReactElement {
  const { tripHours, units } = usePreferences();
  const interval = useRecommendedInterval(day.slots);

  if (interval === null) {
    return (
      <Banner
        tone="Stale"
        icon={CalendarX}
        title={`No ${tripHours}-hour window`}
        lines={[explainMissingInterval(day.slots, currentHourStart)]}
      />
    );
  }

  const { start, end } = day.forecast.interval;
  const isWholeDay = interval.start === start && interval.end === end;
  return (
    <Banner
      tone={getTone(interval.rating, isStale)}
      icon={RATING_ICONS[interval.rating]}
      title={`Best window: ${isWholeDay ? 'all day' : formatInterval(interval, timeZone)}`}
      lines={describeRecommendedInterval(interval, units)}
    />
  );
}
