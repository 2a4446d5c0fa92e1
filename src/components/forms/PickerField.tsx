import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { translate } from '../../i18n/translate';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

type PickerFieldProps = FieldProps & {
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
};

/** A field that looks like a text input and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useInputStyles();
  const text = valueText ?? placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Row gap="xxs">
        <View style={{ flex: 1 }}>
          <Touchable
            onPress={openPicker}
            aria-label={`${fieldProps.label}: ${text}`}
            accessibilityHint={fieldProps.error}
            style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
          >
            <AppText
              variant="lead"
              color={valueText ? 'text' : 'secondaryText'}
              style={styles.pickerText}
            >
              {text}
            </AppText>
            <Icon name={icon} color="secondaryText" />
          </Touchable>
        </View>
        {onClear && valueText ? (
          <IconButton
            icon="close-circle-outline"
            variant="plain"
            color="secondaryText"
            label={translate('common.clearField', { label: fieldProps.label })}
            onPress={onClear}
          />
        ) : null}
      </Row>
    </Field>
  );
}
