import { hide as hideSplashScreen } from 'expo-splash-screen';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';

interface ErrorBoundaryProps {
  /** Called before `children` mount again. */
  onReset: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    // An error during start-up would otherwise stay hidden behind the splash screen.
    hideSplashScreen();
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={CloudAlert}
          tone="neutral"
          title="Something went wrong"
          message="Sorry about that. Everything you saved is still in your journal."
          action={{ label: 'Back to the start', onPress: this.handleReset }}
        />
      </Screen>
    );
  }
}
