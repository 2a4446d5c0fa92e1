import type { StoredNutrientKey } from '../../../../domain/foods/nutrientAmounts.ts';
import { getMaxQuickAddAmount } from '../../../../domain/foods/quickAdd.ts';
import { roundHalfUp } from '../../../../domain/numbers/rounding.ts';
import { toStoredAmount } from '../../../../domain/nutrition/exchanges.ts';
import type { ProfileUnits } from '../../../../domain/profiles/profile.ts';
import { readNumberField, type NumberFieldReading } from '../../../components/forms/fieldSchemas';
import { formatNutrientAmount } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';

/** Reads `text` in the profile's display unit, and returns the amount in the stored unit. */
export function readQuickAddAmount(
  text: string,
  nutrient: StoredNutrientKey,
  units: ProfileUnits,
): NumberFieldReading {
  const { value, error = translate('logging.portion.amountMissing') } = readNumberField(text);
  if (value === null) return { value, error };

  const amount = toStoredAmount(value, nutrient, units);
  const maxAmount = getMaxQuickAddAmount(nutrient);
  if (amount > maxAmount) {
    const maximum = formatNutrientAmount(maxAmount, nutrient, units);
    return { value: null, error: translate('logging.portion.amountTooLarge', { maximum }) };
  }
  // A label's "0 g" of protein is valid input, because its estimate is an upper bound.
  if (roundHalfUp(amount, 1) === 0 && nutrient !== 'protein_g') {
    return { value: null, error: translate('logging.portion.amountNotPositive') };
  }
  return { value: amount };
}
