import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Scatter } from './Scatter';

export function Strawberry(): ReactElement {
  return (
    <>
      <Path
        d="M0-8C7-12 12-7 10 0 8 7 3 12 0 12S-8 7-10 0C-12-7-7-12 0-8Z"
        fill={DISH_COLORS.red}
      />
      <Scatter
        positions={[
          [-6, -1],
          [0, 0],
          [6, -1],
          [-3, 5],
          [3, 5],
          [0, 9],
        ]}
      >
        <Ellipse rx={0.7} ry={1.1} fill={DISH_COLORS.cream} />
      </Scatter>
      <Path d="M0-4-3-7-8-6-5-10-6-13-1-11 0-15 2-11 7-13 5-9 8-6 3-7Z" fill={DISH_COLORS.green} />
    </>
  );
}
