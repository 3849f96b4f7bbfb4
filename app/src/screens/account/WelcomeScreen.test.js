import { STAND_IN_CODE } from '@local-chess/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Platform } from 'react-native';
import { setAuthService } from '../../services/auth/authService';
import { STAND_IN_USER, standInAuth } from '../../services/auth/standInAuth';
import { useSession } from '../../stores/session';
import WelcomeScreen from './WelcomeScreen';

beforeEach(() => setAuthService(standInAuth));
afterEach(() => setAuthService());

function askForCode() {
  const noServer = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  });
  render(
    <QueryClientProvider client={noServer}>
      <WelcomeScreen />
    </QueryClientProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'anyone@example.org');
  fireEvent.press(screen.getByText('Send me a code'));
}

(Platform.OS === 'android' ? test : test.skip)(
  'Back on the code step returns to the address',
  async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    askForCode();
    await screen.findByLabelText('Code');
    const [, onBack] = listen.mock.lastCall;
    act(() => expect(onBack()).toBe(true));
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anyone@example.org');
  },
);

test('only the right code signs in, and the tokens go to the secure store', async () => {
  askForCode();
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  fireEvent.press(screen.getByText('Sign in'));
  await screen.findByText('Wrong code.');
  expect(useSession.getState().userId).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Code'), STAND_IN_CODE);
  fireEvent.press(screen.getByText('Sign in'));
  await waitFor(() => expect(useSession.getState().userId).toBe(STAND_IN_USER.id));
  expect(await SecureStore.getItemAsync('tokens')).toContain('stand-in-refresh');
});
