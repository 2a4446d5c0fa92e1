import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getNutrientUnit, type NutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { FieldError } from '../../../components/forms/FieldError';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import type { CustomFoodFieldsProps } from './customFoodValues';

type NutrientFieldRowProps = CustomFoodFieldsProps & { nutrients: NutrientKey[] };

/** The errors span the row, since some are too long for the width of one field. */
export function NutrientFieldRow({ control, nutrients }: NutrientFieldRowProps): ReactElement {
  const isFormula = useWatch({ control, name: 'isFormula' });
  const { errors } = useFormState({ control });

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        {nutrients.map((nutrient) => (
          <FormNumberField
            key={nutrient}
            control={control}
            name={`amounts.${nutrient}`}
            label={formatNutrientName(
              isFormula && nutrient === 'protein_g' ? 'protein_equivalent_g' : nutrient,
            )}
            suffix={translate(`nutrition.units.${getNutrientUnit(nutrient)}`)}
            placeholder={translate('nutrition.unknown')}
            isErrorHidden
            style={styles.field}
          />
        ))}
      </Row>
      {nutrients.map((nutrient) => (
        <FieldError key={nutrient} message={errors.amounts?.[nutrient]?.message} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
