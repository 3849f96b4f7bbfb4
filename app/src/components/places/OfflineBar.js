import { isToday } from 'date-fns/isToday';
import { StyleSheet } from 'react-native';
import { connectionWords } from '../../constants/connectionWords';
import { useOnline } from '../../hooks/useOnline';
import Banner from '../common/Banner';

function moment(updatedAt) {
  const day = isToday(updatedAt) ? {} : { day: 'numeric', month: 'short' };
  return new Date(updatedAt).toLocaleString(undefined, {
    ...day,
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Draws nothing while online. `updatedAt` is a query's `dataUpdatedAt`. */
export default function OfflineBar({ updatedAt, style }) {
  const isOnline = useOnline();
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={connectionWords.offlineBar(updatedAt && moment(updatedAt))}
      style={[styles.bar, style]}
    />
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 0 } });
