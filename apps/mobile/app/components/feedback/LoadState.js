import { getErrorText, getText } from '../../content';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** What a screen shows while it has no data: a skeleton, or the error with Retry. */
const LoadState = ({ error, onRetry, skeleton }) => {
  if (!error) return <Skeleton shape={skeleton} count={3} />;
  if (error.code === 'not_found') {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={getText('common.notFound')}
        message={getErrorText(error)}
      />
    );
  }
  return (
    <EmptyState
      icon="unavailable"
      title={getText('common.loadFailed')}
      message={getErrorText(error)}
      actionLabel={getText('common.retry')}
      onAction={onRetry}
    />
  );
};

export default LoadState;
