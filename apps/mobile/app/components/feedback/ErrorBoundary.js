import { Component } from 'react';
import { getText } from '../../content';
import Screen from '../layout/Screen';
import ScrollBody from '../layout/ScrollBody';
import EmptyState from './EmptyState';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            icon="umbrella"
            title={getText('common.crashTitle')}
            message={getText('common.crashMessage')}
            actionLabel={getText('common.crashAction')}
            onAction={this.resetError}
          />
        </ScrollBody>
      </Screen>
    );
  }
}

export default ErrorBoundary;
