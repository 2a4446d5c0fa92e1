import type { ActivityMetric } from '../../../../domain/activity/dailyActivity.ts';
import type { LabSeries } from '../../../../domain/labs/labSeries.ts';
import { MINIMUM_PAIR_COUNT, type Correlation } from '../../../../domain/trends/correlation.ts';
import { formatSeriesName } from '../../../i18n/formatLab';
import { formatNumber } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';

/** Compares a lab series, or mood when there is none, with an activity metric. */
export type Comparison = { labSeries: LabSeries | undefined; factor: ActivityMetric };

export function formatOutcomeName(labSeries: LabSeries | undefined): string {
  return labSeries ? formatSeriesName(labSeries) : translate('trends.metrics.mood');
}

function describeAssociation(r: number, { labSeries, factor }: Comparison): string {
  const direction = r > 0 ? 'higher' : 'lower';
  const outcome = labSeries
    ? translate(`trends.correlation.${direction}Lab`, { name: formatSeriesName(labSeries) })
    : translate(`trends.correlation.${direction}Mood`);
  return translate('trends.correlation.associated', {
    factor: translate(`trends.correlation.higherFactors.${factor}`),
    outcome,
  });
}

export function describeCorrelation(
  correlation: Correlation,
  pairCount: number,
  comparison: Comparison,
): { headline: string; detail: string } {
  if (correlation.status === 'notEnoughData') {
    return {
      headline: translate('trends.correlation.notEnoughData'),
      detail: translate('trends.correlation.missingPairs', {
        count: correlation.missingPairCount,
        pairCount,
        minimumCount: MINIMUM_PAIR_COUNT,
      }),
    };
  }
  return {
    headline:
      correlation.status === 'associated'
        ? describeAssociation(correlation.r, comparison)
        : translate('trends.correlation.noClearAssociation'),
    detail:
      correlation.r === null
        ? translate('trends.correlation.constantSeries', { count: pairCount })
        : translate('trends.correlation.coefficient', {
            r: formatNumber(correlation.r, 2),
            count: pairCount,
          }),
  };
}
