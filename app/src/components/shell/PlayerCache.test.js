import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSession } from '../../stores/session';
import PlayerCache from './PlayerCache';

function Venue({ load }) {
  const { data } = useQuery({ queryKey: ['venue'], queryFn: load, meta: { persist: true } });
  return <Text>{data}</Text>;
}

const launch = (load) =>
  render(
    <PlayerCache userId="ann">
      <Venue load={load} />
    </PlayerCache>,
  );

afterEach(() => jest.useRealTimers());

test('what was saved survives closing the app', async () => {
  jest.useFakeTimers();
  useSession.setState({ status: 'signedIn', userId: 'ann' });
  const { unmount } = launch(async () => 'Café Zugzwang');
  await waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      'Café Zugzwang',
    ),
  );
  unmount();
  await jest.advanceTimersByTimeAsync(1000);

  launch(() => new Promise(() => {}));
  await screen.findByText('Café Zugzwang');
});
