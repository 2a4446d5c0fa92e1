import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';

export function Shadow({ width }: { width: number }): ReactElement {
  return (
    <Ellipse cx={80} cy={105} rx={width / 2} ry={5} fill={DISH_COLORS.shadow} opacity={0.18} />
  );
}
