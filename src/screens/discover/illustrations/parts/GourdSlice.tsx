import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Scatter } from './Scatter';

/** A slice of cucumber or zucchini. */
export function GourdSlice(): ReactElement {
  return (
    <>
      <Circle r={9} fill={DISH_COLORS.paleGreen} stroke={DISH_COLORS.darkGreen} strokeWidth={2} />
      <Circle r={5.5} fill={DISH_COLORS.lime} opacity={0.45} />
      <Scatter positions={[0, 72, 144, 216, 288].map((degrees) => [0, 0, degrees])}>
        <Ellipse cy={-3.2} rx={0.8} ry={1.5} fill={DISH_COLORS.white} />
      </Scatter>
    </>
  );
}
