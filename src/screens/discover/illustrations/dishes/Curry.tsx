import type { ReactElement } from 'react';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Bowl } from '../parts/Bowl';
import { Cube } from '../parts/Cube';
import { Leaf } from '../parts/Leaf';
import { RoundSlice } from '../parts/RoundSlice';
import { Scatter } from '../parts/Scatter';
import { Steam } from '../parts/Steam';
import { Stroke } from '../parts/Stroke';

export function Curry(): ReactElement {
  return (
    <>
      <Steam />
      <Bowl
        color={DISH_COLORS.red}
        shadeColor={DISH_COLORS.darkRed}
        contentColor={DISH_COLORS.mango}
      >
        <Stroke d="M42 60c10 12 60 14 76-1" color={DISH_COLORS.cream} width={2} opacity={0.8} />
        <Scatter
          positions={[
            [62, 50, -10, 0.85],
            [82, 47, 8, 0.9],
            [100, 52, 15, 0.85],
            [51, 58, 12, 0.75],
            [72, 60, -6, 0.9],
            [93, 63, 10, 0.85],
          ]}
        >
          <Cube color={DISH_COLORS.orange} />
        </Scatter>
        <Scatter
          positions={[
            [110, 60, 0, 0.6],
            [61, 65, 20, 0.55],
          ]}
        >
          <Cube color={DISH_COLORS.cream} />
        </Scatter>
        <Scatter
          positions={[
            [84, 55, -40, 0.75],
            [84, 55, 35, 0.75],
            [84, 55, 100, 0.6],
          ]}
        >
          <Leaf />
        </Scatter>
      </Bowl>
      <Scatter positions={[[132, 96, 0, 1.05]]}>
        <RoundSlice
          skinColor={DISH_COLORS.green}
          fleshColor={DISH_COLORS.paleGreen}
          seedColor={DISH_COLORS.lime}
        />
      </Scatter>
    </>
  );
}
