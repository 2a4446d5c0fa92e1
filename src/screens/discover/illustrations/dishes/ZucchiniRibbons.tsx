import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Leaf } from '../parts/Leaf';
import { Plate } from '../parts/Plate';
import { RoundSlice } from '../parts/RoundSlice';
import { Scatter } from '../parts/Scatter';
import { Stroke } from '../parts/Stroke';

const RIBBON_PATH = 'M-22-2C-12-16-2-8 4-5S16-4 22-11L23-1C16 6 10 8 4 5S-12-5-20 8Z';

export function ZucchiniRibbons(): ReactElement {
  return (
    <>
      <Plate />
      <Ellipse cx={80} cy={76} rx={40} ry={12} fill={DISH_COLORS.lime} />
      <Scatter
        positions={[
          [78, 50, -12, 0.9],
          [62, 62, -28],
          [98, 61, 24],
          [78, 68, 4],
          [60, 77, 6, 0.9],
          [99, 77, -10, 0.9],
        ]}
      >
        <Path
          d={RIBBON_PATH}
          fill={DISH_COLORS.paleGreen}
          stroke={DISH_COLORS.lime}
          strokeWidth={1}
        />
        <Stroke d="M-22-2C-12-16-2-8 4-5S16-4 22-11" color={DISH_COLORS.darkGreen} width={2} />
        <Stroke d="M-20 8C-12-5-2 2 4 5S16 6 23-1" color={DISH_COLORS.green} width={1.6} />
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
