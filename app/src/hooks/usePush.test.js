import { DEFAULT_NOTIFICATION_PREFS } from '@local-chess/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import * as activity from '../services/activity';
import { askForPushPermission, setPushService } from '../services/push';
import { createLocalPush } from '../services/push/localPush';
import { useOverlays } from '../stores/overlays';
import { useSession } from '../stores/session';
import { usePush } from './usePush';

const mockNavigation = { navigate: jest.fn() };
jest.mock('@react-navigation/native', () => ({ useNavigation: () => mockNavigation }));
jest.mock('../services/activity');
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: async () => {},
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const [[, backgroundCheck]] = TaskManager.defineTask.mock.calls;

const notice = (changes) => ({
  id: 'n1',
  type: 'friendRsvp',
  eventId: 'e1',
  actor: { id: 'ann', displayName: 'Ann' },
  detail: { title: 'Park blitz' },
  createdAt: '2027-03-30T10:00:00.000Z',
  readAt: null,
  ...changes,
});
const alerts = () => Notifications.scheduleNotificationAsync.mock.calls.map(([a]) => a.content);
const setPermission = (granted, canAskAgain) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

async function mount() {
  const log = jest.fn();
  const push = createLocalPush({ token: 'test-token', log });
  setPushService(push);
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  renderHook(usePush, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(client.isFetching()).toBe(0));
  return { log, fire: (sent) => act(async () => push.fire(sent)) };
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  useSession.setState({ status: 'signedIn', userId: 'ben' });
  setPermission(true, true);
  activity.fetchNotices.mockResolvedValue({ notifications: [], nextCursor: null, unread: 0 });
});

afterEach(() => setPushService());

test('the token is logged and saved at launch, with no question asked', async () => {
  setPermission(false, true);
  const { log } = await mount();

  expect(log).toHaveBeenCalledWith('Push token: test-token');
  expect(activity.savePushToken).toHaveBeenCalledWith('test-token');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a push becomes a system alert, and a tap that launches the app opens its event', async () => {
  const { fire } = await mount();
  await fire(notice());
  const [content] = alerts();
  expect(content.title).toBe('Ann is going to Park blitz');

  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  await mount();
  expect(mockNavigation.navigate).toHaveBeenCalledWith('Event', { id: 'e1' });
});

test('without permission a push shows inside the app', async () => {
  setPermission(false, false);
  const { fire } = await mount();
  await fire(notice({ type: 'friendRequest', eventId: undefined }));

  expect(alerts()).toEqual([]);
  useOverlays.getState().toast.onPress();
  expect(mockNavigation.navigate).toHaveBeenCalledWith('Player', { id: 'ann' });
});

test('a player who was asked once is not asked at every RSVP', async () => {
  setPermission(false, true);
  await askForPushPermission();
  await askForPushPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a background check shows each missed notice once, if its switch is on', async () => {
  activity.fetchNotificationPrefs.mockResolvedValue(DEFAULT_NOTIFICATION_PREFS);
  activity.fetchNotices.mockResolvedValue({
    notifications: [
      notice({ id: 'off', type: 'friendRequest' }),
      notice(),
      notice({ id: 'read', readAt: '2027-03-30T10:05:00.000Z' }),
    ],
  });

  await backgroundCheck();
  await backgroundCheck();

  expect(alerts().map(({ title }) => title)).toEqual(['Ann is going to Park blitz']);
});
