import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FactorScale } from '@/domain/factorScale';
import { clamp } from '@/domain/numbers';
import type { Rating } from '@/domain/rating';
import type { Quantity } from '@/domain/units';
import { getTone, RADIUS, usePalette } from '@/theme';

// Each band's share of the track, in percent.
const BANDS: Record<Rating, { start: number; width: number }> = {
  Ideal: { start: 0, width: 40 },
  Caution: { start: 40, width: 25 },
  Avoid: { start: 65, width: 35 },
};

// How far the outer bands reach past their limit, in base units.
const OUTER_SPANS: Record<Quantity, number> = {
  speed: 15,
  temperature: 25,
  percent: 60,
  height: 3,
  distance: 5,
};

// Keeps the marker inside its band, so that its position never contradicts the rating.
const MARKER_MARGIN = 0.1;
const MARKER_DIAMETER = 18;

function getBandRange({ quantity, caution, avoid }: FactorScale, rating: Rating): [number, number] {
  const span = avoid < caution ? -OUTER_SPANS[quantity] : OUTER_SPANS[quantity];
  if (rating === 'Caution') return [caution, avoid];
  if (rating === 'Avoid') return [avoid, Math.max(avoid + span, quantity === 'distance' ? 0 : -Infinity)];
  return [span > 0 && quantity !== 'temperature' ? 0 : caution - span, caution];
}

interface LimitTrackProps {
  scale: FactorScale;
  rating: Rating;
  isStale: boolean;
}

/** Runs from Ideal to Avoid, whether high or low values are the bad ones. */
export function LimitTrack({ scale, rating, isStale }: LimitTrackProps): ReactElement {
  const palette = usePalette();
  const [from, to] = getBandRange(scale, rating);
  const fraction = clamp(
    from === to ? 0 : (scale.value - from) / (to - from),
    MARKER_MARGIN,
    1 - MARKER_MARGIN,
  );
  const markerPercent = BANDS[rating].start + BANDS[rating].width * fraction;

  return (
    <View style={styles.track}>
      {(['Ideal', 'Caution', 'Avoid'] as const).map((band) => (
        <View
          key={band}
          style={[
            styles.band,
            { flex: BANDS[band].width, backgroundColor: palette.tones[getTone(band, isStale)].fill },
          ]}
        />
      ))}
      <View
        style={[
          styles.marker,
          { left: `${markerPercent}%`, backgroundColor: palette.primaryText, borderColor: palette.surface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MARKER_DIAMETER },
  band: { height: 8, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    marginLeft: -MARKER_DIAMETER / 2,
    borderRadius: RADIUS.full,
    borderWidth: 3,
  },
});
