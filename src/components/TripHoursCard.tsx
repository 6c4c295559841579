import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TRIP_HOURS, MIN_TRIP_HOURS } from '@/domain/preferences';
import { formatCount } from '@/domain/text';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { layout } from './layout';
import { Stepper } from './Stepper';

interface TripHoursCardProps {
  detail: string;
  hours: number;
  onChange: (hours: number) => void;
}

export function TripHoursCard({ detail, hours, onChange }: TripHoursCardProps): ReactElement {
  useChangeAnnouncement(formatCount(hours, 'hour'));
  return (
    <Card style={[layout.spreadRow, styles.card]}>
      <View accessible>
        <AppText variant="bodyStrong">Time on the water</AppText>
        <AppText variant="detail" isSecondary>
          {detail}
        </AppText>
      </View>
      <Stepper
        name="time on the water"
        canDecrease={hours > MIN_TRIP_HOURS}
        canIncrease={hours < MAX_TRIP_HOURS}
        onStep={(direction) => onChange(hours + direction)}
      >
        <AppText variant="heading" aria-label={formatCount(hours, 'hour')} style={styles.value}>
          {hours} h
        </AppText>
      </Stepper>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { rowGap: SPACING.sm },
  value: { minWidth: SPACING.xxxl, textAlign: 'center' },
});
