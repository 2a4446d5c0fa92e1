import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SearchField } from '../../../components/forms/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { translate } from '../../../i18n/translate';

const LABELLED_FIELD_PROPS = { isLabelHidden: false, placeholder: undefined, icon: undefined };

type CityFieldProps = { initialText: string; autoFocus: boolean; onSearch: (city: string) => void };

export function CityField({ initialText, autoFocus, onSearch }: CityFieldProps): ReactElement {
  const [text, setText] = useState(initialText);
  const city = text.trim();
  // A placeholder cannot wrap, so large text gets a label above the field.
  const isLargeText = useIsLargeTextLayout();

  function submitCity(): void {
    if (city === '') return;
    Keyboard.dismiss();
    onSearch(city);
  }

  return (
    <Row align={isLargeText ? 'flex-end' : 'center'}>
      <Column fill>
        <SearchField
          label={translate('discover.nearby.cityField')}
          value={text}
          autoFocus={autoFocus}
          onChangeText={setText}
          onSubmitEditing={submitCity}
          {...(isLargeText && LABELLED_FIELD_PROPS)}
        />
      </Column>
      <IconButton
        icon="arrow-forward"
        variant="filled"
        label={translate('discover.nearby.search')}
        isDisabled={city === ''}
        onPress={submitCity}
      />
    </Row>
  );
}
