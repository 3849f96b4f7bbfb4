// Stand-ins for the phone's native parts. The app's own code and the server run for real.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

globalThis.WebSocket = require('ws');

// On a phone, axios puts no content type on a request with no body. In Node it would.
require('axios').defaults.transformRequest.push((body, headers) => {
  if (body === undefined) headers.setContentType(false);
  return body;
});

// The first render also compiles whatever React Native loads lazily.
configure({ asyncUtilTimeout: 60_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ createURL: (path) => `localchess:/${path}` }));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const subscribe = () => ({ remove() {} });
  const allow = async () => ({ granted: true, status: 'granted', canAskAgain: true });
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    getPermissionsAsync: allow,
    requestPermissionsAsync: allow,
    addNotificationResponseReceivedListener: subscribe,
    getAllScheduledNotificationsAsync: async () => [],
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => {}),
    scheduleNotificationAsync: jest.fn(async () => 'id'),
    cancelScheduledNotificationAsync: jest.fn(async () => {}),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
  };
});
