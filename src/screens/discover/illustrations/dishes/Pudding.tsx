import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Blueberry } from '../parts/Blueberry';
import { Leaf } from '../parts/Leaf';
import { Scatter } from '../parts/Scatter';
import { Shadow } from '../parts/Shadow';
import { Stroke } from '../parts/Stroke';

export function Pudding(): ReactElement {
  return (
    <>
      <Shadow width={104} />
      <Scatter
        positions={[
          [106, 68, 0, 0.85],
          [64, 64, 0, 1.05],
        ]}
      >
        <Rect x={-24} y={-26} width={48} height={66} rx={12} fill={DISH_COLORS.glass} />
        <Rect x={-20.5} y={-12} width={41} height={48} rx={9} fill={DISH_COLORS.cream} />
        <Scatter
          positions={[
            [-12, 12],
            [-2, 8],
            [9, 12],
            [14, 21],
            [3, 19],
            [-8, 22],
            [-13, 29],
            [-1, 29],
            [10, 29],
          ]}
        >
          <Circle r={2.4} fill={DISH_COLORS.white} stroke={DISH_COLORS.dough} strokeWidth={0.8} />
        </Scatter>
        <Path d="M-20.5-18h41V0c-6 6-9-3-14 1s-8 4-13 0-9 4-14 0Z" fill={DISH_COLORS.purple} />
        <Scatter
          positions={[
            [-12, -24],
            [12, -24, 70],
            [0, -25, 140],
            [-6, -32, 30],
            [6, -32, 200],
          ]}
        >
          <Blueberry />
        </Scatter>
        <Scatter positions={[[3, -35, 40, 0.75]]}>
          <Leaf />
        </Scatter>
        <Rect x={-25} y={-23} width={50} height={6} rx={3} fill={DISH_COLORS.white} />
        <Stroke d="M-16-10v18" color={DISH_COLORS.white} width={2.4} opacity={0.45} />
      </Scatter>
      <Scatter
        positions={[
          [29, 101],
          [134, 102, 70, 0.9],
        ]}
      >
        <Blueberry />
      </Scatter>
    </>
  );
}
