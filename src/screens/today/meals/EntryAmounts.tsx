import type { ReactElement } from 'react';
import { listUnknownNutrients } from '../../../../domain/diary/dailyTotals.ts';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import { containsMedicalFormula } from '../../../../domain/foods/nutrientAmounts.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

const FORMULA_NUTRIENT = 'protein_equivalent_g';

export function EntryAmounts({ entry }: { entry: FoodEntry }): ReactElement {
  const profile = useCurrentProfile();
  const nutrient = getPrimaryNutrient(profile);
  const total = sumNutrient([entry], nutrient);
  const hasFormulaLine = containsMedicalFormula(entry.nutrients) && nutrient !== FORMULA_NUTRIENT;
  const hasOtherUnknowns =
    !total.isIncomplete && listUnknownNutrients(entry, profile.trackedNutrients).length > 0;

  return (
    <>
      <AppText
        variant="bodyStrong"
        align="right"
        color={entry.isCounted && !total.isIncomplete ? 'text' : 'secondaryText'}
      >
        {formatNutrientTotal(total, nutrient, profile.units)}
      </AppText>
      {hasFormulaLine && (
        <AppText variant="secondary" align="right">
          {formatNutrientTotal(
            sumNutrient([entry], FORMULA_NUTRIENT),
            FORMULA_NUTRIENT,
            profile.units,
          )}
        </AppText>
      )}
      {hasOtherUnknowns && (
        <AppText variant="secondary" align="right">
          {translate('today.entry.othersUnknown')}
        </AppText>
      )}
    </>
  );
}
