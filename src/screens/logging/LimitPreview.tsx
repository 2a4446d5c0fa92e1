import type { ReactElement } from 'react';
import type { DaySummary } from '../../../domain/diary/daySummary.ts';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import {
  calculateNutrientProgress,
  calculateProgressFraction,
  isOverLimit,
} from '../../../domain/diary/nutrientProgress.ts';
import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Row';
import { getProgressTone } from '../../components/nutrition/nutrientTone';
import { OverLimitBadge } from '../../components/nutrition/OverLimitBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { formatBalance } from './formatBalance';

type LimitPreviewProps = {
  nutrient: TrackedNutrientKey;
  index: number;
  draftEntry: FoodEntry | null;
  day: DaySummary;
};

/** Renders nothing when the day's total is not compared with a limit. */
export function LimitPreview(props: LimitPreviewProps): ReactElement | null {
  const { nutrient, index, draftEntry, day } = props;
  const { units } = useCurrentProfile();
  const entries = draftEntry ? [...day.entries, draftEntry] : day.entries;
  const progress = calculateNutrientProgress({ ...day, entries }, nutrient);
  if (!progress.status) return null;

  const currentFraction = calculateProgressFraction(calculateNutrientProgress(day, nutrient));
  const balance = formatBalance(progress, units);
  return (
    <>
      <ProgressBar
        fraction={currentFraction}
        previewFraction={calculateProgressFraction(progress) - currentFraction}
        tone={getProgressTone(progress, index)}
      />
      {balance !== null && (
        <Row justify="space-between" wrap>
          <AppText variant="secondary">
            {draftEntry ? translate('logging.portion.afterThis', { balance }) : balance}
          </AppText>
          {isOverLimit(progress) && <OverLimitBadge />}
        </Row>
      )}
    </>
  );
}
