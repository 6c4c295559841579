import type { ReactElement } from 'react';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { TYPOGRAPHY, usePalette } from '@/theme';

const DIAMETER = 116;
const CENTER = DIAMETER / 2;
const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const LETTER_RADIUS = 39;
const LETTERS = [
  { letter: 'N', x: 0, y: -1 },
  { letter: 'E', x: 1, y: 0 },
  { letter: 'S', x: 0, y: 1 },
  { letter: 'W', x: -1, y: 0 },
];

interface CompassProps {
  /** Where the arrow points; `null` draws none. */
  bearingDeg: number | null;
}

export function Compass({ bearingDeg }: CompassProps): ReactElement {
  const { secondaryText, accent } = usePalette();
  const { fontFamily, fontSize } = TYPOGRAPHY.caption;
  return (
    <Svg width={DIAMETER} height={DIAMETER} viewBox={`${-CENTER} ${-CENTER} ${DIAMETER} ${DIAMETER}`}>
      {TICK_ANGLES_DEG.map((angleDeg) => {
        const isCardinal = angleDeg % 90 === 0;
        return (
          <Line
            key={angleDeg}
            x1={0}
            x2={0}
            y1={-56}
            y2={isCardinal ? -49 : -52}
            stroke={secondaryText}
            strokeWidth={isCardinal ? 2 : 1}
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
      {LETTERS.map(({ letter, x, y }) => (
        <SvgText
          key={letter}
          x={x * LETTER_RADIUS}
          y={y * LETTER_RADIUS + fontSize / 3}
          fill={secondaryText}
          fontFamily={fontFamily}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {letter}
        </SvgText>
      ))}
      {bearingDeg !== null && (
        <Path d="M0 -27 L15 20 L0 11 L-15 20Z" fill={accent} transform={`rotate(${bearingDeg})`} />
      )}
    </Svg>
  );
}
