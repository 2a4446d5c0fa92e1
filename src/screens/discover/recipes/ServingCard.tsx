import type { ReactElement } from 'react';
import { NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import type { Recipe } from '../../../../domain/recipes/recipe.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/layout/Column';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatNutrientName, formatNutrientTotal } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { NutrientGrid } from '../../logging/NutrientGrid';
import { getServingSource } from './formatRecipe';
import { ServingFitBadge } from './ServingFitBadge';

export function ServingCard({ recipe }: { recipe: Recipe }): ReactElement {
  const profile = useCurrentProfile();
  const primaryNutrient = getPrimaryNutrient(profile);
  const source = getServingSource(recipe);
  const total = sumNutrient([source], primaryNutrient);
  const otherNutrients = NUTRIENT_KEYS.filter((nutrient) => nutrient !== primaryNutrient);

  return (
    <Card>
      <SectionLabel label={translate('discover.recipe.perServing')} />
      <Column accessible>
        <AppText variant="largeNumber" color={total.isIncomplete ? 'secondaryText' : 'accent'}>
          {formatNutrientTotal(total, primaryNutrient, profile.units)}
        </AppText>
        <AppText variant="secondary">{formatNutrientName(primaryNutrient)}</AppText>
      </Column>
      <ServingFitBadge recipe={recipe} />
      <Divider />
      <NutrientGrid nutrients={otherNutrients} source={source} />
      {Object.keys(recipe.food.estimates).length > 0 && (
        <AppText variant="caption">{translate('discover.recipe.estimates')}</AppText>
      )}
    </Card>
  );
}
