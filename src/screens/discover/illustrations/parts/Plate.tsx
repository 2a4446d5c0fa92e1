import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Shadow } from './Shadow';

/** Its well is centered on (80, 79). */
export function Plate(): ReactElement {
  return (
    <>
      <Shadow width={92} />
      <Ellipse cx={80} cy={82} rx={61} ry={23} fill={DISH_COLORS.chinaShade} />
      <Ellipse cx={80} cy={78} rx={62} ry={23} fill={DISH_COLORS.china} />
      <Ellipse
        cx={80}
        cy={78}
        rx={57}
        ry={20}
        fill="none"
        stroke={DISH_COLORS.blue}
        strokeWidth={1.2}
      />
      <Ellipse cx={80} cy={79} rx={45} ry={14.5} fill={DISH_COLORS.chinaShade} opacity={0.6} />
    </>
  );
}
