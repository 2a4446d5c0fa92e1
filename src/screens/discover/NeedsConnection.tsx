import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { translate } from '../../i18n/translate';

type NeedsConnectionProps = { message: string; onRetry?: () => unknown };

export function NeedsConnection({ message, onRetry }: NeedsConnectionProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="blue"
      title={translate('common.needsConnection')}
      message={message}
      action={
        onRetry && { label: translate('common.retry'), icon: 'refresh-outline', onPress: onRetry }
      }
    />
  );
}
