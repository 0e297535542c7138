import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '../components/ui';

/** Keeps a fault in one screen from blanking the whole app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Sorry">
        <EmptyState
          icon={CircleAlert}
          tone="loss"
          title="This screen couldn’t be shown"
          message="Your records are safe. If it happens again, tell the firm."
          action={{ label: 'Try again', variant: 'secondary', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
