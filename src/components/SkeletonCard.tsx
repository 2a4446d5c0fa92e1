import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../design/tokens';
import { Card } from './Card';
import { Column } from './layout/Column';
import { Row } from './layout/Row';
import { Skeleton } from './Skeleton';
import { SkeletonShape } from './SkeletonShape';

/** Stands in for a list card while its content loads. */
export function SkeletonCard({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="sm">
            <SkeletonShape
              width={SIZE.touchTarget}
              height={SIZE.touchTarget}
              borderRadius={RADIUS.input}
            />
            <Column fill gap="xs">
              <SkeletonShape width={index % 2 === 0 ? '70%' : '55%'} />
              <SkeletonShape width="40%" />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
