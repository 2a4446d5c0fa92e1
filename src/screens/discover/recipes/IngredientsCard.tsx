import { useState, type ReactElement } from 'react';
import { roundHalfUp } from '../../../../domain/numbers/rounding.ts';
import {
  scaleIngredient,
  type ScaledIngredient,
} from '../../../../domain/recipes/ingredientScaling.ts';
import { isPartnerRecipe, type Recipe } from '../../../../domain/recipes/recipe.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatNumber } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';
import { formatBaseAmount } from '../../logging/formatPortion';

const MAX_SERVING_COUNT = 99;
/** A smaller weight keeps one decimal place. */
const MIN_WHOLE_GRAMS = 10;

function formatIngredientText(ingredient: ScaledIngredient): string {
  const { text } = ingredient;
  if (ingredient.kind === 'quantity') return `${formatNumber(ingredient.quantity, 2)} ${text}`;
  if (ingredient.kind === 'weight' || ingredient.factor === 1) return text;
  return translate('discover.recipe.multiplied', {
    text,
    factor: formatNumber(ingredient.factor, 2),
  });
}

function formatWeight(grams: number): string {
  return formatBaseAmount(roundHalfUp(grams, grams < MIN_WHOLE_GRAMS ? 1 : 0), 'g');
}

export function IngredientsCard({ recipe }: { recipe: Recipe }): ReactElement {
  const baseServingCount = recipe.servings ?? 1;
  const [servingCount, setServingCount] = useState(baseServingCount);
  const ingredients = recipe.ingredients.map((line) =>
    scaleIngredient(line, servingCount / baseServingCount),
  );

  const stepper = recipe.servings !== null && (
    <Row>
      <IconButton
        icon="remove"
        variant="raised"
        label={translate('discover.recipe.fewerServings')}
        isDisabled={servingCount === 1}
        onPress={() => setServingCount(servingCount - 1)}
      />
      <AppText variant="bodyStrong" aria-live="polite">
        {translate('discover.recipe.servingCount', { count: servingCount })}
      </AppText>
      <IconButton
        icon="add"
        variant="raised"
        label={translate('discover.recipe.moreServings')}
        isDisabled={servingCount === MAX_SERVING_COUNT}
        onPress={() => setServingCount(servingCount + 1)}
      />
    </Row>
  );

  return (
    <Card>
      <SectionLabel label={translate('discover.recipe.ingredients')} trailing={stepper} />
      {ingredients.map((ingredient, index) => (
        <Row key={index} accessible gap="sm" align="flex-start">
          <Column fill>
            <AppText>{formatIngredientText(ingredient)}</AppText>
          </Column>
          {ingredient.kind === 'weight' && (
            <AppText variant="bodyStrong">{formatWeight(ingredient.grams)}</AppText>
          )}
        </Row>
      ))}
      {!isPartnerRecipe(recipe) && (
        <AppText variant="caption">{translate('discover.recipe.weighRaw')}</AppText>
      )}
    </Card>
  );
}
