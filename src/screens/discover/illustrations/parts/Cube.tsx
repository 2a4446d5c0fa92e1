import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';

export function Cube({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path
        d="M0-8 8-4V5L0 9-8 5V-4Z"
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M0-8.5 8.5-4 0 0-8.5-4Z" fill={DISH_COLORS.white} opacity={0.3} />
      <Path d="M0 0 9-4V5.5L0 10Z" fill={DISH_COLORS.darkRed} opacity={0.18} />
    </>
  );
}
