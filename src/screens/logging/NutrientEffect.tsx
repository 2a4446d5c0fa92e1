import type { ReactElement } from 'react';
import type { DaySummary } from '../../../domain/diary/daySummary.ts';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import { getComparedNutrient } from '../../../domain/nutrition/limitStatus.ts';
import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { isTotalUnknown, sumNutrient } from '../../../domain/nutrition/nutrientTotal.ts';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { formatNutrientName, formatTotalParts } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { LimitPreview } from './LimitPreview';

type NutrientEffectProps = {
  nutrient: TrackedNutrientKey;
  /** The position among the displayed nutrients; 0 is the primary one. */
  index: number;
  /** Null while the form has no valid amount. */
  draftEntry: FoodEntry | null;
  day: DaySummary | null;
};

/** Shows how much of `nutrient` an unsaved entry holds, and what it does to the day's limit. */
export function NutrientEffect(props: NutrientEffectProps): ReactElement {
  const { index, draftEntry, day } = props;
  const { units } = useCurrentProfile();
  const nutrient = getComparedNutrient(props.nutrient, day?.limitSet ?? null);
  const total = draftEntry && sumNutrient([draftEntry], nutrient);
  const parts = total && formatTotalParts(total, nutrient, units);
  const knownColor = index === 0 ? 'accent' : 'text';
  const color = total && !isTotalUnknown(total) ? knownColor : 'secondaryText';

  return (
    <Column gap="xs" testID={`effect-${props.nutrient}`}>
      <Row justify="space-between" wrap>
        <Row wrap>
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
      {day && <LimitPreview {...props} day={day} />}
    </Column>
  );
}
