import { Component, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';

import { EmptyPlaceholder } from './EmptyPlaceholder';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Leaves the failed screen. A tab needs none, because the tab bar stays. */
  onBack?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a screen that throws while rendering. React logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { children, onBack } = this.props;
    if (!this.state.hasError) return children;
    return (
      <Screen>
        <EmptyPlaceholder
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen could not be shown. Your plays, squads and games are still on this phone."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
        {onBack && (
          <ScreenFooter>
            <Button label="Go back" variant="secondary" onPress={onBack} />
          </ScreenFooter>
        )}
      </Screen>
    );
  }
}
