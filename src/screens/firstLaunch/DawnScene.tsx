import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Kayak } from '@/components/artwork/Kayak';
import { Water } from '@/components/artwork/Water';
import { ARTWORK_COLORS, RADIUS, SPACING } from '@/theme';

const WATER_HEIGHT = 56;
const SUN_DIAMETER = 84;
const SCENE_HEIGHT = 150;

interface DawnSceneProps {
  style?: StyleProp<ViewStyle>;
  /** Drawn at the top left, under the status bar. */
  children?: ReactNode;
}

export function DawnScene({ style, children }: DawnSceneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={ARTWORK_COLORS.dawnGradient}
      style={[
        styles.scene,
        { minHeight: insets.top + SCENE_HEIGHT, paddingTop: insets.top + SPACING.sm },
        style,
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden style={styles.sun} />
      <View aria-hidden style={styles.water}>
        <Water height={WATER_HEIGHT} color={ARTWORK_COLORS.figure} amplitude={2} waveCount={2} />
      </View>
      <View aria-hidden style={styles.kayak}>
        <Kayak width={190} color={ARTWORK_COLORS.figure} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: { paddingHorizontal: SPACING.lg, overflow: 'hidden' },
  sun: {
    position: 'absolute',
    right: '13%',
    bottom: WATER_HEIGHT - 26,
    width: SUN_DIAMETER,
    height: SUN_DIAMETER,
    borderRadius: RADIUS.full,
    backgroundColor: ARTWORK_COLORS.sun,
  },
  water: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: ARTWORK_COLORS.dawnWater },
  kayak: { position: 'absolute', left: '17%', bottom: 30 },
});
