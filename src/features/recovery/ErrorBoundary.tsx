import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScrollContent } from '@/components/ui/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Neither keeps nor shows the error, so nothing from the journal can appear. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ScrollContent>
          <MessageView
            illustration={<IconIllustration icon="leaf-outline" />}
            title="Something went wrong"
            message="Dayhue couldn’t show this screen. Everything you have saved is safe."
          >
            <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
          </MessageView>
        </ScrollContent>
      </Screen>
    );
  }
}
