import { Component, type ReactNode } from 'react';

import { Page } from './Page.tsx';
import { EmptyState } from './States.tsx';
import { TitleBarBadge } from './TitleBar.tsx';

type State = Readonly<{ failed: boolean }>;

/** Catches a fault in drawing. All data lives in SQLite, so starting the screens afresh is safe. */
export class Recovery extends Component<Readonly<{ children: ReactNode }>, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <TitleBarBadge value={null}>
        <Page title="Something went wrong">
          <EmptyState
            icon="lifebuoy"
            tone="warning"
            title="Your work is safe"
            message="A screen failed, but everything that you saved is still on this device."
            action={{ label: 'Back to the app', onPress: () => this.setState({ failed: false }) }}
          />
        </Page>
      </TitleBarBadge>
    );
  }
}
