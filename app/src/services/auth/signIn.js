import { savePassword } from '../account';
import { authService } from './authService';
import { enterAs, startSession } from './session';
import { adoptTokens } from './tokens';

export const requestCode = (values) => authService().requestCode(values);
export const signInWithCode = async (values) =>
  startSession(await authService().verifyCode(values));
export const signInWithPassword = async (values) =>
  startSession(await authService().verifyPassword(values));

/** Proves again that the signed-in player owns their address, as a password change needs. */
export const confirmWithCode = async (values) =>
  adoptTokens(await authService().verifyCode(values));

/** Signs in and says whether the password was saved. The code is spent either way. */
export async function resetPassword({ email, code, password }) {
  const { user, ...tokens } = await authService().verifyCode({ email, code });
  await adoptTokens(tokens);
  const wasSaved = await savePassword(password).then(
    () => true,
    () => false,
  );
  await enterAs(user);
  return wasSaved;
}
