import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { SPACING } from '../../design/tokens';
import { AppText } from '../AppText';
import { Row } from '../layout/Row';
import { ChartMarker, type MarkerStyle } from './ChartMarker';

export type LegendItem = MarkerStyle & { label: string };

const SWATCH_SIZE = 14;

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement | null {
  if (items.length === 0) return null;

  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, shape, tone }) => (
        <Row key={label} gap="xxs">
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} aria-hidden>
            <ChartMarker
              shape={shape}
              tone={tone}
              x={SWATCH_SIZE / 2}
              y={SWATCH_SIZE / 2}
              size={7}
            />
          </Svg>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.xxs, columnGap: SPACING.sm },
});
