import { STAND_IN_CODE } from '@local-chess/domain';
import { Platform } from 'react-native';
import { authService, setAuthService } from './authService';
import { endSessions } from './endSessions';
import { signOut } from './session';
import { signInWithCode } from './signIn';
import { tokenStore } from './tokenStore';

const server = authService();

async function signIn(name) {
  await signInWithCode({ email: `${name}.${Platform.OS}@example.org`, code: STAND_IN_CODE });
  return tokenStore.load();
}

afterEach(() => setAuthService());

test('a sign-out made offline ends that session later, and leaves the next one alone', async () => {
  const first = await signIn('first');
  setAuthService({ ...server, revoke: () => Promise.reject(new Error('No network')) });
  await signOut();
  expect(await tokenStore.load()).toBeNull();
  const second = await signIn('second');

  setAuthService();
  await endSessions();
  await expect(server.refresh(first)).rejects.toMatchObject({ status: 401 });
  await expect(server.refresh(second)).resolves.toHaveProperty('accessToken');
  expect(await tokenStore.loadUnended()).toEqual([]);
});
