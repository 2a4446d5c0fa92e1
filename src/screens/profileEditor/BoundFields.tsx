import type { ReactElement } from 'react';
import { getNutrientUnit, type TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Row';
import { useFlexibleWidth } from '../../components/layout/useFlexibleWidth';
import { formatNumber } from '../../i18n/formatNumber';
import { formatNutrientName } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import { changeBoundText, type BoundName, type LimitInput } from './limitInput';
import type { LimitErrors } from './profileFormSchema';

type BoundFieldsProps = {
  nutrient: TrackedNutrientKey;
  input: LimitInput;
  errors: LimitErrors;
  onChange: (input: LimitInput) => void;
};

const BOUND_NAMES: readonly BoundName[] = ['min', 'max'];

export function BoundFields({ nutrient, input, errors, onChange }: BoundFieldsProps): ReactElement {
  const fieldWidth = useFlexibleWidth(110);
  const { usesExchanges } = input;

  return (
    <Row align="flex-start" wrap>
      {BOUND_NAMES.map((boundName) => {
        const { text, amount } = input[boundName];
        return (
          <TextField
            key={boundName}
            label={translate(`limits.bounds.${boundName}`)}
            aria-label={translate(`limits.boundLabels.${boundName}`, {
              nutrient: formatNutrientName(nutrient),
            })}
            inputMode="decimal"
            value={text}
            onChangeText={(changedText) => onChange(changeBoundText(input, boundName, changedText))}
            suffix={usesExchanges ? translate('limits.exchangesSuffix') : getNutrientUnit(nutrient)}
            hint={
              usesExchanges && amount !== null
                ? translate('limits.boundInMg', { amount: formatNumber(amount) })
                : undefined
            }
            error={errors[boundName]}
            style={fieldWidth}
          />
        );
      })}
    </Row>
  );
}
