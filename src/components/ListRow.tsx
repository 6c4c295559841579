import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

// From this text size, a long word needs the width that the icon and the value would take.
const LARGE_FONT_SCALE = 1.5;

interface RowContentProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
}

function RowContent({
  icon: Icon,
  title,
  detail,
  value,
  children,
}: RowContentProps & { value?: string; children: ReactNode }): ReactElement {
  const palette = usePalette();
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const valueText = value !== undefined && (
    <AppText variant="detail" isSecondary>
      {value}
    </AppText>
  );
  return (
    <>
      {!isLargeText && (
        <View style={[styles.iconTile, { backgroundColor: palette.surfaceRaised }]}>
          <Icon size={SIZES.icon} color={palette.accent} />
        </View>
      )}
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" isSecondary>
            {detail}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {children}
    </>
  );
}

interface LinkRowProps extends RowContentProps {
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function LinkRow({ value, isBusy = false, onPress, ...content }: LinkRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={[content.title, content.detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={styles.row}
    >
      <RowContent {...content} value={value}>
        {isBusy ? (
          <ActivityIndicator color={palette.accent} />
        ) : (
          <ChevronRight size={SIZES.icon} color={palette.secondaryText} />
        )}
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which is easier to hit with wet hands than the platform's own. */
export function SwitchRow({ isOn, isDisabled = false, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      label={[content.title, content.detail].filter(Boolean).join(', ')}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content}>
        <View
          style={[
            styles.track,
            isOn
              ? { backgroundColor: palette.accent, borderColor: palette.accent, alignItems: 'flex-end' }
              : { backgroundColor: palette.surfaceRaised, borderColor: palette.tones.Stale.fill },
            isDisabled && styles.disabled,
          ]}
        >
          <View
            style={[styles.thumb, { backgroundColor: isOn ? palette.onAccent : palette.tones.Stale.fill }]}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: SPACING.sm,
  },
  iconTile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  track: {
    width: 51,
    height: 31,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  thumb: { width: 25, height: 25, borderRadius: RADIUS.full },
  disabled: { opacity: 0.4 },
});
