import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { DISH_COLORS } from '../../../../design/illustrationColors';
import { Leaf } from '../parts/Leaf';
import { GourdSlice } from '../parts/GourdSlice';
import { Scatter } from '../parts/Scatter';
import { Shadow } from '../parts/Shadow';
import { Stroke } from '../parts/Stroke';

export function Skewers(): ReactElement {
  return (
    <>
      <Shadow width={104} />
      <Rect x={20} y={46} width={120} height={58} rx={18} fill={DISH_COLORS.caramel} />
      <Rect x={20} y={41} width={120} height={58} rx={18} fill={DISH_COLORS.wood} />
      <Stroke
        d="M34 92h40M100 48h26M112 90h16"
        color={DISH_COLORS.caramel}
        width={1.2}
        opacity={0.5}
      />
      <Scatter
        positions={[
          [72, 47, -20],
          [88, 73, -20],
        ]}
      >
        <Stroke d="M-62 0H58" color={DISH_COLORS.cream} width={2.6} />
        <Scatter
          positions={[
            [-38, 0, 6],
            [22, 0, -6],
          ]}
        >
          <Rect x={-6} y={-10} width={12} height={20} rx={4} fill={DISH_COLORS.red} />
          <Stroke d="M-2.5-6v7" color={DISH_COLORS.white} width={1.6} opacity={0.4} />
        </Scatter>
        <Scatter
          positions={[
            [-7, 0, -5],
            [37, 0, 7],
          ]}
        >
          <Rect x={-7} y={-9} width={14} height={18} rx={3} fill={DISH_COLORS.yellow} />
          <Stroke d="M-4-3 3-6M-4 4 4 0" color={DISH_COLORS.caramel} width={1.6} />
        </Scatter>
        <Scatter positions={[[-23, 0]]}>
          <GourdSlice />
        </Scatter>
        <Scatter
          positions={[
            [5, 0],
            [9, 0],
          ]}
        >
          <Stroke d="M-1-9Q5 0-1 9" color={DISH_COLORS.purple} width={4.4} />
          <Stroke d="M-2.5-8Q3 0-2.5 8" color={DISH_COLORS.palePink} width={1.2} />
        </Scatter>
      </Scatter>
      <Scatter
        positions={[
          [34, 100, -60, 0.9],
          [34, 100, 0, 0.8],
        ]}
      >
        <Leaf />
      </Scatter>
    </>
  );
}
