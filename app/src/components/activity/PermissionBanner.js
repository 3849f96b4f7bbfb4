import { Linking } from 'react-native';
import { notificationWords as words } from '../../constants/activityWords';
import Banner from '../common/Banner';

/** Says when the phone itself would silence the switches, and offers the way to allow them. */
export default function PermissionBanner({ permission, onAsk }) {
  if (permission === 'unasked') {
    return <Banner message={words.unasked} actionLabel={words.allow} onAction={onAsk} />;
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      message={words.denied}
      actionLabel={words.openSettings}
      onAction={() => Linking.openSettings()}
    />
  );
}
