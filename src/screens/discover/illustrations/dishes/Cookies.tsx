import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Plate } from '../parts/Plate';
import { Scatter } from '../parts/Scatter';
import { Strawberry } from '../parts/Strawberry';
import { Stroke } from '../parts/Stroke';

export function Cookies(): ReactElement {
  return (
    <>
      <Plate />
      <Scatter
        positions={[
          [62, 76],
          [61, 66, -3],
          [63, 56, 3],
          [61, 46, -4],
        ]}
      >
        <Ellipse cx={0} cy={3} rx={22} ry={9} fill={DISH_COLORS.golden} />
        <Ellipse cx={0} cy={0} rx={22} ry={8.5} fill={DISH_COLORS.dough} />
        <Stroke d="M-11 2-5-4M-3 4 4-4M6 4 12-2" color={DISH_COLORS.golden} width={1.8} />
      </Scatter>
      <Scatter
        positions={[
          [103, 63, 15],
          [96, 80, -20, 0.8],
        ]}
      >
        <Ellipse cx={1.5} cy={1.5} rx={19} ry={19} fill={DISH_COLORS.golden} />
        <Ellipse cx={0} cy={0} rx={18.5} ry={18.5} fill={DISH_COLORS.dough} />
        <Stroke d="M-8-8V8M0-11V11M8-8V8" color={DISH_COLORS.golden} width={2.6} />
        <Scatter
          positions={[
            [-12, -3],
            [4, -13],
            [12, 4],
            [-4, 12],
            [4, 2],
          ]}
        >
          <Circle r={1} fill={DISH_COLORS.white} />
        </Scatter>
      </Scatter>
      <Scatter positions={[[124, 80, 25, 0.8]]}>
        <Strawberry />
      </Scatter>
    </>
  );
}
