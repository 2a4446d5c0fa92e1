import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { BASE_UNITS } from '../../../../domain/foods/food.ts';
import { Card } from '../../../components/Card';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { translate } from '../../../i18n/translate';
import type { RecipeFieldsProps } from './recipeSchema';

export function YieldCard({ control }: RecipeFieldsProps): ReactElement {
  const { value: baseUnit, onChange } = useController({ control, name: 'baseUnit' }).field;
  return (
    <Card>
      <SectionLabel label={translate('ownFoods.recipe.yield')} />
      <FormNumberField
        control={control}
        name="servingCount"
        label={translate('ownFoods.recipe.servingCount')}
      />
      <SegmentedControl
        label={translate('ownFoods.recipe.baseUnit')}
        options={BASE_UNITS.map((value) => ({
          value,
          label: translate(`ownFoods.recipe.baseUnits.${value}`),
        }))}
        value={baseUnit}
        onChange={onChange}
      />
      <FormNumberField
        control={control}
        name="finalAmount"
        label={translate(`ownFoods.recipe.finalAmounts.${baseUnit}`)}
        hint={translate(`ownFoods.recipe.finalAmountHints.${baseUnit}`)}
        suffix={translate(`logging.units.${baseUnit}`)}
      />
    </Card>
  );
}
