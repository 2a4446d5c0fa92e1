import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Row';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonShape } from '../../../components/SkeletonShape';
import { RADIUS, SIZE, SPACING } from '../../../design/tokens';

const CARD_COUNT = 4;
const PICTURE_HEIGHT = 110;

export function RecipesSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonShape height={SIZE.input} borderRadius={RADIUS.input} />
      <Row gap="sm" wrap>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} style={styles.card}>
            <SkeletonShape height={PICTURE_HEIGHT} borderRadius={RADIUS.input} />
            <SkeletonShape width="85%" />
            <SkeletonShape width="55%" />
          </Card>
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', padding: SPACING.sm },
});
