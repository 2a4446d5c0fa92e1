import type { ReactElement } from 'react';
import { selectMealForFood } from '../../../../domain/foods/entryTiming.ts';
import type { FoodLibrary } from '../../../../domain/foods/foodLibrary.ts';
import { createProfileFood } from '../../../../domain/foods/profileFood.ts';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useFoodLibrary } from '../../../services/foods/useFoodLibrary';
import { openOwnFoodEditor } from '../../ownFoods/openOwnFoodEditor';
import { QueryScreen } from '../../shared/QueryScreen';
import { getCurrentMeal } from '../getCurrentMeal';
import { PortionForm } from './PortionForm';

export function PortionScreen({ route, navigation }: StackScreenProps<'Portion'>): ReactElement {
  const { date, meal = getCurrentMeal(), food, barcode } = route.params;
  const libraryQuery = useFoodLibrary();
  const editIcon = <Icon name="create-outline" color="secondaryText" />;

  function renderForm(library: FoodLibrary): ReactElement {
    // An own food can be edited while this screen is open.
    const ownFood = library.savedFoods.ownFoodsById.get(food.foodId);
    const profileFood = createProfileFood(ownFood ?? food, library);
    const { baseUnit, servings, origin } = profileFood.food.foodDetails;
    const editLabelKey = origin === 'customRecipe' ? 'editRecipe' : 'editFood';
    return (
      <PortionForm
        key={[baseUnit, ...servings.map(({ label }) => label)].join()}
        source={{ date, meal: selectMealForFood(profileFood, meal) }}
        profileFood={profileFood}
      >
        {ownFood ? (
          <ListRow
            leading={editIcon}
            title={translate(`logging.portion.${editLabelKey}`)}
            onPress={() => openOwnFoodEditor(navigation, ownFood)}
          />
        ) : (
          <ListRow
            leading={editIcon}
            title={translate('logging.portion.createCustomFood')}
            onPress={() =>
              navigation.replace('CustomFoodEditor', { barcode, logTarget: { date, meal } })
            }
          />
        )}
      </PortionForm>
    );
  }

  return (
    <QueryScreen query={libraryQuery} title={translate('logging.portion.title')}>
      {renderForm}
    </QueryScreen>
  );
}
