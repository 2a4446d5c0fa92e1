import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Row } from '../layout/Row';
import { useIsLargeTextLayout } from '../useIsLargeTextLayout';

type StatisticProps = { qualifier?: string | null; number: string; description: string };

/** The headline figure above a chart: a large number followed by what it measures. */
export function Statistic({ qualifier, number, description }: StatisticProps): ReactElement {
  const gap = useIsLargeTextLayout() ? 'xs' : 'xxs';
  return (
    <Row accessible gap={gap} align="baseline" wrap style={styles.statistic}>
      {qualifier ? <AppText variant="secondary">{qualifier}</AppText> : null}
      <AppText variant="largeNumber">{number}</AppText>
      <AppText variant="secondary">{description}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  statistic: { flexShrink: 1 },
});
