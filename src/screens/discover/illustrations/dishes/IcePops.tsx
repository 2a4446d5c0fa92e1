import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Cube } from '../parts/Cube';
import { Scatter } from '../parts/Scatter';
import { Shadow } from '../parts/Shadow';
import { Strawberry } from '../parts/Strawberry';
import { Stroke } from '../parts/Stroke';

export function IcePops(): ReactElement {
  return (
    <>
      <Shadow width={80} />
      <Scatter
        positions={[
          [43, 58, -12, 0.86],
          [117, 58, 12, 0.86],
          [80, 56, 0, 1.1],
        ]}
      >
        <Rect x={-4} y={16} width={8} height={27} rx={4} fill={DISH_COLORS.wood} />
        <Rect x={-4} y={18} width={8} height={8} rx={0} fill={DISH_COLORS.caramel} />
        <Path d="M-16-20a16 16 0 0 1 32 0v38q0 5-5 5h-22q-5 0-5-5Z" fill={DISH_COLORS.mango} />
        <Path d="M-16-20a16 16 0 0 1 32 0v6c-10-7-20 8-32 1Z" fill={DISH_COLORS.melon} />
        <Stroke d="M-5-4v19M5-6v21" color={DISH_COLORS.orange} width={3.2} opacity={0.7} />
        <Stroke d="M-11-18q0-10 7-13" color={DISH_COLORS.white} width={2.4} opacity={0.6} />
      </Scatter>
      <Scatter positions={[[132, 99, 20, 0.8]]}>
        <Strawberry />
      </Scatter>
      <Scatter positions={[[30, 99, 0, 0.8]]}>
        <Cube color={DISH_COLORS.mango} />
      </Scatter>
    </>
  );
}
