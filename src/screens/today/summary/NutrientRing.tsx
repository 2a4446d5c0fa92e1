import type { ReactElement } from 'react';
import {
  calculateProgressFraction,
  type NutrientProgress,
} from '../../../../domain/diary/nutrientProgress.ts';
import type { ProfileUnits } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Column';
import { getProgressTone } from '../../../components/nutrition/nutrientTone';
import { ProgressRing } from '../../../components/ProgressRing';
import { useClampedFontScale } from '../../../components/useClampedFontScale';
import {
  formatShortNutrientUnit,
  formatTotalParts,
  joinAmountParts,
  type AmountParts,
} from '../../../i18n/formatNutrient';
import { listBalances } from '../../../i18n/formatNutrientLimit';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

type NutrientRingProps = { progress: NutrientProgress; isInProgress: boolean; size: number };

/** The ring grows with the font size up to this factor, at which it fills the narrowest card. */
const MAX_SCALE = 1.8;
const MAX_LARGE_NUMBER_LENGTH = 5;

function formatDayTotal(
  { total, nutrient }: NutrientProgress,
  isInProgress: boolean,
  units: ProfileUnits,
): AmountParts {
  const parts = formatTotalParts(total, nutrient, units);
  const unit = formatShortNutrientUnit(nutrient, units);
  const messageKey = isInProgress ? 'today.summary.soFar' : 'today.summary.inTotal';
  return { ...parts, unit: parts.unit && translate(messageKey, { unit }) };
}

/** Shows the primary nutrient's first balance, or its total when it has none. */
export function NutrientRing({ progress, isInProgress, size }: NutrientRingProps): ReactElement {
  const { units } = useCurrentProfile();
  const fontScale = useClampedFontScale(MAX_SCALE);
  const [parts = formatDayTotal(progress, isInProgress, units)] = listBalances(progress, units);
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_SCALE } as const;

  return (
    <ProgressRing
      fraction={calculateProgressFraction(progress)}
      tone={getProgressTone(progress, 0)}
      size={size * fontScale}
    >
      <Column accessible role="img" aria-label={joinAmountParts(parts)}>
        {parts.qualifier && (
          <AppText variant="caption" {...textProps}>
            {parts.qualifier}
          </AppText>
        )}
        <AppText
          variant={parts.number.length > MAX_LARGE_NUMBER_LENGTH ? 'header' : 'largeNumber'}
          {...textProps}
        >
          {parts.number}
        </AppText>
        {parts.unit && (
          <AppText variant="secondary" {...textProps}>
            {parts.unit}
          </AppText>
        )}
      </Column>
    </ProgressRing>
  );
}
