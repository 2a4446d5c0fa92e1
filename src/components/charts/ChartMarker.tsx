import {
  symbol,
  symbolCircle,
  symbolCross,
  symbolDiamond,
  symbolSquare,
  symbolTriangle,
} from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { getFillColor, type Tone } from '../../design/colors';
import { useColors } from '../../design/theme';

const SHAPES = {
  dot: { type: symbolCircle, rotation: 0, isHollow: false },
  ring: { type: symbolCircle, rotation: 0, isHollow: true },
  square: { type: symbolSquare, rotation: 0, isHollow: false },
  hollowSquare: { type: symbolSquare, rotation: 0, isHollow: true },
  diamond: { type: symbolDiamond, rotation: 0, isHollow: false },
  cross: { type: symbolCross, rotation: 0, isHollow: false },
  triangleUp: { type: symbolTriangle, rotation: 0, isHollow: false },
  triangleDown: { type: symbolTriangle, rotation: 180, isHollow: false },
};

/** Each meaning has a shape as well as a tone, so that none is told by color alone. */
export type MarkerStyle = { shape: keyof typeof SHAPES; tone: Tone };

type ChartMarkerProps = MarkerStyle & {
  x: number;
  y: number;
  /** The side of a square of the same area. */
  size: number;
};

export function ChartMarker({ shape, tone, x, y, size }: ChartMarkerProps): ReactElement {
  const colors = useColors();
  const color = getFillColor(colors, tone);
  const { type, rotation, isHollow } = SHAPES[shape];

  return (
    <Path
      d={symbol(type, size ** 2)() ?? ''}
      transform={`translate(${x} ${y}) rotate(${rotation})`}
      fill={isHollow ? colors.card : color}
      stroke={isHollow ? color : 'none'}
      strokeWidth={1.5}
    />
  );
}
