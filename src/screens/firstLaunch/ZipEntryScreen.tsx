import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { LocatingIndicator } from '@/components/LocatingIndicator';
import { BackButton } from '@/components/ScreenHeader';
import { UnreadableRecordsNotice } from '@/components/StorageNotices';
import { useAppData } from '@/hooks/useAppStore';
import type { StackScreenProps } from '@/navigation/routes';
import type { PositionState } from '@/store/state';
import { SPACING } from '@/theme';

import { DawnScene } from './DawnScene';
import { ZipForm } from './ZipForm';

// Keeps the place name and the main button above the keyboard with the field.
const KEYBOARD_OFFSET = 130;

const DEFAULT_PROMPT = 'Enter a US ZIP code near the water.';

const FIRST_LAUNCH_PROMPTS: Partial<Record<PositionState['status'], string>> = {
  denied: 'Location is off, so enter a US ZIP code.',
  unavailable: "Your phone couldn't find its position, so enter a US ZIP code.",
  outsideUs: 'Alerts unavailable outside the US, and there is no forecast near you. Enter a US ZIP code.',
  moved: "Couldn't load the forecast for your position, so enter a US ZIP code.",
};

export function ZipEntryScreen({
  navigation,
  route,
}: StackScreenProps<'FirstLocation' | 'ZipEntry'>): ReactElement {
  const insets = useSafeAreaInsets();
  const status = useAppData((state) => state.position.status);
  const isAwaitingFix = useAppData((state) => state.isAwaitingFix);
  const isFirstLaunch = route.name === 'FirstLocation';
  // Only the first fix hides the form; a later one must not discard typed text.
  const [isAwaitingFirstFix, setIsAwaitingFirstFix] = useState(isFirstLaunch && isAwaitingFix);
  if (isAwaitingFirstFix && !isAwaitingFix) setIsAwaitingFirstFix(false);
  const prompt = (isFirstLaunch ? FIRST_LAUNCH_PROMPTS[status] : undefined) ?? DEFAULT_PROMPT;

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      <DawnScene>{!isFirstLaunch && <BackButton />}</DawnScene>
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View>
          <AppText role="heading" variant="screenTitle">
            Where do you paddle?
          </AppText>
          {!isAwaitingFirstFix && (
            <AppText variant="detail" isSecondary>
              {prompt}
            </AppText>
          )}
        </View>
        <UnreadableRecordsNotice />
        {isAwaitingFirstFix ? (
          <LocatingIndicator />
        ) : (
          // On first launch, the navigator moves on by itself once there is a location.
          <ZipForm onDone={() => !isFirstLaunch && navigation.popTo('Tabs', { screen: 'Now' })} />
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
