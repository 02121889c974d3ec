import {Component, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  /** `reset` mounts the children again. */
  fallback: (reset: () => void) => ReactNode;
  onError?: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError?.(error);
  }

  reset = () => this.setState({hasError: false});

  render() {
    return this.state.hasError ? this.props.fallback(this.reset) : this.props.children;
  }
}
