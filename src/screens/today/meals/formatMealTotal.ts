import { calculateCountedTotal } from '../../../../domain/diary/dailyTotals.ts';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import { listDisplayedNutrients } from '../../../../domain/diary/nutrientProgress.ts';
import { getPrimaryNutrient, type ProfileFields } from '../../../../domain/profiles/profile.ts';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';

/** Returns the primary nutrient's total, then protein equivalent if `entries` contain formula. */
export function formatMealTotal(entries: FoodEntry[], profile: ProfileFields): string {
  if (!entries.some(({ isCounted }) => isCounted)) return translate('nutrition.notCounted');

  const totals = listDisplayedNutrients({ entries }, [getPrimaryNutrient(profile)]).map(
    (nutrient) =>
      formatNutrientTotal(calculateCountedTotal(entries, nutrient), nutrient, profile.units),
  );
  return joinDetails(...totals);
}
