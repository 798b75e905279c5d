import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from './EmptyState';

/** Replaces a subtree that failed to render with a Retry screen. React logs the error itself. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <View className="flex-1 justify-center bg-background p-gutter">
        <ErrorState
          title="Something went wrong"
          message="Karwan could not show this screen. Everything you saved is safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}
