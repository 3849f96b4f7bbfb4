import { Component } from 'react';
import { shellWords } from '../../constants/shellWords';
import { forgetLink } from '../../navigation/openingLink';
import { reportError } from '../../services/crash';
import StatusView from '../common/StatusView';

/** Reports an error thrown while drawing, and offers a way on in place of a blank screen. */
export default class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  restart = () => {
    // Reopening the screen that failed would most likely fail again.
    forgetLink();
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <StatusView
        icon="alert-circle-outline"
        title={shellWords.crashed}
        hint={error.isSetupFault ? error.message : shellWords.crashedHint}
        actionLabel={shellWords.restart}
        onAction={this.restart}
      />
    );
  }
}
