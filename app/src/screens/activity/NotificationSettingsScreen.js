import { DEFAULT_NOTIFICATION_PREFS } from '@local-chess/domain';
import PermissionBanner from '../../components/activity/PermissionBanner';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import SwitchRow from '../../components/common/SwitchRow';
import { notificationWords as words } from '../../constants/activityWords';
import { commonWords } from '../../constants/commonWords';
import { SWITCH_ICONS } from '../../constants/notices';
import {
  useNotificationPrefs,
  usePushPermission,
  useSaveNotificationPref,
} from '../../hooks/useNotificationPrefs';
import { useOnline } from '../../hooks/useOnline';

export default function NotificationSettingsScreen() {
  const query = useNotificationPrefs();
  const { save, failed } = useSaveNotificationPref();
  const { permission, device, ask } = usePushPermission();
  const isOnline = useOnline();

  return (
    <Screen back scroll title={words.title}>
      <PermissionBanner permission={permission} onAsk={ask} />
      <QueryView query={query}>
        {(prefs) => (
          <>
            {isOnline ? null : <Banner tone="warning" message={words.offline} />}
            {failed && isOnline ? (
              <Banner
                tone="error"
                message={words.notSaved}
                actionLabel={commonWords.retry}
                onAction={() => save(failed)}
              />
            ) : null}
            <Card flush>
              {Object.keys(DEFAULT_NOTIFICATION_PREFS).map((name) => (
                <SwitchRow
                  key={name}
                  {...words.switches[name]}
                  icon={SWITCH_ICONS[name]}
                  value={prefs[name]}
                  disabled={!isOnline}
                  onChange={(isOn) => save({ name, isOn })}
                />
              ))}
            </Card>
            <AppText variant="small" tone="muted">
              {words.alwaysListed}
            </AppText>
            <AppText variant="small" tone="muted">
              {words.delivery[device]}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
