import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DisclaimerCard } from '@/components/DisclaimerCard';
import { layout } from '@/components/layout';
import { TAGLINE } from '@/components/tagline';
import { useActions } from '@/hooks/useAppStore';
import { useSavedLocations } from '@/hooks/useLocations';
import { SPACING } from '@/theme';

import { DawnScene } from './DawnScene';

export function DisclaimerScreen(): ReactElement {
  const { updatePreferences, activateCurrentPosition } = useActions();
  const hasLocation = useSavedLocations().length > 0;
  const insets = useSafeAreaInsets();

  const handleContinue = (): void => {
    if (!hasLocation) void activateCurrentPosition();
    void updatePreferences({ disclaimerAccepted: true });
  };

  return (
    <View style={layout.fill}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <DawnScene style={styles.scene} />
        <View style={styles.text}>
          <View>
            <AppText role="heading" variant="rating">
              Skeg
            </AppText>
            <AppText isSecondary>{TAGLINE}</AppText>
          </View>
          <DisclaimerCard />
        </View>
      </ScrollView>
      <Button
        label="Continue"
        onPress={handleContinue}
        style={[styles.button, { marginBottom: insets.bottom + SPACING.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scene: { flexGrow: 1 },
  text: { gap: SPACING.lg, padding: SPACING.lg },
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
