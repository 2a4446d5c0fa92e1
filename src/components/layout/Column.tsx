import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '../../design/tokens';

type ColumnProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
};

export function Column({ gap, align, fill, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      style={[{ gap: gap && SPACING[gap], alignItems: align }, fill && { flex: 1 }, style]}
      {...viewProps}
    />
  );
}
