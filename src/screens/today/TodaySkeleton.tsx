import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonShape } from '../../components/SkeletonShape';
import { RADIUS, SIZE } from '../../design/tokens';

const WEEK_STRIP_HEIGHT = 64;
const QUICK_ACTION_HEIGHT = 96;
const QUICK_ACTION_COUNT = 3;

export function TodaySkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonShape height={WEEK_STRIP_HEIGHT} borderRadius={RADIUS.input} />
      <Card>
        <SkeletonShape width="35%" />
        <Row gap="md">
          <SkeletonShape width={SIZE.ring} height={SIZE.ring} />
          <Column fill gap="md">
            <SkeletonShape />
            <SkeletonShape />
            <SkeletonShape width="60%" />
          </Column>
        </Row>
      </Card>
      <Row>
        {Array.from({ length: QUICK_ACTION_COUNT }, (_, index) => (
          <Column key={index} fill>
            <SkeletonShape height={QUICK_ACTION_HEIGHT} borderRadius={RADIUS.card} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}
