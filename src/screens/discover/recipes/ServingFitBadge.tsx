import type { ReactNode } from 'react';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import type { Recipe } from '../../../../domain/recipes/recipe.ts';
import { assessServingFit } from '../../../../domain/recipes/recipeServing.ts';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/layout/Row';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useToday } from '../../../services/diary/useToday';
import { useComparableDay } from '../../logging/useComparableDay';
import { getServingSource } from './formatRecipe';

/** Renders nothing when it is not known whether one serving fits today. */
export function ServingFitBadge({ recipe }: { recipe: Recipe }): ReactNode {
  const { trackedNutrients } = useCurrentProfile();
  const day = useComparableDay(useToday());
  if (!day) return null;

  const fit = assessServingFit(recipe.food, day, trackedNutrients);
  if (fit.status === 'exceeds') {
    const nutrient = formatNutrientName(fit.nutrient).toLowerCase();
    return (
      <Row>
        <Badge tone="overLimit" label={translate('discover.recipe.exceeds', { nutrient })} />
      </Row>
    );
  }
  if (fit.status !== 'fits') return null;

  const sources = [...day.entries, getServingSource(recipe)];
  const isEstimated = trackedNutrients.some(
    (nutrient) => sumNutrient(sources, nutrient).hasEstimates,
  );
  return (
    <Row>
      <Badge
        tone="accent"
        label={translate(`discover.recipe.${isEstimated ? 'fitsByEstimate' : 'fits'}`)}
      />
    </Row>
  );
}
