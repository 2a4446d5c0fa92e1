import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { listIncompleteEntries } from '../../../../domain/diary/dailyTotals.ts';
import type { NutrientProgress } from '../../../../domain/diary/nutrientProgress.ts';
import { translate } from '../../../i18n/translate';
import type { DiaryDay } from '../../../services/diary/useDaySummaries';
import { ReviewSheet } from './ReviewSheet';
import { SummaryNotice } from './SummaryNotice';

type SummaryNoticesProps = { day: DiaryDay; progresses: readonly NutrientProgress[] };

export function SummaryNotices({ day, progresses }: SummaryNoticesProps): ReactElement {
  const navigation = useNavigation();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const nutrients = progresses.map((progress) => progress.comparedNutrient);
  const incompleteEntries = listIncompleteEntries(day.entries, nutrients);
  const hasEstimates = progresses.some(({ total }) => total.hasEstimates);
  const needsLimit = day.isInProgress && day.dayStatus === null && progresses[0]?.limit === null;

  return (
    <>
      {incompleteEntries.length > 0 && (
        <SummaryNotice
          badge={{ label: translate('nutrition.incomplete'), icon: 'help-circle-outline' }}
          message={translate('today.summary.incompleteFoods', { count: incompleteEntries.length })}
          action={{
            label: translate('today.summary.review'),
            onPress: () => setIsReviewOpen(true),
          }}
        />
      )}
      {hasEstimates && (
        <SummaryNotice
          badge={{ label: translate('nutrition.estimate'), tone: 'violet' }}
          message={translate('today.summary.estimates')}
        />
      )}
      {needsLimit && (
        <SummaryNotice
          message={translate('today.summary.noLimit')}
          action={{
            label: translate('today.summary.setLimit'),
            onPress: () => navigation.navigate('LimitsAndUnits'),
          }}
        />
      )}
      {isReviewOpen && (
        <ReviewSheet
          entries={incompleteEntries}
          nutrients={nutrients}
          onClose={() => setIsReviewOpen(false)}
        />
      )}
    </>
  );
}
