import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { RATING_ICONS } from '@/components/RatingPill';
import { WriteFailureNotice } from '@/components/StorageNotices';
import { Touchable } from '@/components/Touchable';
import type { NotificationContent, NotificationTarget } from '@/domain/notifications/notification';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useAppData } from '@/hooks/useAppStore';
import { selectActiveLocation, selectLocationById } from '@/store/selectors/locations';
import { RADIUS, SIZES, SPACING, usePalette } from '@/theme';

interface WarningBarProps {
  onOpen: (target: NotificationTarget) => void;
}

function WarningCard({ warning, onOpen }: WarningBarProps & { warning: NotificationContent }): ReactElement {
  const { dismissWarnings } = useActions();
  const palette = usePalette();
  const { title, body, level, target } = warning;
  const { fill, onFill } =
    level === 'notice' ? { fill: palette.accent, onFill: palette.onAccent } : palette.tones[level];
  const Icon = level === 'notice' ? Timer : RATING_ICONS[level];
  // Named only when the screen below shows a different launch.
  const launchName = useAppData((state) =>
    selectActiveLocation(state)?.id === target.locationId
      ? undefined
      : selectLocationById(state, target.locationId)?.name,
  );
  const label = [launchName, title, body].filter(Boolean).join('. ');

  useAnnouncement(label);

  const handleDismiss = (): void => void dismissWarnings(level);

  const handleOpen = (): void => {
    handleDismiss();
    onOpen(target);
  };

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <Touchable label={label} onPress={handleOpen} style={styles.content}>
        <Icon size={SIZES.iconLarge} color={onFill} />
        <View style={layout.fill}>
          {launchName !== undefined && (
            <AppText variant="label" color={onFill}>
              {launchName}
            </AppText>
          )}
          <AppText variant="heading" color={onFill}>
            {title}
          </AppText>
          <AppText variant="detailStrong" color={onFill}>
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton label={`Dismiss ${title}`} icon={X} plainColor={onFill} onPress={handleDismiss} />
    </View>
  );
}

/** Warnings that must be seen on any screen. They take room above it, so they cover nothing. */
export function WarningBar({ onOpen }: WarningBarProps): ReactElement {
  const warnings = useAppData((state) => state.warnings);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { backgroundColor: usePalette().background, paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.list}>
        {warnings.map((warning) => (
          <WarningCard key={warning.level} warning={warning} onOpen={onOpen} />
        ))}
        <WriteFailureNotice />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { maxHeight: '45%' },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs, borderRadius: RADIUS.card },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
