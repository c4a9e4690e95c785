import {Component} from 'react';
import {ApplicationContext} from '../data/contexts.js';

/** Shows `renderFallback(resetError)` in place of children that threw while rendering. */
export class RenderErrorBoundary extends Component {
  static contextType = ApplicationContext;
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.context.services.logger.logError('screen:render', error);
  }

  render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({hasError: false}))
      : this.props.children;
  }
}
