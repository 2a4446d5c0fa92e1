import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { translate } from '../i18n/translate';
import { EmptyState } from './EmptyState';
import { FailureLayout } from './layout/FailureLayout';

type ErrorBoundaryProps = {
  /** Replaces the recovery screen, for a part that its screen can do without. */
  fallback?: ReactNode;
  children: ReactNode;
};

type ErrorBoundaryState = { hasError: boolean };

/** Shows a recovery screen when a descendant throws, and remounts the descendants on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  // An error in the first screen would otherwise leave the splash screen over the recovery screen.
  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return (
      <FailureLayout>
        <EmptyState
          icon="construct-outline"
          tone="error"
          title={translate('common.recovery.title')}
          message={translate('common.recovery.message')}
          action={{
            label: translate('common.recovery.action'),
            icon: 'refresh-outline',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </FailureLayout>
    );
  }
}
