import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { BASE_UNITS, type BaseUnit } from '../../../../domain/foods/food.ts';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Row } from '../../../components/layout/Row';
import { useFlexibleWidth } from '../../../components/layout/useFlexibleWidth';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { translate } from '../../../i18n/translate';
import type { CustomFoodFieldsProps } from './customFoodValues';

const MIN_FIELD_WIDTH = 150;
const BASIS_OPTIONS = [...BASE_UNITS, 'serving'] as const;

export function LabelBasisFields({ control }: CustomFoodFieldsProps): ReactElement {
  const fieldStyle = useFlexibleWidth(MIN_FIELD_WIDTH);
  const labelBasis = useController({ control, name: 'labelBasis' }).field;
  const baseUnit = useController({ control, name: 'baseUnit' }).field;
  const isPerServing = labelBasis.value === 'perServing';

  function selectBasis(option: BaseUnit | 'serving'): void {
    labelBasis.onChange(option === 'serving' ? 'perServing' : 'per100');
    if (option !== 'serving') baseUnit.onChange(option);
  }

  return (
    <>
      <SegmentedControl
        label={translate('ownFoods.food.basis')}
        options={BASIS_OPTIONS.map((value) => ({
          value,
          label: translate(`ownFoods.food.bases.${value}`),
        }))}
        value={isPerServing ? 'serving' : baseUnit.value}
        onChange={selectBasis}
      />
      {isPerServing && (
        <SegmentedControl
          label={translate('ownFoods.food.servingUnit')}
          options={BASE_UNITS.map((value) => ({
            value,
            label: translate(`ownFoods.food.servingUnits.${value}`),
          }))}
          value={baseUnit.value}
          onChange={baseUnit.onChange}
        />
      )}
      <Row gap="sm" align="flex-start" wrap>
        <FormNumberField
          control={control}
          name="servingSize"
          label={translate(`ownFoods.food.${isPerServing ? 'servingSize' : 'optionalServingSize'}`)}
          suffix={translate(`logging.units.${baseUnit.value}`)}
          style={fieldStyle}
        />
        <FormTextField
          control={control}
          name="servingLabel"
          label={translate('ownFoods.food.servingLabel')}
          placeholder={translate('ownFoods.food.servingLabelExample')}
          autoCapitalize="none"
          style={fieldStyle}
        />
      </Row>
    </>
  );
}
