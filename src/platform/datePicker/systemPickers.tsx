import type { ReactElement } from 'react';
import type { LocalDate, LocalTime } from '../../../domain/dates/dateTypes.ts';
import { toInstant, toLocalDate, toLocalTime } from '../../../domain/dates/localDate.ts';
import type { DateBounds, DatePickerProps, PickerProps, Pickers } from './Pickers';
import { SystemPicker } from './SystemPicker';

// A day without a daylight-saving change in any time zone, so that every time of day exists.
const TIME_PICKER_DATE = '2001-01-15';

function createDate(date: LocalDate, time: LocalTime): Date {
  return new Date(toInstant(date, time));
}

/** The iOS control shows a bound in place of a value beyond it, but reports no change. */
function clampDate(date: LocalDate, { minimumDate, maximumDate }: DateBounds): LocalDate {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

function DatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, isBirthDate, onSelect, onClose } = props;
  return (
    <SystemPicker
      mode="date"
      title={title}
      initialValue={createDate(clampDate(value ?? toLocalDate(new Date()), props), '12:00')}
      minimumDate={minimumDate ? createDate(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? createDate(maximumDate, '23:59') : undefined}
      prefersSpinner={isBirthDate}
      onSelect={(date) => onSelect(toLocalDate(date))}
      onClose={onClose}
    />
  );
}

function TimePicker({ title, value, onSelect, onClose }: PickerProps<LocalTime>): ReactElement {
  return (
    <SystemPicker
      mode="time"
      title={title}
      initialValue={createDate(TIME_PICKER_DATE, value ?? toLocalTime(new Date()))}
      onSelect={(date) => onSelect(toLocalTime(date))}
      onClose={onClose}
    />
  );
}

export const systemPickers: Pickers = { DatePicker, TimePicker };
