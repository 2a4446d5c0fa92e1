import type { ReactElement } from 'react';
import { AppText } from '../AppText';

type StatisticProps = { qualifier?: string | null; number: string; description: string };

/** The headline figure above a chart: a large number followed by what it measures. */
export function Statistic({ qualifier, number, description }: StatisticProps): ReactElement {
  return (
    <AppText variant="largeNumber">
      {qualifier ? <AppText variant="secondary">{qualifier} </AppText> : null}
      {number}
      <AppText variant="secondary"> {description}</AppText>
    </AppText>
  );
}
