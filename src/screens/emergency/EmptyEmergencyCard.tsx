import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { translate } from '../../i18n/translate';

export function EmptyEmergencyCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="call-outline"
      tone="error"
      title={translate('emergency.emptyTitle')}
      message={translate('emergency.emptyMessage')}
      action={{
        label: translate('emergency.emptyAction'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('EmergencyCardEditor'),
      }}
    />
  );
}
