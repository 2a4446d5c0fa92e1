import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { useColors } from '../../design/theme';
import { TYPOGRAPHY } from '../../design/tokens';
import type { TextColor } from '../AppText';
import { useChartTextScale } from './useChartTextScale';

type ChartLabelProps = {
  text: string;
  x: number;
  /** The vertical center of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color?: TextColor;
  /** Outlines the text in the card color, so that it stays legible over lines and bars. */
  hasOutline?: boolean;
};

export function ChartLabel({
  text,
  x,
  y,
  anchor,
  color = 'secondaryText',
  hasOutline = false,
}: ChartLabelProps): ReactElement {
  const colors = useColors();
  const { fontFamily } = TYPOGRAPHY.caption;
  const fontSize = TYPOGRAPHY.caption.fontSize * useChartTextScale();
  const textProps = { x, y: y + fontSize / 3, textAnchor: anchor, fontFamily, fontSize };

  return (
    <>
      {hasOutline && (
        <Text
          {...textProps}
          fill={colors.card}
          stroke={colors.card}
          strokeWidth={4}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
