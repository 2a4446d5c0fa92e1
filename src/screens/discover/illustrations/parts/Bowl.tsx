import type { ReactElement, ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Shadow } from './Shadow';
import { Stroke } from './Stroke';

type BowlProps = { color: string; shadeColor: string; contentColor: string; children: ReactNode };

/** `children` are heaped in the bowl, whose opening is centered on (80, 58). */
export function Bowl({ color, shadeColor, contentColor, children }: BowlProps): ReactElement {
  return (
    <>
      <Shadow width={84} />
      <Rect x={62} y={95} width={36} height={10} rx={4} fill={shadeColor} />
      <Ellipse cx={80} cy={58} rx={50} ry={18} fill={DISH_COLORS.china} />
      <Ellipse cx={80} cy={59} rx={45} ry={14.5} fill={contentColor} />
      {children}
      <Path d="M30 58a50 18 0 0 0 100 0c0 26-20 43-50 43S30 84 30 58Z" fill={color} />
      <Path d="M130 58c0 26-20 43-50 43 20-4 33-15 37-31 8-3 13-7 13-12Z" fill={shadeColor} />
      <Stroke d="M31.5 58a48.5 16.5 0 0 0 97 0" color={DISH_COLORS.china} width={3.5} />
      <Stroke d="M40 77c3 6 8 11 14 14" color={DISH_COLORS.white} width={2.5} opacity={0.45} />
    </>
  );
}
