import { Component, type PropsWithChildren } from 'react';

/**
 * React Native turns an uncaught render error into a native crash that quotes its message,
 * bypassing the global error handler. This outermost boundary passes the error to that handler,
 * which redacts it before Crashlytics receives it.
 */
export class FatalErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    ErrorUtils.getGlobalHandler()(error, true);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}
