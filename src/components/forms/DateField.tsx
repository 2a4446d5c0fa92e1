import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { DateBounds } from '../../platform/datePicker/Pickers';
import { usePlatformServices } from '../../platform/PlatformServices';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export type DateFieldProps = FieldProps &
  DateBounds & {
    value: LocalDate | null;
    onChange: (date: LocalDate) => void;
    /** Given for an optional date. */
    onClear?: () => void;
    isBirthDate?: boolean;
  };

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isBirthDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatformServices().pickers;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        placeholder={translate('common.chooseDate')}
        valueText={value && formatDate(value, 'dayMonthYear')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          isBirthDate={isBirthDate}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
