import type { ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { calculateCountedTotal } from '../../../../domain/diary/dailyTotals.ts';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import {
  calculateNutrientProgress,
  isOverLimit,
} from '../../../../domain/diary/nutrientProgress.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { formatNutrientShortName, formatNutrientTotal } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatBalance } from '../formatBalance';
import { useComparableDay } from '../useComparableDay';

type SearchSessionSummaryProps = { date: LocalDate; entries: FoodEntry[]; onDone: () => void };

/** Sums `entries`, and shows the first exceeded limit or else the primary one. */
export function SearchSessionSummary({
  date,
  entries,
  onDone,
}: SearchSessionSummaryProps): ReactElement {
  const profile = useCurrentProfile();
  const day = useComparableDay(date);
  const nutrient = getPrimaryNutrient(profile);
  const progresses = day
    ? profile.trackedNutrients.map((key) => calculateNutrientProgress(day, key))
    : [];
  const progress = progresses.find(isOverLimit) ?? progresses[0];
  const balance = progress && formatBalance(progress, profile.units);

  return (
    <Row gap="sm">
      <Column fill aria-live="polite">
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {joinDetails(
            translate('logging.search.addedCount', { count: entries.length }),
            formatNutrientTotal(calculateCountedTotal(entries, nutrient), nutrient, profile.units),
          )}
        </AppText>
        {progress && balance ? (
          <AppText
            variant="secondary"
            color={isOverLimit(progress) ? 'overLimit' : 'secondaryText'}
            maxFontSizeMultiplier={1.4}
          >
            {joinDetails(formatNutrientShortName(progress.nutrient), balance)}
          </AppText>
        ) : null}
      </Column>
      <Button label={translate('common.done')} onPress={onDone} />
    </Row>
  );
}
