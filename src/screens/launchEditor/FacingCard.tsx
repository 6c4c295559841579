import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Compass } from '@/components/artwork/Compass';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { OFFSHORE_CAUTION_MPH } from '@/domain/factors';
import { formatCompassPoint, RADIANS_PER_DEGREE } from '@/domain/geo';
import type { Limits } from '@/domain/limits';
import { formatPreciseQuantity, type UnitSystem } from '@/domain/units';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useLimits, useUnits } from '@/hooks/usePreferences';
import { RADIUS, SIZES, usePalette } from '@/theme';

const DIRECTIONS = ['North', 'Northeast', 'East', 'Southeast', 'South', 'Southwest', 'West', 'Northwest'].map(
  (name, index) => ({ name, bearingDeg: index * 45 }),
);

const RING_RADIUS = 92;
const DIAL_SIZE = 2 * RING_RADIUS + SIZES.touchTarget;
// Two letters must fit a round button.
const MAX_LETTER_SCALE = 1.4;

function describeOffshoreWind(facingDeg: number, { windCaution }: Limits, units: UnitSystem): string {
  const formatRelativeBearing = (offsetDeg: number): string => formatCompassPoint(facingDeg + offsetDeg);
  const avoidText = `Avoid from ${formatPreciseQuantity(windCaution, 'speed', units)}`;
  const ratingText =
    windCaution > OFFSHORE_CAUTION_MPH
      ? `Caution from ${formatPreciseQuantity(OFFSHORE_CAUTION_MPH, 'speed', units)}, ${avoidText}`
      : avoidText;
  return `Wind from the ${formatRelativeBearing(135)}, ${formatRelativeBearing(180)} or ${formatRelativeBearing(225)} is offshore here: ${ratingText}.`;
}

interface FacingCardProps {
  facingDeg: number | null;
  onSelect: (facingDeg: number | null) => void;
}

function DirectionDial({ facingDeg, onSelect }: FacingCardProps): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Direction you face" style={styles.dial}>
      <View aria-hidden>
        <Compass bearingDeg={facingDeg} />
      </View>
      {DIRECTIONS.map(({ name, bearingDeg }) => {
        const isSelected = bearingDeg === facingDeg;
        const position = {
          left: RING_RADIUS * (1 + Math.sin(bearingDeg * RADIANS_PER_DEGREE)),
          top: RING_RADIUS * (1 - Math.cos(bearingDeg * RADIANS_PER_DEGREE)),
        };
        return (
          <Touchable
            key={name}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(bearingDeg)}
            style={[
              styles.direction,
              position,
              { backgroundColor: isSelected ? palette.accent : palette.surfaceRaised },
            ]}
          >
            <AppText
              variant="detailStrong"
              color={isSelected ? palette.onAccent : palette.primaryText}
              maxFontSizeMultiplier={MAX_LETTER_SCALE}
            >
              {formatCompassPoint(bearingDeg)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function FacingCard({ facingDeg, onSelect }: FacingCardProps): ReactElement {
  const limits = useLimits();
  const units = useUnits();
  const effectText =
    facingDeg === null
      ? 'With no direction, offshore wind is not rated.'
      : describeOffshoreWind(facingDeg, limits, units);
  useChangeAnnouncement(effectText);
  return (
    <Card style={layout.stack}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          Which way is the water?
        </AppText>
        <AppText variant="detail" isSecondary>
          Optional. Choose the direction you face when you look out from the launch.
        </AppText>
      </View>
      <DirectionDial facingDeg={facingDeg} onSelect={onSelect} />
      <AppText
        variant={facingDeg === null ? 'detail' : 'detailStrong'}
        isSecondary={facingDeg === null}
        style={layout.centerText}
      >
        {effectText}
      </AppText>
      {facingDeg !== null && (
        <Button label="Clear direction" variant="outline" isSmall onPress={() => onSelect(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  direction: {
    position: 'absolute',
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
