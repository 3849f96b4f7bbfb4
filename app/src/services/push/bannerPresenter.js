import { dismissToast, toast } from '../../stores/overlays';
import { createListeners } from '../../utils/listeners';
import { alertFor, tapDataOf } from '../../utils/notices';
import { onSignOut } from '../deviceStore';

const tapHandlers = createListeners();

// A banner names the player's friends and plans, so it must not outlast their sign-in.
onSignOut(dismissToast);

/** Shows notices as a banner inside the app, which needs nobody's permission. */
export const bannerPresenter = {
  device: 'browser',
  permission: async () => 'granted',
  requestPermission: async () => {},

  async show(notice) {
    const { icon, title, body } = alertFor(notice);
    const onPress = () => tapHandlers.emit(tapDataOf(notice));
    toast(body ?? title, { icon, title: body ? title : undefined, onPress });
  },

  onTap: tapHandlers.subscribe,
};
