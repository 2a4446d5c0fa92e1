import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { translate } from '../../i18n/translate';

export function confirmDiscard(
  count: number,
  message = translate('sync.status.discardMessage', { count }),
): Promise<boolean> {
  return requestConfirmation({
    title: translate('sync.status.discardTitle', { count }),
    message,
    confirmLabel: translate('sync.status.discard'),
    isDestructive: true,
  });
}
