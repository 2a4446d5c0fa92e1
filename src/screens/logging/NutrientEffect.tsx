import type { ReactElement, ReactNode } from 'react';
import type { DaySummary } from '../../../domain/diary/daySummary.ts';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import { calculateNutrientProgress, isOverLimit } from '../../../domain/diary/nutrientProgress.ts';
import { getComparedNutrient } from '../../../domain/nutrition/limitStatus.ts';
import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { isTotalUnknown, sumNutrient } from '../../../domain/nutrition/nutrientTotal.ts';
import { AppText, type TextColor } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFlexibleWidth } from '../../components/layout/useFlexibleWidth';
import { SPACING } from '../../design/tokens';
import { formatNutrientName, formatTotalParts } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { LimitPreview } from './LimitPreview';

/** Fits the longest word of a name. A badge wraps under the name before the amount does. */
const MIN_NAME_WIDTH = 120;

type NutrientEffectProps = {
  nutrient: TrackedNutrientKey;
  /** The position among the displayed nutrients; 0 is the primary one. */
  index: number;
  /** Null while the form has no valid amount. */
  draftEntry: FoodEntry | null;
  day: DaySummary | null;
  /** Shown beside what is left of the limit. */
  action?: ReactNode;
};

/** Shows how much of `nutrient` an unsaved entry holds, and what it does to the day's limit. */
export function NutrientEffect(props: NutrientEffectProps): ReactElement {
  const { index, draftEntry, day, action } = props;
  const { units } = useCurrentProfile();
  const nameStyle = useFlexibleWidth(MIN_NAME_WIDTH);
  const nutrient = getComparedNutrient(props.nutrient, day?.limitSet ?? null);
  const total = draftEntry && sumNutrient([draftEntry], nutrient);
  const parts = total && formatTotalParts(total, nutrient, units);
  const nextDay = day && draftEntry && { ...day, entries: [...day.entries, draftEntry] };
  const nextProgress = nextDay && calculateNutrientProgress(nextDay, props.nutrient);
  const isOver = nextProgress !== null && isOverLimit(nextProgress);

  function getAmountColor(): TextColor {
    if (!total || isTotalUnknown(total)) return 'secondaryText';
    if (isOver) return 'overLimit';
    return index === 0 ? 'accent' : 'text';
  }

  const color = getAmountColor();
  return (
    <Column gap="xs" testID={`effect-${props.nutrient}`}>
      <Row wrap>
        <Row wrap style={[nameStyle, { rowGap: SPACING.xxs }]}>
          <AppText variant="cardLabel">{formatNutrientName(nutrient)}</AppText>
          {total?.hasEstimates && <Badge label={translate('nutrition.estimate')} tone="violet" />}
        </Row>
        <AppText variant="bodyStrong" color={color}>
          {parts?.qualifier ? `${parts.qualifier} ` : null}
          <AppText variant={index === 0 ? 'largeNumber' : 'header'} color={color}>
            {parts?.number ?? '–'}
          </AppText>
          {parts?.unit ? ` ${parts.unit}` : null}
        </AppText>
      </Row>
      {day && (
        <LimitPreview
          currentProgress={calculateNutrientProgress(day, props.nutrient)}
          nextProgress={nextProgress}
          index={index}
          action={action}
        />
      )}
    </Column>
  );
}
