import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, type Tone, usePalette } from '@/theme';

import { AppText } from './AppText';

interface CardProps extends ViewProps {
  /** Makes the card one screen reader stop. Leave it out when the card holds controls. */
  summary?: string;
}

export function Card({ summary, style, ...viewProps }: CardProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible={summary !== undefined}
      aria-label={summary}
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.border }, style]}
      {...viewProps}
    />
  );
}

/** A card filled with a rating's color. Its text uses that tone's `onGradient`. */
export function ToneCard({ tone, summary, style, ...viewProps }: CardProps & { tone: Tone }): ReactElement {
  const { gradientStart, gradientEnd } = usePalette().tones[tone];
  return (
    <LinearGradient
      accessible={summary !== undefined}
      aria-label={summary}
      colors={[gradientStart, gradientEnd]}
      style={[styles.toneCard, style]}
      {...viewProps}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

/** A card of rows, with a line between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** The small heading above a card. */
export function SectionCaption({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" isSecondary style={styles.caption}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  toneCard: { padding: SPACING.lg, borderRadius: RADIUS.ratingCard, overflow: 'hidden' },
  listCard: { paddingVertical: 0 },
  divider: { height: 1 },
  caption: { marginTop: SPACING.sm },
});
