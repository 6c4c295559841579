import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Fish from 'lucide-react-native/icons/fish';
import Settings from 'lucide-react-native/icons/settings';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACING, usePalette } from '@/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Now: Waves,
  Outlook: CalendarDays,
  Bite: Fish,
  Settings,
};

// VoiceOver has no tab role, and would say nothing for it.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// Four labels share the width, as in the platforms' own tab bars.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderTopColor: palette.border,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? palette.accent : palette.secondaryText;
        const Icon = TAB_ICONS[name as keyof TabParamList];
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: color }]} />
            <Icon size={SIZES.iconLarge} color={color} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 40,
    height: 3,
    marginBottom: SPACING.xs,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
