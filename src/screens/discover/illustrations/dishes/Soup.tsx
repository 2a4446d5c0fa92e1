import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Bowl } from '../parts/Bowl';
import { Leaf } from '../parts/Leaf';
import { Scatter } from '../parts/Scatter';
import { Steam } from '../parts/Steam';
import { Stroke } from '../parts/Stroke';

export function Soup(): ReactElement {
  return (
    <>
      <Steam />
      <Bowl
        color={DISH_COLORS.teal}
        shadeColor={DISH_COLORS.darkTeal}
        contentColor={DISH_COLORS.tomato}
      >
        <Ellipse cx={80} cy={61} rx={36} ry={10} fill={DISH_COLORS.orange} opacity={0.45} />
        <Stroke
          d="M56 60c2-9 44-11 47-2 2 8-30 11-33 4-2-4 16-6 19-2"
          color={DISH_COLORS.cream}
          width={2.4}
        />
        <Scatter
          positions={[
            [82, 58, -55],
            [82, 58, 45, 0.85],
          ]}
        >
          <Leaf />
        </Scatter>
        <Scatter
          positions={[
            [48, 59],
            [62, 68],
            [106, 65],
            [113, 58],
            [97, 50],
            [66, 50],
          ]}
        >
          <Circle r={1.1} fill={DISH_COLORS.darkGreen} />
        </Scatter>
      </Bowl>
      <Scatter positions={[[131, 96]]}>
        <Ellipse cx={0} cy={0} rx={12} ry={10.5} fill={DISH_COLORS.red} />
        <Ellipse cx={-5} cy={-2} rx={2} ry={3} fill={DISH_COLORS.white} opacity={0.35} />
        <Path d="M0-7-7-7-3-10-4-14 0-11 4-14 3-10 7-7Z" fill={DISH_COLORS.green} />
      </Scatter>
      <Scatter
        positions={[
          [34, 105, -70],
          [34, 105, -15, 0.8],
        ]}
      >
        <Leaf />
      </Scatter>
    </>
  );
}
