import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import type { Measure } from '../../../../domain/foods/portion.ts';
import { Banner } from '../../../components/Banner';
import { translate } from '../../../i18n/translate';
import { useRecord } from '../../../services/data/useRecord';

type CookedWeightWarningProps = { food: FoodSnapshot; measure: Measure };

/** Without a cooked weight, a recipe's values per 100 g are those of its raw ingredients. */
export function CookedWeightWarning(props: CookedWeightWarningProps): ReactElement | null {
  const { food, measure } = props;
  const navigation = useNavigation();
  const recipeId = food.foodDetails.origin === 'customRecipe' ? food.foodId : undefined;
  const recipe = useRecord('custom-recipes', recipeId).data;
  if (!recipe || recipe.finalAmount !== null || measure.unit === 'serving') return null;

  return (
    <Banner
      icon="scale-outline"
      title={translate('logging.portion.noCookedWeightTitle')}
      message={translate('logging.portion.noCookedWeightMessage')}
      action={{
        label: translate('logging.portion.addCookedWeight'),
        onPress: () => navigation.navigate('RecipeEditor', { recipeId }),
      }}
    />
  );
}
