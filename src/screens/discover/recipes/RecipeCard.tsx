import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import type { Recipe } from '../../../../domain/recipes/recipe.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout/Column';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../design/tokens';
import {
  formatNutrientShortName,
  formatTotalParts,
  joinAmountParts,
} from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatRecipeFacts, getServingSource } from './formatRecipe';
import { RecipePicture } from './RecipePicture';

export function RecipeCard({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const nutrient = getPrimaryNutrient(profile);
  const total = sumNutrient([getServingSource(recipe)], nutrient);
  const amount = joinAmountParts(formatTotalParts(total, nutrient, profile.units));

  return (
    <Touchable
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      style={styles.fill}
    >
      <Card style={[styles.fill, styles.card]}>
        <RecipePicture recipe={recipe} />
        <Column gap="xxs" style={[styles.fill, styles.text]}>
          <AppText variant="bodyStrong" style={styles.fill}>
            {recipe.title}
          </AppText>
          <AppText variant="secondary">{formatRecipeFacts(recipe)}</AppText>
          <Column>
            <AppText variant="bodyStrong" color={total.isIncomplete ? 'secondaryText' : 'accent'}>
              {formatNutrientShortName(nutrient)} {amount}
            </AppText>
            <AppText variant="caption">
              {translate(
                `discover.recipes.${total.hasEstimates ? 'estimatedPerServing' : 'perServing'}`,
              )}
            </AppText>
          </Column>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  text: { padding: SPACING.sm },
});
