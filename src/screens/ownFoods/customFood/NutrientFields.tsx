import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  AMINO_ACID_KEYS,
  isAminoAcid,
  type NutrientKey,
} from '../../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../../components/AppText';
import { splitIntoRows } from '../../../components/layout/splitIntoRows';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import type { CustomFoodFieldsProps } from './customFoodValues';
import { NutrientFieldRow } from './NutrientFieldRow';

/** The label's amounts, with the profile's tracked amino acids before the others. */
export function NutrientFields({ control }: CustomFoodFieldsProps): ReactElement {
  const columnCount = useIsNarrowLayout() ? 1 : 2;
  const isFormula = useWatch({ control, name: 'isFormula' });
  const trackedAminoAcids = useCurrentProfile().trackedNutrients.filter(isAminoAcid);
  const nutrients = new Set<NutrientKey>([
    'protein_g',
    ...trackedAminoAcids,
    'kcal',
    ...AMINO_ACID_KEYS,
  ]);

  return (
    <>
      <AppText variant="secondary">
        {translate(`ownFoods.food.${isFormula ? 'formulaZeroHint' : 'emptyMeansUnknown'}`)}
      </AppText>
      {splitIntoRows([...nutrients], columnCount).map((rowNutrients) => (
        <NutrientFieldRow key={rowNutrients[0]} control={control} nutrients={rowNutrients} />
      ))}
    </>
  );
}
