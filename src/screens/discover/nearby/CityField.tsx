import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SearchField } from '../../../components/forms/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { translate } from '../../../i18n/translate';

type CityFieldProps = { initialText: string; autoFocus: boolean; onSearch: (city: string) => void };

export function CityField({ initialText, autoFocus, onSearch }: CityFieldProps): ReactElement {
  const [text, setText] = useState(initialText);
  const city = text.trim();

  function submitCity(): void {
    if (city === '') return;
    Keyboard.dismiss();
    onSearch(city);
  }

  return (
    <Row>
      <Column fill>
        <SearchField
          label={translate('discover.nearby.cityField')}
          value={text}
          autoFocus={autoFocus}
          onChangeText={setText}
          onSubmitEditing={submitCity}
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
