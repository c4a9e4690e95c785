import {Component} from 'react';

/** Shows `renderFallback(resetError)` in place of children that threw while rendering. */
export class RenderErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({hasError: false}))
      : this.props.children;
  }
}
