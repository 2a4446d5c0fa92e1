import type { ReactElement } from 'react';
import { translate } from '../i18n/translate';
import { createRetryAction } from './createRetryAction';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './usePressHandler';

type OfflineStateProps = { title?: string; message?: string; onRetry?: PressHandler };

export function OfflineState({
  title = translate('common.needsConnection'),
  message,
  onRetry,
}: OfflineStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="blue"
      title={title}
      message={message}
      action={onRetry && createRetryAction(onRetry)}
    />
  );
}
