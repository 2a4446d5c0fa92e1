import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { CustomRecipe, RecipeIngredient } from '../../../../domain/foods/customRecipe.ts';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import type { LocalRecord } from '../../../storage/recordTypes';
import { DeleteOwnFoodSection } from '../DeleteOwnFoodSection';
import { IngredientList } from './IngredientList';
import { createRecipeValues, recipeSchema } from './recipeSchema';
import { ServingSummaryCard } from './ServingSummaryCard';
import { YieldCard } from './YieldCard';

type RecipeFormProps = StackScreenProps<'RecipeEditor'> & {
  record?: LocalRecord<'custom-recipes'>;
};

export function RecipeForm({ record, route, navigation }: RecipeFormProps): ReactElement {
  const { recipeId, addedIngredient } = route.params;
  const profile = useCurrentProfile();
  const { saveRecord } = useRecordWriter();
  const { control, handleSubmit, formState, getValues } = useSchemaForm(
    recipeSchema,
    createRecipeValues(record),
  );
  const { field, fieldState } = useController({ control, name: 'ingredients' });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  function updateIngredients(update: (list: RecipeIngredient[]) => RecipeIngredient[]): void {
    field.onChange(update(getValues('ingredients')));
  }

  const appendIngredient = useEffectEvent((ingredient: RecipeIngredient) =>
    updateIngredients((list) => [...list, ingredient]),
  );
  useEffect(() => {
    if (addedIngredient) appendIngredient(addedIngredient);
  }, [addedIngredient]);

  async function saveRecipe(recipe: CustomRecipe): Promise<void> {
    await saveRecord('custom-recipes', recipe, recipeId);
    playSaveHaptic();
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate(`ownFoods.recipe.${record ? 'editTitle' : 'newTitle'}`)}
      subtitle={profile.name}
      onSubmit={handleSubmit(saveRecipe)}
      fieldErrors={formState.errors}
    >
      <FormTextField control={control} name="name" label={translate('ownFoods.name')} />
      <IngredientList
        ingredients={field.value}
        error={fieldState.error?.message}
        onUpdate={updateIngredients}
        onAdd={() => navigation.navigate('IngredientSearch', { recipeId })}
      />
      <YieldCard control={control} />
      <ServingSummaryCard control={control} />
      {record && (
        <DeleteOwnFoodSection
          collection="custom-recipes"
          record={record}
          label={translate('ownFoods.recipe.delete')}
          onDeleted={() => leaveScreen()}
        />
      )}
    </FormScreen>
  );
}
