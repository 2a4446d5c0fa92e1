import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Stroke } from './Stroke';

export function Blueberry(): ReactElement {
  return (
    <>
      <Circle r={5} fill={DISH_COLORS.berry} />
      <Circle cx={1} cy={-1.5} r={1.5} fill={DISH_COLORS.darkBerry} />
      <Stroke
        d="M-3.3 0a3.4 3.4 0 0 0 1.6 2.8"
        color={DISH_COLORS.glass}
        width={0.9}
        opacity={0.6}
      />
    </>
  );
}
