import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Bowl } from '../parts/Bowl';
import { Cube } from '../parts/Cube';
import { Leaf } from '../parts/Leaf';
import { GourdSlice } from '../parts/GourdSlice';
import { Scatter } from '../parts/Scatter';
import { Stroke } from '../parts/Stroke';

export function Salad(): ReactElement {
  return (
    <>
      <Bowl
        color={DISH_COLORS.wood}
        shadeColor={DISH_COLORS.caramel}
        contentColor={DISH_COLORS.darkGreen}
      >
        <Scatter
          positions={[
            [48, 52, -50, 1.2],
            [112, 52, 50, 1.2],
          ]}
        >
          <Leaf />
        </Scatter>
        <Scatter
          positions={[
            [62, 42, 0, 1.15],
            [104, 48, 20, 1.15],
          ]}
        >
          <GourdSlice />
        </Scatter>
        <Scatter
          positions={[
            [82, 38, 5, 1.25],
            [50, 57, -12, 1.15],
            [112, 60, 10],
            [92, 54, -8, 1.2],
            [68, 54, 14, 1.15],
          ]}
        >
          <Cube color={DISH_COLORS.melon} />
        </Scatter>
        <Scatter
          positions={[
            [62, 67, 0, 1.1],
            [98, 68, 15, 1.1],
          ]}
        >
          <GourdSlice />
        </Scatter>
        <Scatter positions={[[80, 67, -5, 1.1]]}>
          <Cube color={DISH_COLORS.melon} />
        </Scatter>
        <Scatter
          positions={[
            [80, 50, -45, 0.8],
            [80, 50, 30, 0.8],
          ]}
        >
          <Leaf />
        </Scatter>
      </Bowl>
      <Scatter positions={[[130, 90, 15]]}>
        <Path d="M0-17 15 10Q0 19-15 10Z" fill={DISH_COLORS.melon} />
        <Stroke d="M-14 9Q0 17 14 9" color={DISH_COLORS.paleGreen} width={3} />
        <Stroke d="M-15 12Q0 20 15 12" color={DISH_COLORS.darkGreen} width={3} />
        <Stroke d="M0-4v1.5M-5 4v1.5M5 4v1.5" color={DISH_COLORS.brown} width={1.8} />
      </Scatter>
    </>
  );
}
