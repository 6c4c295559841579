import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const VIEW_WIDTH = 400;

const LAYERS = [
  { depthFraction: 0.28, phase: 0.1, opacity: 0.13 },
  { depthFraction: 0.5, phase: 0.45, opacity: 0.13 },
  { depthFraction: 0.74, phase: 0.8, opacity: 0.15 },
];

interface WaterProps {
  height: number;
  color: string;
  amplitude: number;
  /** Crests across the width. */
  waveCount: number;
}

function buildWavePath(
  baseline: number,
  phase: number,
  { height, amplitude, waveCount }: WaterProps,
): string {
  const halfWave = VIEW_WIDTH / waveCount / 2;
  const startX = -phase * halfWave * 2;
  const laterHalfWaves = ` t${halfWave} 0`.repeat(waveCount * 2 + 2);
  return `M${startX} ${baseline} q${halfWave / 2} ${-amplitude * 2} ${halfWave} 0${laterHalfWaves} V${height} H${startX}Z`;
}

/** Three translucent bands that stretch to the width of their parent. */
export function Water(props: WaterProps): ReactElement {
  const { height, color } = props;
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_WIDTH} ${height}`} preserveAspectRatio="none">
      {LAYERS.map(({ depthFraction, phase, opacity }) => (
        <Path
          key={phase}
          d={buildWavePath(height * depthFraction, phase, props)}
          fill={color}
          opacity={opacity}
        />
      ))}
    </Svg>
  );
}
