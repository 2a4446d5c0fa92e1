import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { calculateFittingPortion } from '../../../../domain/diary/fittingPortion.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { convertGramsToAmount } from '../../../../domain/foods/measures.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../design/tokens';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatPortion } from '../formatPortion';
import type { PortionInput } from './usePortionInput';

type FittingAmountProps = { food: FoodSnapshot; day: DaySummary; input: PortionInput };

/** "How much fits?", answered in the unit that is selected. */
export function FittingAmount({ food, day, input }: FittingAmountProps): ReactElement {
  const { trackedNutrients } = useCurrentProfile();
  const [isAsked, setIsAsked] = useState(false);
  if (!isAsked) {
    return (
      <Button
        variant="link"
        label={translate('logging.fit.question')}
        onPress={() => setIsAsked(true)}
        style={styles.question}
      />
    );
  }

  const fit = calculateFittingPortion(food.per100g, day, trackedNutrients);
  const nutrient = 'nutrient' in fit ? formatNutrientName(fit.nutrient).toLowerCase() : '';
  if (fit.status !== 'limited') {
    return <Banner message={translate(`logging.fit.${fit.status}`, { nutrient })} />;
  }

  const fittingAmount = convertGramsToAmount(fit.grams, input.measure, food.foodDetails);
  if (fittingAmount === 0) {
    return <Banner message={translate('logging.fit.nothingFits', { nutrient })} />;
  }

  const amount = formatPortion({ ...input.measure, amount: fittingAmount });
  const sources = [...day.entries, { nutrients: food.per100g, estimates: food.estimates }];
  const messageKey = sumNutrient(sources, fit.nutrient).hasEstimates ? 'estimated' : 'limited';
  return (
    <Banner
      message={translate(`logging.fit.${messageKey}`, { amount, nutrient })}
      action={{
        label: translate('logging.fit.useAmount', { amount }),
        onPress: () => input.setAmount(fittingAmount),
      }}
    />
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
