import { toast } from '../../stores/overlays';
import { alertFor, tapDataOf } from '../../utils/notices';

const tapHandlers = new Set();

/** Shows notices as a banner inside the app, which needs nobody's permission. */
export const bannerPresenter = {
  device: 'browser',
  permission: async () => 'granted',
  requestPermission: async () => {},

  async show(notice) {
    const { icon, title, body } = alertFor(notice);
    const onPress = () => tapHandlers.forEach((handler) => handler(tapDataOf(notice)));
    toast(body ?? title, { icon, title: body ? title : undefined, onPress });
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
