import { translate } from '../../i18n/translate';
import { requestConfirmation, type ConfirmationOptions } from './confirmationStore';

export function requestDeletionConfirmation(
  text: Pick<ConfirmationOptions, 'title' | 'message'>,
): Promise<boolean> {
  return requestConfirmation({
    ...text,
    confirmLabel: translate('common.delete'),
    isDestructive: true,
  });
}
