import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { translate } from '../../i18n/translate';

export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={translate('profiles.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
