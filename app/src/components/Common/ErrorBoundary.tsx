import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import EmptyState from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

/** Reports a rendering error and offers to mount `children` again. */
export default class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Your items, matches and messages are safe."
          action={{ label: 'Back to Fairsies', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
