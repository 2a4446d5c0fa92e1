import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { containsMedicalFormula } from '../../../../domain/foods/nutrientAmounts.ts';
import { getListedAmounts } from '../../../../domain/foods/snapshots.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../design/tokens';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

type FoodAmountsProps = { food: FoodSnapshot; isInline?: boolean };

/** Returns protein, or energy where protein is the primary nutrient. */
export function getSecondaryNutrient(primaryNutrient: TrackedNutrientKey): TrackedNutrientKey {
  return primaryNutrient === 'protein_g' ? 'kcal' : 'protein_g';
}

/** The profile's primary nutrient and the food's protein. */
export function FoodAmounts({ food, isInline = false }: FoodAmountsProps): ReactElement {
  const profile = useCurrentProfile();
  const sources = [{ ...food, nutrients: getListedAmounts(food) }];
  const primaryNutrient = getPrimaryNutrient(profile);
  const primaryTotal = sumNutrient(sources, primaryNutrient);
  const secondaryNutrient = containsMedicalFormula(food.per100g)
    ? 'protein_equivalent_g'
    : getSecondaryNutrient(primaryNutrient);
  const secondaryTotal = sumNutrient(sources, secondaryNutrient);
  const align = isInline ? 'left' : 'right';

  return (
    <View style={isInline ? styles.row : styles.column}>
      <AppText
        variant="secondaryStrong"
        align={align}
        color={primaryTotal.isIncomplete ? 'secondaryText' : 'accent'}
      >
        {formatNutrientTotal(primaryTotal, primaryNutrient, profile.units)}
      </AppText>
      <AppText variant="secondary" align={align}>
        {formatNutrientTotal(secondaryTotal, secondaryNutrient, profile.units)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%' },
  row: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
