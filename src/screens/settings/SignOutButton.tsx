import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { translate } from '../../i18n/translate';
import { useAccount } from '../../services/session/useAccount';
import { useSessionActions } from '../../services/session/useSessionActions';
import { syncAndCountUnsentItems } from '../../services/sync/syncAndCountUnsentItems';

function confirmSignOut(unsentCount: number): Promise<boolean> {
  if (unsentCount === 0) {
    return requestConfirmation({
      title: translate('settings.signOut.title'),
      message: translate('settings.signOut.message'),
      confirmLabel: translate('settings.signOut.action'),
    });
  }
  return requestConfirmation({
    title: translate('settings.signOut.unsentTitle', { count: unsentCount }),
    message: translate('settings.signOut.unsentMessage', { count: unsentCount }),
    confirmLabel: translate('settings.signOut.unsentConfirm', { count: unsentCount }),
    isDestructive: true,
  });
}

export function SignOutButton(): ReactElement {
  const account = useAccount();
  const { signOut } = useSessionActions();

  async function signOutIfConfirmed(): Promise<void> {
    if (await confirmSignOut(await syncAndCountUnsentItems(account))) await signOut();
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={translate('settings.signOut.action')}
      onPress={signOutIfConfirmed}
    />
  );
}
