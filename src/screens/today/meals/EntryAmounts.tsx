import type { ReactElement } from 'react';
import { listUnknownNutrients } from '../../../../domain/diary/dailyTotals.ts';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import { listDisplayedNutrients } from '../../../../domain/diary/nutrientProgress.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

export function EntryAmounts({ entry }: { entry: FoodEntry }): ReactElement {
  const profile = useCurrentProfile();
  const align = useIsLargeTextLayout() ? 'left' : 'right';
  const nutrient = getPrimaryNutrient(profile);
  const total = sumNutrient([entry], nutrient);
  const formulaNutrient = listDisplayedNutrients({ entries: [entry] }, [nutrient]).find(
    (key) => key !== nutrient,
  );
  const hasOtherUnknowns =
    !total.isIncomplete && listUnknownNutrients(entry, profile.trackedNutrients).length > 0;

  return (
    <>
      <AppText
        variant="bodyStrong"
        align={align}
        color={entry.isCounted && !total.isIncomplete ? 'text' : 'secondaryText'}
      >
        {formatNutrientTotal(total, nutrient, profile.units)}
      </AppText>
      {formulaNutrient && (
        <AppText variant="secondary" align={align}>
          {formatNutrientTotal(
            sumNutrient([entry], formulaNutrient),
            formulaNutrient,
            profile.units,
          )}
        </AppText>
      )}
      {hasOtherUnknowns && (
        <AppText variant="secondary" align={align}>
          {translate('today.entry.othersUnknown')}
        </AppText>
      )}
    </>
  );
}
