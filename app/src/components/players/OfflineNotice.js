import { PROFILE_WORDS } from '../../constants/playerWords';
import { useOnline } from '../../hooks/useOnline';
import Banner from '../common/Banner';

/** Says why the buttons beside it are disabled. Online, it draws nothing. */
export default function OfflineNotice({ style }) {
  if (useOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={PROFILE_WORDS.offline}
      style={style}
    />
  );
}
