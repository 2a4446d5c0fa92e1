import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Leaf } from '../parts/Leaf';
import { Plate } from '../parts/Plate';
import { Scatter } from '../parts/Scatter';
import { Stroke } from '../parts/Stroke';

export function BakedApples(): ReactElement {
  return (
    <>
      <Plate />
      <Ellipse cx={80} cy={81} rx={44} ry={12} fill={DISH_COLORS.caramel} />
      <Scatter
        positions={[
          [102, 58, 6, 0.9],
          [62, 64, -5, 1.05],
        ]}
      >
        <Path
          d="M0-19c16-7 26 5 24 20C22 16 11 23 0 21-11 23-22 16-24 1-26-14-16-26 0-19Z"
          fill={DISH_COLORS.red}
        />
        <Path
          d="M20-14c8 12 2 37-20 35 14-5 22-18 20-35Z"
          fill={DISH_COLORS.darkRed}
          opacity={0.6}
        />
        <Stroke d="M-23-1Q0 11 23-1" color={DISH_COLORS.dough} width={3.4} />
        <Ellipse cx={0} cy={-16} rx={13} ry={5.5} fill={DISH_COLORS.dough} />
        <Path
          d="M-9-17c2-8 16-8 18 0 2 4-1 5-1 11 0 3-4 3-4 0 0-5-4-5-5-2s-4 2-4-1-5-3-4-8Z"
          fill={DISH_COLORS.caramel}
        />
        <Scatter
          positions={[
            [-3, -19],
            [3, -20],
            [1, -15],
          ]}
        >
          <Circle r={1.7} fill={DISH_COLORS.brown} />
        </Scatter>
        <Stroke d="M-19-8q1-5 5-7" color={DISH_COLORS.white} width={2.2} opacity={0.45} />
      </Scatter>
      <Scatter
        positions={[
          [104, 88, -14],
          [107, 92, -6],
        ]}
      >
        <Rect x={-17} y={-2.5} width={34} height={5} rx={2.5} fill={DISH_COLORS.brown} />
        <Stroke d="M-14 0H15" color={DISH_COLORS.caramel} width={1} />
      </Scatter>
      <Scatter positions={[[64, 42, 35, 0.8]]}>
        <Leaf />
      </Scatter>
    </>
  );
}
