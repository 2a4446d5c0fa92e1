import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonShape } from '../../components/SkeletonShape';
import { RADIUS, TYPOGRAPHY } from '../../design/tokens';

const CARD_COUNT = 2;
const CHART_HEIGHT = 160;

export function TrendsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonShape width="50%" />
          <SkeletonShape width="30%" height={TYPOGRAPHY.largeNumber.fontSize} />
          <SkeletonShape height={CHART_HEIGHT} borderRadius={RADIUS.input} />
        </Card>
      ))}
    </Skeleton>
  );
}
