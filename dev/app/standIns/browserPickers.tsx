import { useState, type ReactElement } from 'react';
import { toLocalDate, toLocalTime } from '../../../domain/dates/localDate.ts';
import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/overlays/Sheet';
import { useColors, useThemeName } from '../../../src/design/theme';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../../src/design/tokens';
import { translate } from '../../../src/i18n/translate';
import type { DateBounds, PickerProps, Pickers } from '../../../src/platform/datePicker/Pickers';

type BrowserPickerProps = PickerProps<string> &
  DateBounds & { type: 'date' | 'time'; defaultValue: string };

function BrowserPicker(props: BrowserPickerProps): ReactElement {
  const { type, title, minimumDate, maximumDate, onSelect, onClose } = props;
  const colors = useColors();
  const [value, setValue] = useState(props.value ?? props.defaultValue);
  const [isValid, setIsValid] = useState(true);

  function confirmValue(): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={translate('common.done')} isDisabled={!isValid} onPress={confirmValue} />
      }
    >
      <input
        required
        type={type}
        aria-label={translate(`common.${type}`)}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => {
          setValue(target.value);
          setIsValid(target.validity.valid);
        }}
        style={{
          fontFamily: TYPOGRAPHY.pageTitle.fontFamily,
          fontSize: TYPOGRAPHY.pageTitle.fontSize,
          padding: SPACING.lg,
          colorScheme: useThemeName(),
          color: colors.text,
          background: colors.card,
          border: `1px solid ${isValid ? colors.inputOutline : colors.error}`,
          borderRadius: RADIUS.input,
          outline: 'none',
        }}
      />
    </Sheet>
  );
}

export const browserPickers: Pickers = {
  DatePicker: (props) => (
    <BrowserPicker {...props} type="date" defaultValue={toLocalDate(new Date())} />
  ),
  TimePicker: (props) => (
    <BrowserPicker {...props} type="time" defaultValue={toLocalTime(new Date())} />
  ),
};
