import type { ReactElement } from 'react';
import { refreshIngredients } from '../../../../domain/foods/foodLibrary.ts';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useRecords } from '../../../services/data/useRecords';
import { QueryScreen } from '../../shared/QueryScreen';
import { RecordScreen } from '../../shared/RecordScreen';
import { RecipeForm } from './RecipeForm';

export function RecipeEditorScreen(props: StackScreenProps<'RecipeEditor'>): ReactElement {
  const { recipeId } = props.route.params;
  const customFoodsQuery = useRecords('custom-foods');
  if (!recipeId) return <RecipeForm {...props} />;

  const title = translate('ownFoods.recipe.editTitle');
  return (
    <QueryScreen title={title} query={customFoodsQuery}>
      {(customFoods) => (
        <RecordScreen title={title} collection="custom-recipes" id={recipeId} isEditor>
          {(record) => (
            <RecipeForm
              {...props}
              record={{ ...record, ...refreshIngredients(record, customFoods) }}
            />
          )}
        </RecordScreen>
      )}
    </QueryScreen>
  );
}
