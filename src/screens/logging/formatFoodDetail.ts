import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import { splitFoodName } from '../../../domain/foods/foodName.ts';
import { containsMedicalFormula } from '../../../domain/foods/nutrientAmounts.ts';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';

/** Returns the line under a food's title: the rest of its name, its brand and its source. */
export function formatFoodDetail({ foodName, foodDetails, per100g }: FoodSnapshot): string {
  return joinDetails(
    splitFoodName(foodName).detail,
    foodDetails.brand,
    containsMedicalFormula(per100g) && translate('logging.medicalFormula'),
    translate(`logging.origins.${foodDetails.origin}`),
  );
}
