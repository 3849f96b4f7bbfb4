import { savePassword } from '../account';
import { authService } from './authService';
import { endSessions } from './endSessions';
import { enterAs, startSession } from './session';
import { adoptTokens } from './tokens';

/** A browser has one cookie, so a session signed out offline must end before the next replaces it. */
async function verify(way, values) {
  await endSessions();
  return authService()[way](values);
}

export const requestCode = (values) => authService().requestCode(values);
export const signInWithCode = async (values) => startSession(await verify('verifyCode', values));
export const signInWithPassword = async (values) =>
  startSession(await verify('verifyPassword', values));

/** Proves again that the signed-in player owns their address, as a password change needs. */
export const confirmWithCode = async (values) =>
  adoptTokens(await authService().verifyCode(values));

/** Signs in and says whether the password was saved. The code is spent either way. */
export async function resetPassword({ email, code, password }) {
  const { user, ...tokens } = await verify('verifyCode', { email, code });
  await adoptTokens(tokens);
  const wasSaved = await savePassword(password).then(
    () => true,
    () => false,
  );
  await enterAs(user);
  return wasSaved;
}
