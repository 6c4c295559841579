import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DENSE_SPACING,
  RADIUS,
  SIZES,
  SPACING,
  TEXT_SPACING,
  type Tone,
  usePalette,
  withOpacity,
} from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface BannerProps {
  /** `info` is a prompt that says nothing about the rating. */
  tone: Tone | 'info';
  icon: LucideIcon;
  title: string;
  lines?: readonly string[];
  onPress?: () => void;
  /** A control beside the text, for a banner that is not itself pressable. */
  action?: ReactNode;
}

/** The one banner for alerts, offline and notices. */
export function Banner({ tone, icon: Icon, title, lines = [], onPress, action }: BannerProps): ReactElement {
  const palette = usePalette();
  const { text, tint, fill } =
    tone === 'info'
      ? { text: palette.accent, tint: palette.surface, fill: palette.accent }
      : palette.tones[tone];
  const containerStyle = [styles.banner, { backgroundColor: tint, borderColor: withOpacity(fill, 0.65) }];
  const label = [title, ...lines].join('. ');

  const content = (
    <>
      <Icon size={SIZES.iconLarge} color={text} />
      <View accessible={!onPress} aria-label={onPress ? undefined : label} style={layout.fill}>
        <AppText variant="bodyStrong" color={text}>
          {title}
        </AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="detail">
            {line}
          </AppText>
        ))}
      </View>
      {onPress ? <ChevronRight size={SIZES.icon} color={text} /> : action}
    </>
  );

  if (!onPress) return <View style={containerStyle}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={containerStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: DENSE_SPACING.lg,
    paddingVertical: TEXT_SPACING.inset,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
