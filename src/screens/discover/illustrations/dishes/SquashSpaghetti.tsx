import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Leaf } from '../parts/Leaf';
import { NoodleCoil } from '../parts/NoodleCoil';
import { Plate } from '../parts/Plate';
import { RoundSlice } from '../parts/RoundSlice';
import { Scatter } from '../parts/Scatter';
import { Stroke } from '../parts/Stroke';

export function SquashSpaghetti(): ReactElement {
  return (
    <>
      <Plate />
      <Ellipse cx={80} cy={74} rx={40} ry={15} fill={DISH_COLORS.golden} />
      <Scatter
        positions={[
          [64, 57, -20],
          [96, 57, 20],
          [54, 71, -15],
          [106, 71, 15],
          [80, 52],
          [68, 76, -5],
          [93, 77, 6],
          [80, 68],
        ]}
      >
        <NoodleCoil color={DISH_COLORS.yellow} />
      </Scatter>
      <Path
        d="M58 52c0-12 12-17 22-17s23 5 23 17c0 7-6 5-8 10s-9 5-12 2-8 4-13 0-12-3-12-12Z"
        fill={DISH_COLORS.tomato}
      />
      <Scatter
        positions={[
          [69, 51, 20],
          [90, 48, -20],
          [83, 57, 10],
        ]}
      >
        <Rect x={-3} y={-2.5} width={6} height={5} rx={2} fill={DISH_COLORS.darkRed} />
      </Scatter>
      <Stroke d="M66 44q4-4 9-5" color={DISH_COLORS.white} width={2} opacity={0.4} />
      <Scatter
        positions={[
          [81, 41, -50],
          [81, 41, 30, 1.1],
        ]}
      >
        <Leaf />
      </Scatter>
      <Scatter positions={[[124, 84, 0, 0.75]]}>
        <RoundSlice
          skinColor={DISH_COLORS.red}
          fleshColor={DISH_COLORS.tomato}
          seedColor={DISH_COLORS.mango}
        />
      </Scatter>
    </>
  );
}
