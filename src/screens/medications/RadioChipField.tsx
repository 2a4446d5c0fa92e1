import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Field, type FieldProps } from '../../components/forms/Field';
import type { Option } from '../../components/SegmentedControl';

type RadioChipFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function RadioChipField<Value extends string | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: RadioChipFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ChipRow wrap>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              selectionRole="radio"
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
