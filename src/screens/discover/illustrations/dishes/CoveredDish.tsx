import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Leaf } from '../parts/Leaf';
import { Scatter } from '../parts/Scatter';
import { Shadow } from '../parts/Shadow';
import { Steam } from '../parts/Steam';
import { Stroke } from '../parts/Stroke';

export function CoveredDish(): ReactElement {
  return (
    <>
      <Steam />
      <Shadow width={92} />
      <Rect x={26} y={68} width={108} height={8} rx={4} fill={DISH_COLORS.darkOrange} />
      <Path d="M38 62h84v26q0 16-16 16H54q-16 0-16-16Z" fill={DISH_COLORS.orange} />
      <Path
        d="M108 62h14v26q0 16-16 16H96q12-4 12-18Z"
        fill={DISH_COLORS.darkOrange}
        opacity={0.6}
      />
      <Rect x={72} y={40} width={16} height={9} rx={4} fill={DISH_COLORS.china} />
      <Path d="M38 62c4-20 80-20 84 0Z" fill={DISH_COLORS.orange} />
      <Rect x={34} y={59} width={92} height={6} rx={3} fill={DISH_COLORS.mango} />
      <Stroke d="M47 74v12q0 6 5 9" color={DISH_COLORS.white} width={2.5} opacity={0.45} />
      <Scatter
        positions={[
          [80, 93, -35],
          [80, 93, 35],
        ]}
      >
        <Leaf />
      </Scatter>
    </>
  );
}
