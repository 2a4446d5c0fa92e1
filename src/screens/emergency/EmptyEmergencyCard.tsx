import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { translate } from '../../i18n/translate';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';

/** Renders nothing during the first pull, which may still bring a card. */
export function EmptyEmergencyCard(): ReactElement | null {
  const navigation = useNavigation();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  if (!hasCompletedFirstPull) return null;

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
