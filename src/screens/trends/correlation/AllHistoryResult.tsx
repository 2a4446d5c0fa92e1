import type { ReactElement } from 'react';
import { QueryView } from '../../shared/QueryView';
import { useMetricValues } from '../useMetricValues';
import { CorrelationResult } from './CorrelationResult';
import type { Comparison } from './describeCorrelation';

/** A component of its own, so that years of records are read only while it is mounted. */
export function AllHistoryResult({ comparison }: { comparison: Comparison }): ReactElement {
  return (
    <QueryView query={useMetricValues()}>
      {(metricValues) => <CorrelationResult comparison={comparison} metricValues={metricValues} />}
    </QueryView>
  );
}
