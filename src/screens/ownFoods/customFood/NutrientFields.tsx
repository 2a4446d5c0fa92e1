import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  AMINO_ACID_KEYS,
  getNutrientUnit,
  isAminoAcid,
  type NutrientKey,
} from '../../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../../components/AppText';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { Row } from '../../../components/layout/Row';
import { useFlexibleWidth } from '../../../components/layout/useFlexibleWidth';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import type { CustomFoodFieldsProps } from './customFoodValues';

const MIN_FIELD_WIDTH = 130;

/** The label's amounts, with the profile's tracked amino acids before the others. */
export function NutrientFields({ control }: CustomFoodFieldsProps): ReactElement {
  const fieldStyle = useFlexibleWidth(MIN_FIELD_WIDTH);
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
      <Row gap="sm" align="flex-start" wrap>
        {[...nutrients].map((nutrient) => (
          <FormNumberField
            key={nutrient}
            control={control}
            name={`amounts.${nutrient}`}
            label={formatNutrientName(
              isFormula && nutrient === 'protein_g' ? 'protein_equivalent_g' : nutrient,
            )}
            suffix={translate(`nutrition.units.${getNutrientUnit(nutrient)}`)}
            placeholder={translate('nutrition.unknown')}
            style={fieldStyle}
          />
        ))}
      </Row>
    </>
  );
}
