import type { ReactElement } from 'react';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Stroke } from './Stroke';

const COIL_PATH = 'M-15 5C-15-13 15-13 15 5M-10 6C-10-7 10-7 10 6M-5 7C-5-1 5-1 5 7';

export function NoodleCoil({ color }: { color: string }): ReactElement {
  return (
    <>
      <Stroke d={COIL_PATH} color={DISH_COLORS.golden} width={4.4} />
      <Stroke d={COIL_PATH} color={color} width={2.6} />
    </>
  );
}
