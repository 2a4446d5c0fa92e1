import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_COLORS } from '../design/colors';
import { MARK_PATHS, MARK_TALLY_STROKE_WIDTH, MARK_VIEW_BOX } from '../design/mark';

export function PlumMark({ size = 72 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MARK_VIEW_BOX}>
        <Path d={MARK_PATHS.leaf} fill={BRAND_COLORS.leaf} />
        <Path d={MARK_PATHS.plum} fill={BRAND_COLORS.plum} />
        <Path
          d={MARK_PATHS.tally}
          stroke={BRAND_COLORS.tally}
          strokeWidth={MARK_TALLY_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
