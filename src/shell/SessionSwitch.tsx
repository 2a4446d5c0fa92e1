import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorState } from '../components/ErrorState';
import { FailureLayout } from '../components/layout/FailureLayout';
import { translate } from '../i18n/translate';
import { AppNavigator } from '../navigation/AppNavigator';
import { useSession } from '../services/session/useSession';
import { useSessionActions } from '../services/session/useSessionActions';
import { SignedInApp } from './SignedInApp';

export function SessionSwitch(): ReactElement | null {
  const session = useSession();
  const { restoreSession } = useSessionActions();
  const isRestoring = session.status === 'restoring';

  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);

  switch (session.status) {
    case 'restoring':
      return null;
    case 'unavailable':
      return (
        <FailureLayout>
          <ErrorState
            title={translate('errors.storageUnavailable.title')}
            message={translate('errors.storageUnavailable.message')}
            onRetry={restoreSession}
          />
        </FailureLayout>
      );
    case 'signedOut':
      return <AppNavigator isSignedIn={false} profileId={null} />;
    case 'signedIn':
      return <SignedInApp key={session.user.id} />;
  }
}
