import type { ReactElement } from 'react';
import { refreshIngredients } from '../../../../domain/foods/savedFoods.ts';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useFoodLibrary } from '../../../services/foods/useFoodLibrary';
import { QueryScreen } from '../../shared/QueryScreen';
import { RecordScreen } from '../../shared/RecordScreen';
import { RecipeForm } from './RecipeForm';

export function RecipeEditorScreen(props: StackScreenProps<'RecipeEditor'>): ReactElement {
  const { recipeId } = props.route.params;
  const libraryQuery = useFoodLibrary();
  if (!recipeId) return <RecipeForm {...props} />;

  const title = translate('ownFoods.recipe.editTitle');
  return (
    <QueryScreen title={title} query={libraryQuery}>
      {({ savedFoods }) => (
        <RecordScreen title={title} collection="custom-recipes" id={recipeId} isEditor>
          {(record) => (
            <RecipeForm
              {...props}
              record={{ ...record, ...refreshIngredients(record, savedFoods.customFoodsById) }}
            />
          )}
        </RecordScreen>
      )}
    </QueryScreen>
  );
}
