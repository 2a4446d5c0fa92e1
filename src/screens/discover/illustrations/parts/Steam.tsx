import type { ReactElement } from 'react';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Scatter } from './Scatter';
import { Stroke } from './Stroke';

export function Steam(): ReactElement {
  return (
    <Scatter
      positions={[
        [64, 36],
        [80, 31],
        [96, 36],
      ]}
    >
      <Stroke d="M0 0c-6-6 6-10 0-17" color={DISH_COLORS.white} width={3} opacity={0.65} />
    </Scatter>
  );
}
