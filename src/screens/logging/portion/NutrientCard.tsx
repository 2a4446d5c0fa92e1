import type { ReactElement, ReactNode } from 'react';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { containsMedicalFormula } from '../../../../domain/foods/nutrientAmounts.ts';
import { NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { NutrientEffect } from '../NutrientEffect';
import { NutrientGrid } from '../NutrientGrid';

type NutrientCardProps = {
  food: FoodSnapshot;
  draftEntry: FoodEntry | null;
  day: DaySummary | null;
  /** Shown between the tracked nutrients and the others. */
  children: ReactNode;
};

export function NutrientCard({ food, draftEntry, day, children }: NutrientCardProps): ReactElement {
  const nutrients = new Set(useCurrentProfile().trackedNutrients);
  if (containsMedicalFormula(food.per100g)) nutrients.add('protein_equivalent_g');
  else if (nutrients.size > 1) nutrients.delete('protein_equivalent_g');

  return (
    <Card>
      {[...nutrients].map((nutrient, index) => (
        <NutrientEffect
          key={nutrient}
          nutrient={nutrient}
          index={index}
          draftEntry={draftEntry}
          day={day}
        />
      ))}
      {children}
      <Divider />
      <NutrientGrid
        nutrients={NUTRIENT_KEYS.filter((nutrient) => !nutrients.has(nutrient))}
        source={draftEntry}
      />
    </Card>
  );
}
