import * as Notifications from 'expo-notifications';
import { activityWords } from '../../constants/activityWords';
import { alertFor, tapDataOf } from '../../utils/notices';
import { onSignOut } from '../deviceStore';
import { bannerPresenter } from './bannerPresenter';

const CHANNEL = 'activity';

// Without a handler the system shows nothing while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onSignOut(() => Notifications.dismissAllNotificationsAsync());

// Android shows neither alerts nor its permission question without a channel. iOS ignores this.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: activityWords.channel,
    importance: Notifications.AndroidImportance.HIGH,
  });

/** 'granted', 'denied', or 'unasked' while the system's question is still open to us. */
async function permission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** Shows notices through the system, or inside the app where the system may not. */
export const presenter = {
  device: 'phone',
  permission,

  async requestPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  async show(notice) {
    if ((await permission()) !== 'granted') return bannerPresenter.show(notice);
    const { title, body } = alertFor(notice);
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      // Showing a notice twice then replaces it.
      identifier: `notice:${notice.id}`,
      content: { title, body, data: tapDataOf(notice) },
      trigger: { channelId: CHANNEL },
    });
  },

  /** Reports each tap on one of the app's alerts, starting with the one that launched it. */
  onTap(handler) {
    function report(response) {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data ?? {});
    }
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const stopBanners = bannerPresenter.onTap(handler);
    return () => {
      subscription.remove();
      stopBanners();
    };
  },
};
