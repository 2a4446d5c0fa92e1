import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useColors, useThemeName } from '../../design/theme';
import { translate } from '../../i18n/translate';

type SystemPickerProps = {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  prefersSpinner?: boolean;
  onSelect: (value: Date) => void;
  onClose: () => void;
};

function AndroidPicker(props: SystemPickerProps): null {
  const { mode, initialValue, minimumDate, maximumDate, prefersSpinner, onSelect, onClose } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      display: prefersSpinner ? 'spinner' : 'default',
      onValueChange: (_event, value) => {
        onSelect(value);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  // Opens once: reopening on a later render would reset the selection in the dialog.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: SystemPickerProps): ReactElement {
  const { title, mode, minimumDate, maximumDate, prefersSpinner, onSelect, onClose } = props;
  const [value, setValue] = useState(props.initialValue);

  function confirmValue(): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={translate('common.done')} onPress={confirmValue} />}
    >
      <DateTimePicker
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        display={mode === 'time' || prefersSpinner ? 'spinner' : 'inline'}
        themeVariant={useThemeName()}
        accentColor={useColors().accent}
        onValueChange={(_event, changedValue) => setValue(changedValue)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** Android has a system dialog; iOS has only the control, so a sheet holds it. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
