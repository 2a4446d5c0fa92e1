import type { ReactElement } from 'react';
import { createRetryAction } from '../../../components/createRetryAction';
import { EmptyState } from '../../../components/EmptyState';
import { translate } from '../../../i18n/translate';
import { usePlatformServices } from '../../../platform/PlatformServices';

type LocationPromptProps = {
  status: 'undetermined' | 'denied' | 'failed';
  onLocate: () => Promise<void>;
};

export function LocationPrompt({ status, onLocate }: LocationPromptProps): ReactElement {
  const { links } = usePlatformServices();
  const actions = {
    undetermined: { label: translate('discover.nearby.useLocation'), onPress: onLocate },
    denied: { label: translate('common.openSettings'), onPress: links.openAppSettings },
    failed: createRetryAction(onLocate),
  };
  return (
    <EmptyState
      icon="location-outline"
      title={translate(`discover.nearby.prompts.${status}.title`)}
      message={translate(`discover.nearby.prompts.${status}.message`)}
      action={actions[status]}
    />
  );
}
