import { Component } from 'react';

/** Shows `Fallback` after a render error. Its `onRetry` mounts the children afresh. */
class RenderErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  handleRetry = () => this.setState({ error: null });

  render() {
    const { Fallback, children } = this.props;
    return this.state.error ? <Fallback error={this.state.error} onRetry={this.handleRetry} /> : children;
  }
}

export default RenderErrorBoundary;
