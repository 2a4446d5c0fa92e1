import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { SPACING } from '../../design/tokens';
import { AppText } from '../AppText';
import { Row } from '../layout/Row';
import { ChartMarkers, type MarkerStyle } from './ChartMarkers';
import { useChartTextScale } from './useChartTextScale';

export type LegendItem = MarkerStyle & { label: string };

const SWATCH_SIZE = 14;

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement | null {
  const size = SWATCH_SIZE * useChartTextScale();
  if (items.length === 0) return null;

  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, shape, tone }) => (
        <Row key={label} gap="xxs" style={styles.item}>
          <Svg width={size} height={size} aria-hidden>
            <ChartMarkers markers={[{ shape, tone, x: size / 2, y: size / 2, radius: size / 4 }]} />
          </Svg>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.xxs, columnGap: SPACING.sm },
  item: { flexShrink: 1 },
});
