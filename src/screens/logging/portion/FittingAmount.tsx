import type { ReactElement } from 'react';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { calculateFittingPortion } from '../../../../domain/diary/fittingPortion.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { convertGramsToAmount } from '../../../../domain/foods/measures.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { Banner } from '../../../components/Banner';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatPortion, formatPortionWithWeight } from '../formatPortion';
import type { PortionInput } from './usePortionInput';

type FittingAmountProps = { food: FoodSnapshot; day: DaySummary; input: PortionInput };

/** Answers "How much fits?" in the selected unit. */
export function FittingAmount({ food, day, input }: FittingAmountProps): ReactElement {
  const { trackedNutrients } = useCurrentProfile();
  const fit = calculateFittingPortion(food.per100g, day, trackedNutrients);
  const nutrient = 'nutrient' in fit ? formatNutrientName(fit.nutrient).toLowerCase() : '';
  if (fit.status !== 'limited') {
    return <Banner message={translate(`logging.fit.${fit.status}`, { nutrient })} />;
  }

  const fittingAmount = convertGramsToAmount(fit.grams, input.measure, food.foodDetails);
  if (fittingAmount === 0) {
    return <Banner message={translate('logging.fit.nothingFits', { nutrient })} />;
  }

  const portion = { ...input.measure, amount: fittingAmount };
  // A no-break space keeps the last unit on the line of its number.
  const amount = formatPortionWithWeight(portion, food).replace(/ (\S+)$/, '\u00a0$1');
  const sources = [...day.entries, { nutrients: food.per100g, estimates: food.estimates }];
  const messageKey = sumNutrient(sources, fit.nutrient).hasEstimates ? 'estimated' : 'limited';
  return (
    <Banner
      message={translate(`logging.fit.${messageKey}`, { amount, nutrient })}
      action={{
        label: translate('logging.fit.useAmount', { amount: formatPortion(portion) }),
        onPress: () => input.setAmount(fittingAmount),
      }}
    />
  );
}
