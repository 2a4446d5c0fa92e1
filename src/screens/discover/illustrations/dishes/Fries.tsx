import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Scatter } from '../parts/Scatter';
import { Shadow } from '../parts/Shadow';
import { Stroke } from '../parts/Stroke';

export function Fries(): ReactElement {
  return (
    <>
      <Shadow width={92} />
      <Path d="M44 52 56 40 74 47 96 38 108 52 98 80H54Z" fill={DISH_COLORS.china} />
      <Scatter
        positions={[
          [56, 50, -20],
          [68, 38, -8],
          [82, 36, 5],
          [96, 46, 18],
          [62, 54, -12],
          [76, 48, -2],
          [89, 52, 12],
          [70, 62, -6],
          [83, 62, 8],
        ]}
      >
        <Rect x={-4} y={-22} width={8} height={48} rx={2.5} fill={DISH_COLORS.darkOrange} />
        <Rect x={-4} y={-22} width={5.5} height={48} rx={2.5} fill={DISH_COLORS.mango} />
        <Stroke d="M-1-15v1M-2-7v1M0 1v1" color={DISH_COLORS.darkRed} width={1.1} />
      </Scatter>
      <Path d="M45 58Q76 80 107 58L99 101Q98 105 94 105H58Q54 105 53 101Z" fill={DISH_COLORS.red} />
      <Path d="M107 58 99 101Q98 105 94 105H88L95 65Z" fill={DISH_COLORS.darkRed} opacity={0.55} />
      <Stroke d="M50 78Q76 94 102 78" color={DISH_COLORS.china} width={3.5} />
      <Path d="M106 91h32c0 9-5 15-16 15s-16-6-16-15Z" fill={DISH_COLORS.chinaShade} />
      <Ellipse cx={122} cy={91} rx={16} ry={6} fill={DISH_COLORS.china} />
      <Ellipse cx={122} cy={91} rx={13} ry={4} fill={DISH_COLORS.tomato} />
      <Scatter positions={[[36, 103, -12]]}>
        <Rect x={-14} y={-3} width={28} height={6} rx={2} fill={DISH_COLORS.mango} />
      </Scatter>
    </>
  );
}
