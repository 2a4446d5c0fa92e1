import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

type StrokeProps = { d: string; color: string; width: number; opacity?: number };

export function Stroke({ d, color, width, opacity }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}
