import { useState, type ReactElement } from 'react';
import type { LocalTime } from '../../../domain/dates/dateTypes.ts';
import { formatLocalTime } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type TimeFieldProps = FieldProps & {
  value: LocalTime | null;
  onChange: (time: LocalTime) => void;
  onClear?: () => void;
};

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { TimePicker } = usePlatformServices().pickers;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        placeholder={translate('common.chooseTime')}
        valueText={value && formatLocalTime(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={fieldProps.label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
