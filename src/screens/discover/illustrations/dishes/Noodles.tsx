import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Bowl } from '../parts/Bowl';
import { NoodleCoil } from '../parts/NoodleCoil';
import { RoundSlice } from '../parts/RoundSlice';
import { Scatter } from '../parts/Scatter';
import { Stroke } from '../parts/Stroke';

export function Noodles(): ReactElement {
  return (
    <>
      <Bowl
        color={DISH_COLORS.blue}
        shadeColor={DISH_COLORS.darkBlue}
        contentColor={DISH_COLORS.golden}
      >
        <Scatter
          positions={[
            [52, 59, -15],
            [108, 59, 15],
            [68, 48, -12],
            [94, 48, 14],
            [66, 64, 5],
            [95, 64, -6],
            [80, 56],
          ]}
        >
          <NoodleCoil color={DISH_COLORS.cream} />
        </Scatter>
        <Scatter
          positions={[
            [54, 54, -30],
            [100, 46, 25],
            [86, 66, -15],
          ]}
        >
          <Rect x={-7} y={-1.7} width={14} height={3.4} rx={1.7} fill={DISH_COLORS.orange} />
        </Scatter>
        <Scatter
          positions={[
            [68, 44, 20],
            [108, 60, -35],
            [66, 65, 35],
          ]}
        >
          <Rect x={-6} y={-1.7} width={12} height={3.4} rx={1.7} fill={DISH_COLORS.red} />
        </Scatter>
        <Scatter
          positions={[
            [46, 62],
            [78, 55],
            [97, 57],
            [61, 50],
          ]}
        >
          <Circle
            r={2.2}
            fill={DISH_COLORS.paleGreen}
            stroke={DISH_COLORS.green}
            strokeWidth={1.5}
          />
        </Scatter>
      </Bowl>
      <Stroke d="M66 27 140 19" color={DISH_COLORS.brown} width={3} />
      <Scatter
        positions={[
          [76, 0],
          [81, -0.5],
          [86, -1],
          [91, -1.5],
        ]}
      >
        <Stroke d="M0 22c-3 10 3 16-1 27" color={DISH_COLORS.golden} width={4.6} />
        <Stroke d="M0 22c-3 10 3 16-1 27" color={DISH_COLORS.cream} width={2.8} />
      </Scatter>
      <Stroke d="M66 22 138 8" color={DISH_COLORS.caramel} width={3} />
      <Scatter positions={[[30, 96]]}>
        <RoundSlice
          skinColor={DISH_COLORS.green}
          fleshColor={DISH_COLORS.paleGreen}
          seedColor={DISH_COLORS.lime}
        />
      </Scatter>
    </>
  );
}
