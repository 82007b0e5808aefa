import {Component, type PropsWithChildren, type ReactNode} from 'react';

import type {CrashReporter} from '../device/DeviceServices';
import {reportUnexpectedError} from '../services/reportUnexpectedError';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashReporter: CrashReporter;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Mount it inside the store's provider, so that the session and the carts outlive a render error. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    reportUnexpectedError(this.props.crashReporter, error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Your cart is saved. If you were taking a payment, look for it in Orders before you charge again."
        action={{
          label: 'Continue',
          onPress: () => this.setState({hasError: false}),
        }}
      />
    );
  }
}
