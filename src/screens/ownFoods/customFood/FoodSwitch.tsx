import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/SwitchRow';
import { translate } from '../../../i18n/translate';
import type { CustomFoodFieldsProps } from './customFoodValues';

type FoodSwitchProps = CustomFoodFieldsProps & { name: 'isFormula' | 'hasAspartame' };

export function FoodSwitch({ control, name }: FoodSwitchProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={translate(`ownFoods.food.${name}`)}
      subtitle={translate(`ownFoods.food.${name}Hint`)}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
