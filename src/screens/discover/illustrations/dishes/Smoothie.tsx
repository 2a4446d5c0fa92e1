import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Leaf } from '../parts/Leaf';
import { Scatter } from '../parts/Scatter';
import { Shadow } from '../parts/Shadow';
import { Strawberry } from '../parts/Strawberry';
import { Stroke } from '../parts/Stroke';

export function Smoothie(): ReactElement {
  return (
    <>
      <Shadow width={84} />
      <Stroke d="M83 50 91 15 106 11" color={DISH_COLORS.china} width={4.5} />
      <Stroke
        d="M87.5 30 88.5 26M90.5 17 91 15 94 14.2M101 12.3 104 11.5"
        color={DISH_COLORS.teal}
        width={4.5}
      />
      <Path d="M55 34h50l-6 66q-1 5-6 5H67q-5 0-6-5Z" fill={DISH_COLORS.glass} />
      <Path d="M58 42h44l-5.5 55q-.5 3-4 3h-25q-3.5 0-4-3Z" fill={DISH_COLORS.pink} />
      <Path d="M61 72c14-10 24 6 38-3l-2.5 28q-.5 3-4 3h-25q-3.5 0-4-3Z" fill={DISH_COLORS.melon} />
      <Ellipse cx={80} cy={42} rx={22} ry={4.5} fill={DISH_COLORS.palePink} />
      <Stroke d="M85 41 87.5 30" color={DISH_COLORS.china} width={4.5} />
      <Stroke d="M65 52 68 88" color={DISH_COLORS.white} width={3} opacity={0.5} />
      <Scatter
        positions={[
          [84, 58],
          [92, 54],
          [78, 66],
          [88, 84],
          [78, 90],
        ]}
      >
        <Circle r={0.9} fill={DISH_COLORS.darkRed} />
      </Scatter>
      <Scatter positions={[[58, 30, -10, 0.9]]}>
        <Leaf />
      </Scatter>
      <Scatter
        positions={[
          [56, 36, -25, 1.05],
          [42, 95, -20, 1.05],
        ]}
      >
        <Strawberry />
      </Scatter>
      <Scatter positions={[[116, 92]]}>
        <Ellipse cx={0} cy={0} rx={14} ry={13.5} fill={DISH_COLORS.mango} />
        <Path d="M0-13.5c18 0 18 27 0 27 7-8 7-19 0-27Z" fill={DISH_COLORS.melon} opacity={0.8} />
        <Scatter positions={[[0, -12, 55, 0.8]]}>
          <Leaf />
        </Scatter>
      </Scatter>
    </>
  );
}
