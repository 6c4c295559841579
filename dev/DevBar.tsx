import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { useResolvedColorScheme } from '@/hooks/useAppColorScheme';
import { ColorSchemeContext, DENSE_SPACING, SPACING, usePalette } from '@/theme';
import type { Scenario } from '@test/fakes/scenarios/scenario';

import { NotificationPanel, ScenarioPanel } from './DevPanels';
import { type DevSession, LIVE_SCENARIO } from './startDevScenario';

const POLL_INTERVAL_MS = 500;

interface DevBarProps {
  session: DevSession;
  onSelect: (scenario: Scenario) => void;
}

function DevBar({ session: { scenario, notifications }, onSelect }: DevBarProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [openPanel, setOpenPanel] = useState<'scenarios' | 'notifications' | null>(null);
  const [countText, setCountText] = useState('0 sent · 0 scheduled');
  const title = scenario === LIVE_SCENARIO ? scenario.title : 'Sample weather';

  // The stand-in delivers by the clock and emits no events.
  useEffect(() => {
    const timer = setInterval(
      () =>
        setCountText(
          `${notifications.listDelivered().length} sent · ${notifications.listPending().length} scheduled`,
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [notifications]);

  return (
    <View style={[styles.bar, { backgroundColor: palette.surfaceRaised, paddingTop: insets.top }]}>
      <Pressable
        role="button"
        aria-label={`${title}: choose a scenario`}
        onPress={() => setOpenPanel('scenarios')}
        style={[styles.button, layout.fill]}
      >
        <AppText variant="caption" color={palette.accent} numberOfLines={1}>
          {title} ▾
        </AppText>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Notifications: ${countText}`}
        onPress={() => setOpenPanel('notifications')}
        style={styles.button}
      >
        <AppText variant="caption" isSecondary>
          {countText}
        </AppText>
      </Pressable>
      {openPanel === 'scenarios' && (
        <ScenarioPanel activeScenario={scenario} onSelect={onSelect} onClose={() => setOpenPanel(null)} />
      )}
      {openPanel === 'notifications' && (
        <NotificationPanel notifications={notifications} onClose={() => setOpenPanel(null)} />
      )}
    </View>
  );
}

/** Follows the app's theme, because the status bar's icons are drawn over it. */
export function ThemedDevBar(props: DevBarProps): ReactElement {
  const theme = useStore(props.session.store, (state) => state.preferences.theme);
  return (
    <ColorSchemeContext value={useResolvedColorScheme(theme)}>
      <DevBar {...props} />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  button: { paddingHorizontal: SPACING.lg, paddingVertical: DENSE_SPACING.sm },
});
