import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useColors } from '../design/theme';
import { RADIUS, SPACING } from '../design/tokens';

type SkeletonShapeProps = Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>;

/** By default, has the shape of one line of text. */
export function SkeletonShape({
  width,
  height = SPACING.sm,
  borderRadius = RADIUS.pill,
}: SkeletonShapeProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.skeleton }} />;
}
