import { STAND_IN_CODE } from '@local-chess/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { create } from 'axios';
import { Platform } from 'react-native';

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** An onboarded player, with an `api` that acts as them. */
export async function createPlayer(displayName, cityId) {
  const email = `${displayName}.${Platform.OS}@example.org`.toLowerCase();
  const api = create({ baseURL: process.env.EXPO_PUBLIC_API_URL, proxy: false });
  const { data: session } = await api.post('/auth/verify', { email, code: STAND_IN_CODE });
  api.defaults.headers.authorization = `Bearer ${session.accessToken}`;
  const { data: me } = await api.patch('/me', { displayName, cityId, skillLevel: 'intermediate' });
  return { ...me, api };
}

export async function signIn({ email }) {
  await type('E-mail address', email);
  await press('Send me a code');
  await type('Code', STAND_IN_CODE);
  await press('Sign in');
}
