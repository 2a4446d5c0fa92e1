import type { ReactElement } from 'react';
import { TextField } from '../../components/forms/TextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { translate } from '../../i18n/translate';
import { changeUnit, type LimitInput } from './limitInput';

type ExchangeFieldsProps = {
  nutrientName: string;
  input: LimitInput;
  error?: string;
  onChange: (input: LimitInput) => void;
};

export function ExchangeFields({
  nutrientName,
  input,
  error,
  onChange,
}: ExchangeFieldsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label={translate('limits.unitLabel', { nutrient: nutrientName })}
        options={[
          { value: 'mg', label: translate('nutrition.units.mg') },
          { value: 'exchanges', label: translate('limits.exchanges') },
        ]}
        value={input.usesExchanges ? 'exchanges' : 'mg'}
        onChange={(unit) => onChange(changeUnit(input, { usesExchanges: unit === 'exchanges' }))}
      />
      {input.usesExchanges && (
        <TextField
          label={translate('limits.exchangeSize')}
          hint={translate('limits.exchangeSizeHint')}
          inputMode="decimal"
          suffix={translate('nutrition.units.mg')}
          value={input.exchangeSizeText}
          onChangeText={(exchangeSizeText) => onChange(changeUnit(input, { exchangeSizeText }))}
          error={error}
        />
      )}
    </>
  );
}
