import type { ReactElement } from 'react';
import type { RecipeIngredient } from '../../../../domain/foods/customRecipe.ts';
import { listFoodNutrients } from '../../../../domain/foods/displayedNutrients.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import {
  calculatePortionGrams,
  calculatePortionNutrients,
  type Portion,
} from '../../../../domain/foods/portion.ts';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatFoodDetail } from '../../logging/formatFoodDetail';
import { NutrientGrid } from '../../logging/NutrientGrid';
import { AmountCard } from '../../logging/portion/AmountCard';
import { AspartameWarning } from '../../logging/portion/AspartameWarning';
import { EstimateOffer } from '../../logging/portion/EstimateOffer';
import { useEstimateChoice } from '../../logging/portion/useEstimateChoice';
import { usePortionInput } from '../../logging/portion/usePortionInput';

type IngredientSheetProps = {
  food: FoodSnapshot;
  portion: Portion;
  submitLabel: string;
  onSubmit: (ingredient: RecipeIngredient) => void;
  onClose: () => void;
};

export function IngredientSheet(props: IngredientSheetProps): ReactElement {
  const { trackedNutrients } = useCurrentProfile();
  const { food, setIsEstimated } = useEstimateChoice(props.food);
  const input = usePortionInput(props.portion, food.foodDetails);
  const grams = input.portion && calculatePortionGrams(input.portion, food.foodDetails.servings);
  const source =
    grams === null ? null : { ...food, nutrients: calculatePortionNutrients(food.per100g, grams) };
  const displayedNutrients = listFoodNutrients(food.per100g, trackedNutrients);
  const nutrients = new Set([...displayedNutrients, 'protein_g', 'kcal'] as const);

  function submitIngredient(): void {
    if (!input.submitPortion() || grams === null) return;
    props.onClose();
    props.onSubmit({ ...food, grams });
  }

  return (
    <Sheet
      title={splitFoodName(food.foodName).title}
      subtitle={formatFoodDetail(food)}
      onClose={props.onClose}
      footer={<Button label={props.submitLabel} onPress={submitIngredient} />}
    >
      <AspartameWarning food={food} />
      <AmountCard food={food} input={input} autoFocus />
      <Card>
        <NutrientGrid nutrients={[...nutrients]} source={source} />
        <EstimateOffer food={food} onChange={setIsEstimated} />
      </Card>
    </Sheet>
  );
}
