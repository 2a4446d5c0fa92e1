import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      isLabelHidden
      icon="search-outline"
      placeholder={label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      trailingButton={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="secondaryText"
            label={translate('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
