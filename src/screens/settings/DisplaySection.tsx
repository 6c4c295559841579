import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, SectionCaption } from '@/components/Card';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import type { ThemePreference } from '@/domain/preferences';
import type { UnitSystem } from '@/domain/units';
import { useActions } from '@/hooks/useAppStore';
import { usePreferences } from '@/hooks/usePreferences';
import { SPACING } from '@/theme';

const UNIT_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'us', label: '°F, mph' },
  { value: 'metric', label: '°C, km/h' },
  { value: 'knots', label: '°F, knots' },
];

const THEME_OPTIONS: SegmentOption<ThemePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function DisplaySection(): ReactElement {
  const { updatePreferences } = useActions();
  const preferences = usePreferences();
  return (
    <>
      <SectionCaption>Units and theme</SectionCaption>
      <Card style={styles.card}>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          selectedValue={preferences.units}
          onSelect={(units) => updatePreferences({ units })}
        />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          selectedValue={preferences.theme}
          onSelect={(theme) => updatePreferences({ theme })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
});
