import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import { listFoodNutrients } from '../../../../domain/foods/displayedNutrients.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { SPACING } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { NutrientEffect } from '../NutrientEffect';
import { NutrientGrid } from '../NutrientGrid';
import { FittingAmount } from './FittingAmount';
import type { PortionInput } from './usePortionInput';

type NutrientCardProps = {
  food: FoodSnapshot;
  input: PortionInput;
  draftEntry: FoodEntry | null;
  day: DaySummary | null;
  /** Shown between the tracked nutrients and the others. */
  children: ReactNode;
};

export function NutrientCard(props: NutrientCardProps): ReactElement {
  const { food, input, draftEntry, day, children } = props;
  const [isFitAsked, setIsFitAsked] = useState(false);
  const nutrients = listFoodNutrients(food.per100g, useCurrentProfile().trackedNutrients);
  const hasLimit = day?.dayStatus === null && nutrients.some((key) => day.limitSet?.limits[key]);
  // The answer covers every limit, so the button shares a line only with a single nutrient.
  const isButtonInline = nutrients.length === 1;
  const fitButton = hasLimit && !isFitAsked && (
    <Button
      variant="link"
      label={translate('logging.fit.question')}
      onPress={() => setIsFitAsked(true)}
      style={styles.fitButton}
    />
  );

  return (
    <Card>
      {nutrients.map((nutrient, index) => (
        <NutrientEffect
          key={nutrient}
          nutrient={nutrient}
          index={index}
          draftEntry={draftEntry}
          day={day}
          action={isButtonInline && fitButton}
        />
      ))}
      {!isButtonInline && fitButton}
      {isFitAsked && day && <FittingAmount food={food} day={day} input={input} />}
      {children}
      <Divider />
      <NutrientGrid
        nutrients={NUTRIENT_KEYS.filter((nutrient) => !nutrients.includes(nutrient))}
        source={draftEntry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fitButton: { marginLeft: 'auto', marginVertical: -SPACING.sm },
});
