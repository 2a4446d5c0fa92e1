import { useState, type ReactElement } from 'react';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { getDefaultPortion } from '../../../../domain/foods/measures.ts';
import { hasKnownWeight } from '../../../../domain/foods/snapshots.ts';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { StackHeader } from '../../../components/layout/StackHeader';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useFoodLibrary } from '../../../services/foods/useFoodLibrary';
import { FoodBrowser } from '../../logging/search/FoodBrowser';
import { FoodRow } from '../../logging/search/FoodRow';
import { QueryView } from '../../shared/QueryView';
import { IngredientSheet } from './IngredientSheet';

export function IngredientSearchScreen(props: StackScreenProps<'IngredientSearch'>): ReactElement {
  const { route, navigation } = props;
  const { recipeId } = route.params;
  const profile = useCurrentProfile();
  const libraryQuery = useFoodLibrary();
  const [query, setQuery] = useState('');
  const [selectedFood, setSelectedFood] = useState<FoodSnapshot | null>(null);
  const title = translate('ownFoods.recipe.addIngredient');

  function canBeIngredient(food: FoodSnapshot): boolean {
    return food.foodId !== recipeId && hasKnownWeight(food.foodDetails);
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={<StackHeader title={title} subtitle={profile.name} />}
    >
      <QueryView query={libraryQuery}>
        {(library) => (
          <FoodBrowser
            library={library}
            isListed={canBeIngredient}
            query={query}
            onChangeQuery={setQuery}
            renderRow={(profileFood) => (
              <FoodRow
                profileFood={profileFood}
                onPress={() => setSelectedFood(profileFood.food)}
              />
            )}
          />
        )}
      </QueryView>
      {selectedFood && (
        <IngredientSheet
          food={selectedFood}
          portion={getDefaultPortion(selectedFood.foodDetails, profile.units.weight)}
          submitLabel={translate('ownFoods.recipe.addToRecipe')}
          onSubmit={(addedIngredient) =>
            navigation.popTo('RecipeEditor', { recipeId, addedIngredient })
          }
          onClose={() => setSelectedFood(null)}
        />
      )}
    </ScreenLayout>
  );
}
