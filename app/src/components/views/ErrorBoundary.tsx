import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { crashReports } from '@/services/crashReports/crashReports';
import { commonWords } from '@/words/common';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type State = { hasCrashed: boolean };

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    crashReports.record(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const { title, message, action } = commonWords.crash;
    return (
      <Screen>
        <EmptyState
          isError
          icon={TriangleAlert}
          title={title}
          message={message}
          action={{ label: action, onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}
