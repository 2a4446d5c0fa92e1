import { translate } from '../i18n/translate';
import type { EmptyStateAction } from './EmptyState';
import type { PressHandler } from './usePressHandler';

export function createRetryAction(onPress: PressHandler): EmptyStateAction {
  return { label: translate('common.retry'), icon: 'refresh-outline', onPress };
}
