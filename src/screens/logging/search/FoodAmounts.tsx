import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSecondaryNutrient } from '../../../../domain/foods/displayedNutrients.ts';
import { containsMedicalFormula } from '../../../../domain/foods/nutrientAmounts.ts';
import { sumNutrient, type NutrientSource } from '../../../../domain/nutrition/nutrientTotal.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../design/tokens';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

type FoodAmountsProps = { source: NutrientSource; isInline?: boolean };

/** The profile's primary nutrient and the protein in `source`. */
export function FoodAmounts({ source, isInline = false }: FoodAmountsProps): ReactElement {
  const profile = useCurrentProfile();
  const primaryNutrient = getPrimaryNutrient(profile);
  const primaryTotal = sumNutrient([source], primaryNutrient);
  const secondaryNutrient = containsMedicalFormula(source.nutrients)
    ? 'protein_equivalent_g'
    : getSecondaryNutrient(primaryNutrient);
  const secondaryTotal = sumNutrient([source], secondaryNutrient);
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
