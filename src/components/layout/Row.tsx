import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '../../design/tokens';

type RowProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
};

export function Row({
  gap = 'xs',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    rowGap: SPACING[gap],
    columnGap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[rowStyle, style]} {...viewProps} />;
}
