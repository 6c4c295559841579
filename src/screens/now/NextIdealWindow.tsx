import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ListCard } from '@/components/Card';
import { LinkRow } from '@/components/ListRow';
import { getLocalDate } from '@/domain/localTime';
import { findNextIdealInterval } from '@/domain/recommendedInterval';
import { formatInterval, formatRelativeDay } from '@/domain/timeText';
import { useAppData } from '@/hooks/useAppStore';
import type { RatedForecast } from '@/store/selectors/forecast';

interface NextIdealWindowProps {
  forecast: RatedForecast;
  timeZone: string;
}

export function NextIdealWindow({ forecast, timeZone }: NextIdealWindowProps): ReactElement {
  const navigation = useNavigation();
  const interval = useAppData(useShallow((state) => findNextIdealInterval(forecast.slots, state.now)));

  if (!interval) {
    return (
      <ListCard>
        <LinkRow
          icon={CalendarClock}
          title="No Ideal daylight hours this week"
          onPress={() => navigation.navigate('Tabs', { screen: 'Outlook' })}
        />
      </ListCard>
    );
  }

  const date = getLocalDate(interval.start, timeZone);
  const dayText = formatRelativeDay(date, getLocalDate(forecast.currentHourStart, timeZone));
  const parts = [
    `${dayText} ${formatInterval(interval, timeZone)}`,
    interval.isTentative && 'tentative',
    forecast.isStale && 'stale',
  ];
  return (
    <ListCard>
      <LinkRow
        icon={CalendarClock}
        title="Next Ideal window"
        detail={parts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Day', { date })}
      />
    </ListCard>
  );
}
