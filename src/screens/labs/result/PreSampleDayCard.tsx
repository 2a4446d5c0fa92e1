import type { ReactElement } from 'react';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import {
  calculateNutrientProgress,
  calculateProgressFraction,
  isOverLimit,
  listDisplayedNutrients,
} from '../../../../domain/diary/nutrientProgress.ts';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { getProgressTone } from '../../../components/nutrition/nutrientTone';
import { OverLimitBadge } from '../../../components/nutrition/OverLimitBadge';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatDate } from '../../../i18n/formatDate';
import { formatNutrientShortName } from '../../../i18n/formatNutrient';
import { formatProgress } from '../../../i18n/formatNutrientLimit';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

export function PreSampleDayCard({ day }: { day: DaySummary }): ReactElement {
  const { trackedNutrients, units } = useCurrentProfile();
  const nutrients = day.entries.length > 0 ? listDisplayedNutrients(day, trackedNutrients) : [];
  const progresses = nutrients.map((nutrient) => calculateNutrientProgress(day, nutrient));

  return (
    <Card>
      <Row justify="space-between" wrap>
        <AppText variant="bodyStrong">{formatDate(day.date, 'weekdayDayMonth')}</AppText>
        {day.dayStatus && (
          <Badge label={translate(`nutrition.dayStatuses.${day.dayStatus}`)} tone="violet" />
        )}
        {progresses.some(isOverLimit) && <OverLimitBadge />}
      </Row>
      {progresses.length === 0 && (
        <AppText variant="secondary">{translate('labs.result.nothingLogged')}</AppText>
      )}
      {progresses.map((progress, index) => (
        <Column key={progress.nutrient} gap="xxs">
          <Row justify="space-between" wrap>
            <AppText variant="secondary">
              {joinDetails(
                formatNutrientShortName(progress.comparedNutrient),
                progress.total.isIncomplete && translate('nutrition.incomplete'),
                progress.total.hasEstimates && translate('nutrition.estimate'),
              )}
            </AppText>
            <AppText variant="secondaryStrong">{formatProgress(progress, units)}</AppText>
          </Row>
          {progress.status && (
            <ProgressBar
              fraction={calculateProgressFraction(progress)}
              tone={getProgressTone(progress, index)}
            />
          )}
        </Column>
      ))}
    </Card>
  );
}
