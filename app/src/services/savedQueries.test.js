import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { useSession } from '../stores/session';
import { deviceStore } from './deviceStore';
import { persistOptionsFor } from './savedQueries';

async function launch() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { meta: { persist: true } } } });
  const options = { queryClient, ...persistOptionsFor('ann') };
  await persistQueryClientRestore(options);
  const save = () =>
    Promise.all([persistQueryClientSave(options), jest.advanceTimersByTimeAsync(1000)]);
  return { queryClient, save };
}

const onDevice = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  jest.useFakeTimers();
  useSession.setState({ status: 'signedIn', userId: 'ann' });
  await AsyncStorage.clear();
  const { queryClient, save } = await launch();
  queryClient.setQueryData(['pins'], { name: 'Zugzwang' });
  queryClient.setQueryData(['thread'], { text: 'Blitz?' });
  await save();
});

afterEach(() => jest.useRealTimers());

test('a change to one reply is saved without writing the others again', async () => {
  const { queryClient, save } = await launch();
  AsyncStorage.setItem.mockClear();
  queryClient.setQueryData(['thread'], { text: 'Rapid?' });
  await save();
  expect(String(AsyncStorage.setItem.mock.calls)).not.toContain('Zugzwang');

  const next = (await launch()).queryClient;
  expect(next.getQueryData(['pins'])).toEqual({ name: 'Zugzwang' });
  expect(next.getQueryData(['thread'])).toEqual({ text: 'Rapid?' });
});

test('a reply that leaves the cache leaves the device', async () => {
  const { queryClient, save } = await launch();
  expect(await onDevice()).toContain('Blitz?');
  queryClient.removeQueries({ queryKey: ['thread'] });
  await save();
  expect(await onDevice()).not.toContain('Blitz?');
});

test('a copy that was saved in one piece opens whole', async () => {
  const clientState = dehydrate((await launch()).queryClient);
  await AsyncStorage.clear();
  await deviceStore.set('queries', { buster: '1', timestamp: Date.now(), clientState });
  await (await launch()).save();
  expect((await launch()).queryClient.getQueryData(['pins'])).toEqual({ name: 'Zugzwang' });
});
