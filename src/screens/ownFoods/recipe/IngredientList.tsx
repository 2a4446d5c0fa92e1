import { useState, type ReactElement } from 'react';
import {
  MAX_RECIPE_INGREDIENT_COUNT,
  type RecipeIngredient,
} from '../../../../domain/foods/customRecipe.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { ListCard } from '../../../components/ListCard';
import { showToast } from '../../../components/overlays/toastStore';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import { IngredientRow } from './IngredientRow';
import { IngredientSheet } from './IngredientSheet';

type IngredientListProps = {
  ingredients: RecipeIngredient[];
  error?: string;
  /** Takes a function of the current list, because Undo can run after later changes. */
  onUpdate: (update: (ingredients: RecipeIngredient[]) => RecipeIngredient[]) => void;
  onAdd: () => void;
};

export function IngredientList(props: IngredientListProps): ReactElement {
  const { ingredients, error, onUpdate, onAdd } = props;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedIngredient = editedIndex === null ? undefined : ingredients[editedIndex];

  function removeIngredient(ingredient: RecipeIngredient, removedIndex: number): void {
    onUpdate((list) => list.filter((_, index) => index !== removedIndex));
    const name = splitFoodName(ingredient.foodName).title;
    showToast({
      message: translate('ownFoods.recipe.removedIngredient', { name }),
      action: {
        label: translate('common.undo'),
        onPress: () => onUpdate((list) => [...list, ingredient]),
      },
    });
  }

  return (
    <>
      <SectionLabel label={translate('ownFoods.recipe.ingredients')} />
      {ingredients.length > 0 && (
        <ListCard>
          {ingredients.map((ingredient, index) => (
            <IngredientRow
              key={index}
              ingredient={ingredient}
              onPress={() => setEditedIndex(index)}
              onRemove={() => removeIngredient(ingredient, index)}
            />
          ))}
        </ListCard>
      )}
      <FieldError message={error} />
      {ingredients.length < MAX_RECIPE_INGREDIENT_COUNT ? (
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={translate('ownFoods.recipe.addIngredient')}
          onPress={onAdd}
        />
      ) : (
        <AppText variant="secondary">
          {translate('ownFoods.recipe.ingredientLimit', { maximum: MAX_RECIPE_INGREDIENT_COUNT })}
        </AppText>
      )}
      {editedIngredient && (
        <IngredientSheet
          food={editedIngredient}
          portion={{
            amount: editedIngredient.grams,
            unit: editedIngredient.foodDetails.baseUnit,
            servingLabel: null,
          }}
          submitLabel={translate('ownFoods.recipe.updateIngredient')}
          onSubmit={(updated) =>
            onUpdate((list) =>
              list.map((other, index) => (index === editedIndex ? updated : other)),
            )
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
