import { STAND_IN_CODE } from '@local-chess/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { setAuthService } from '../../services/auth/authService';
import { STAND_IN_USER, standInAuth } from '../../services/auth/standInAuth';
import { useSession } from '../../stores/session';
import WelcomeScreen from './WelcomeScreen';

beforeEach(() => setAuthService(standInAuth));
afterEach(() => setAuthService());

test('only the right code signs in, and the tokens go to the secure store', async () => {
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

  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  fireEvent.press(screen.getByText('Sign in'));
  await screen.findByText('Wrong code.');
  expect(useSession.getState().userId).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Code'), STAND_IN_CODE);
  fireEvent.press(screen.getByText('Sign in'));
  await waitFor(() => expect(useSession.getState().userId).toBe(STAND_IN_USER.id));
  expect(await SecureStore.getItemAsync('tokens')).toContain('stand-in-refresh');
});
