import { commonWords as words } from '../../constants/commonWords';
import Spinner from './Spinner';
import StatusView from './StatusView';

/**
 * Draws `children(data)`, or why there is no data. Cached data outlives a failed refresh, but not
 * a 404: what was hidden or blocked since must leave the screen.
 */
export default function QueryView({ query, notFound, children }) {
  const { data, error, fetchStatus, refetch } = query;
  if (error?.code === 'not_found') {
    return (
      notFound ?? (
        <StatusView icon="eye-off-outline" title={words.notFound} hint={words.notFoundHint} />
      )
    );
  }
  if (data !== undefined) return children(data);
  if (fetchStatus === 'paused') {
    return (
      <StatusView icon="cloud-offline-outline" title={words.offline} hint={words.offlineHint} />
    );
  }
  if (!error || fetchStatus === 'fetching') return <Spinner />;
  return (
    <StatusView
      icon={error.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={words.loadFailed}
      hint={error.message || words.loadFailedHint}
      actionLabel={words.retry}
      onAction={refetch}
    />
  );
}
