import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

const VIEW_WIDTH = 120;
const VIEW_HEIGHT = 56;

interface KayakProps {
  width: number;
  color: string;
}

export function Kayak({ width, color }: KayakProps): ReactElement {
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path d="M1 39 Q58 48 119 36 Q100 54 60 54 Q22 54 1 39Z" fill={color} />
      <Circle cx={56} cy={13} r={5.8} fill={color} />
      <Path d="M48.5 45 L50.5 26 Q51 20.5 56 20.5 Q61 20.5 61.3 26 L62 45Z" fill={color} />
      <Path
        d="M57 25 L65 29.5 L73 22.5"
        stroke={color}
        strokeWidth={3.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path d="M43 46 L88 10" stroke={color} strokeWidth={2.2} strokeLinecap="round" />
      <Ellipse cx={90} cy={8.5} rx={9.5} ry={3.7} transform="rotate(-38.5 90 8.5)" fill={color} />
    </Svg>
  );
}
