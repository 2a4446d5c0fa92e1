import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Leaf } from '../parts/Leaf';
import { Plate } from '../parts/Plate';
import { RoundSlice } from '../parts/RoundSlice';
import { Scatter } from '../parts/Scatter';
import { Stroke } from '../parts/Stroke';

export function ZucchiniRibbons(): ReactElement {
  return (
    <>
      <Plate />
      <Ellipse cx={80} cy={76} rx={38} ry={12} fill={DISH_COLORS.darkGreen} />
      <Scatter
        positions={[
          [80, 47, 5],
          [62, 57, -20],
          [99, 57, 20],
          [80, 63, 170],
          [54, 74, -5],
          [106, 74, 10],
          [80, 79, -5],
        ]}
      >
        <Stroke
          d="M-16 5C-16-12 4-14 6-3S-6 8-4 0 14-8 17 4"
          color={DISH_COLORS.darkGreen}
          width={9}
        />
        <Stroke
          d="M-16 5C-16-12 4-14 6-3S-6 8-4 0 14-8 17 4"
          color={DISH_COLORS.lime}
          width={6.4}
        />
        <Stroke
          d="M-16 5C-16-12 4-14 6-3S-6 8-4 0 14-8 17 4"
          color={DISH_COLORS.paleGreen}
          width={3.6}
        />
      </Scatter>
      <Scatter
        positions={[
          [66, 66, 0, 0.7],
          [98, 68, 20, 0.7],
          [86, 50, 10, 0.62],
        ]}
      >
        <RoundSlice
          skinColor={DISH_COLORS.red}
          fleshColor={DISH_COLORS.tomato}
          seedColor={DISH_COLORS.mango}
        />
      </Scatter>
      <Scatter
        positions={[
          [74, 42, -35, 0.85],
          [74, 42, 25, 0.7],
        ]}
      >
        <Leaf />
      </Scatter>
      <Scatter positions={[[127, 86, 0, 1.2]]}>
        <RoundSlice
          skinColor={DISH_COLORS.yellow}
          fleshColor={DISH_COLORS.cream}
          seedColor={DISH_COLORS.yellow}
        />
      </Scatter>
    </>
  );
}
