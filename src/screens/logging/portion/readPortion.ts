import {
  isValidPortionGrams,
  MAX_PORTION_GRAMS,
  type FoodDetails,
} from '../../../../domain/foods/food.ts';
import { convertGramsToAmount } from '../../../../domain/foods/measures.ts';
import {
  calculatePortionGrams,
  type Measure,
  type Portion,
} from '../../../../domain/foods/portion.ts';
import { readNumberField } from '../../../components/forms/fieldSchemas';
import { translate } from '../../../i18n/translate';
import { formatPortion } from '../formatPortion';

type PortionReading = { portion: Portion; error?: never } | { portion: null; error: string };

export function readPortion(text: string, measure: Measure, details: FoodDetails): PortionReading {
  const { value, error = translate('logging.portion.amountMissing') } = readNumberField(text);
  if (value === null) return { portion: null, error };

  const portion = { ...measure, amount: value };
  const grams = calculatePortionGrams(portion, details.servings);
  if (isValidPortionGrams(grams)) return { portion };
  if (grams === 0) return { portion: null, error: translate('logging.portion.amountNotPositive') };

  const amount = convertGramsToAmount(MAX_PORTION_GRAMS, measure, details);
  const maximum = formatPortion({ ...measure, amount });
  return { portion: null, error: translate('logging.portion.amountTooLarge', { maximum }) };
}
