import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';

/** Its stem is at the origin, and it points up. */
export function Leaf(): ReactElement {
  return (
    <>
      <Path d="M0 0C-8-4-7-12 0-17 7-12 8-4 0 0Z" fill={DISH_COLORS.green} />
      <Path d="M0 0V-17C7-12 8-4 0 0Z" fill={DISH_COLORS.darkGreen} opacity={0.55} />
    </>
  );
}
