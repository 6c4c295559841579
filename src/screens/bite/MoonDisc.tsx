import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getLitFraction, getLitSide } from '@/domain/moonPhase';
import { ARTWORK_COLORS } from '@/theme';

const RADIUS = 50;

// The larger dark plains, as seen from the northern hemisphere.
const MARIA = [
  { cx: -15, cy: -24, r: 13 },
  { cx: -29, cy: -3, r: 14 },
  { cx: 12, cy: -21, r: 9 },
  { cx: 21, cy: -5, r: 10 },
  { cx: 38, cy: -15, r: 5 },
  { cx: 33, cy: 11, r: 6 },
  { cx: -13, cy: 19, r: 8 },
];

/** The limb on the lit side, closed by the terminator: half an ellipse that is flat at the quarters. */
function buildLitPath(litFraction: number, litSide: 'left' | 'right'): string {
  const isGibbous = litFraction > 0.5;
  const terminatorRadius = RADIUS * Math.abs(2 * litFraction - 1);
  const limbSweep = litSide === 'right' ? 1 : 0;
  const terminatorSweep = isGibbous ? limbSweep : 1 - limbSweep;
  return [
    `M0,${-RADIUS}`,
    `A${RADIUS},${RADIUS} 0 0 ${limbSweep} 0,${RADIUS}`,
    `A${terminatorRadius.toFixed(2)},${RADIUS} 0 0 ${terminatorSweep} 0,${-RADIUS}Z`,
  ].join(' ');
}

interface MoonDiscProps {
  phase: number;
  /** South of the equator the moon is seen upside down. */
  lat: number;
  size: number;
}

export function MoonDisc({ phase, lat, size }: MoonDiscProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Circle r={RADIUS} fill={ARTWORK_COLORS.moonShadow} />
      <Path d={buildLitPath(getLitFraction(phase), getLitSide(phase, lat))} fill={ARTWORK_COLORS.moonLit} />
      <G transform={`rotate(${lat < 0 ? 180 : 0})`} fill={ARTWORK_COLORS.moonMaria} opacity={0.09}>
        {MARIA.map((mare) => (
          <Circle key={mare.cx} {...mare} />
        ))}
      </G>
    </Svg>
  );
}
