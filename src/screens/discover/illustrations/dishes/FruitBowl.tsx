import type { ReactElement } from 'react';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Blueberry } from '../parts/Blueberry';
import { Bowl } from '../parts/Bowl';
import { Cube } from '../parts/Cube';
import { Leaf } from '../parts/Leaf';
import { Scatter } from '../parts/Scatter';
import { Strawberry } from '../parts/Strawberry';

export function FruitBowl(): ReactElement {
  return (
    <>
      <Bowl
        color={DISH_COLORS.china}
        shadeColor={DISH_COLORS.chinaShade}
        contentColor={DISH_COLORS.darkOrange}
      >
        <Scatter
          positions={[
            [86, 32, -25],
            [86, 32, 40],
          ]}
        >
          <Leaf />
        </Scatter>
        <Scatter
          positions={[
            [66, 40, -12, 1.1],
            [100, 44, 14, 1.1],
            [46, 56, 10],
          ]}
        >
          <Cube color={DISH_COLORS.yellow} />
        </Scatter>
        <Scatter
          positions={[
            [83, 41, 8, 1.1],
            [114, 56, -10],
            [56, 49, 20],
            [78, 66, 0, 1.1],
          ]}
        >
          <Cube color={DISH_COLORS.orange} />
        </Scatter>
        <Scatter positions={[[96, 62, 15]]}>
          <Cube color={DISH_COLORS.yellow} />
        </Scatter>
        <Scatter
          positions={[
            [63, 61, -25, 1.1],
            [91, 50, 20, 1.05],
          ]}
        >
          <Strawberry />
        </Scatter>
        <Scatter
          positions={[
            [76, 52],
            [106, 54, 60],
            [49, 66, 120],
            [107, 67],
            [73, 32, 40],
          ]}
        >
          <Blueberry />
        </Scatter>
      </Bowl>
      <Scatter positions={[[128, 97, 25]]}>
        <Strawberry />
      </Scatter>
      <Scatter
        positions={[
          [34, 101],
          [44, 104, 80, 0.9],
        ]}
      >
        <Blueberry />
      </Scatter>
    </>
  );
}
