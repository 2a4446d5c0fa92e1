import type { ReactElement } from 'react';
import { translate } from '../i18n/translate';
import { createRetryAction } from './createRetryAction';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './usePressHandler';

type ErrorStateProps = { title?: string; message?: string; onRetry: PressHandler };

export function ErrorState({
  title = translate('common.loadFailedTitle'),
  message = translate('common.loadFailedMessage'),
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      action={createRetryAction(onRetry)}
    />
  );
}
