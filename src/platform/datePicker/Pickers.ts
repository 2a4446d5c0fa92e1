import type { ComponentType } from 'react';
import type { LocalDate, LocalTime } from '../../../domain/dates/dateTypes.ts';

export type PickerProps<Value> = {
  title: string;
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Called after a selection too. */
  onClose: () => void;
};

export type DateBounds = { minimumDate?: LocalDate; maximumDate?: LocalDate };

export type DatePickerProps = PickerProps<LocalDate> &
  DateBounds & {
    /** Favors choosing a year over paging through months. */
    isBirthDate?: boolean;
  };

/** Each picker is open for as long as it is mounted. */
export type Pickers = {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps<LocalTime>>;
};
