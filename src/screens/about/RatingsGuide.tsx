import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { RatingPill } from '@/components/RatingPill';
import type { Rating } from '@/domain/rating';
import { SPACING } from '@/theme';

const MEANINGS: { name: string; rating: Rating | null; meaning: string }[] = [
  { name: 'Ideal', rating: 'Ideal', meaning: 'The forecast is within all of your limits.' },
  {
    name: 'Caution',
    rating: 'Caution',
    meaning: 'Something reaches a Caution limit, or part of the forecast is missing.',
  },
  {
    name: 'Avoid',
    rating: 'Avoid',
    meaning: 'Something reaches an Avoid limit, or an official warning for paddlers is in effect.',
  },
  {
    name: 'Gray',
    rating: null,
    meaning: 'The forecast is missing, or too old to rely on. Reconnect before you launch.',
  },
];

export function RatingsGuide(): ReactElement {
  return (
    <ListCard>
      <View accessible style={styles.row}>
        <AppText variant="bodyStrong">Each hour takes the rating of its worst factor.</AppText>
        <AppText variant="detail" isSecondary>
          Wind, gusts, storm chance, feels-like and open-water waves are compared with your limits. Official
          alerts, fog, cold water, offshore wind and wind measured nearby can make an hour worse. Darkness
          never changes a rating.
        </AppText>
      </View>
      {MEANINGS.map(({ name, rating, meaning }) => (
        <View key={name} accessible aria-label={`${name}: ${meaning}`} style={styles.row}>
          <RatingPill rating={rating} isStale={false} text={name} />
          <AppText variant="detail">{meaning}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: SPACING.sm, paddingVertical: SPACING.md },
});
