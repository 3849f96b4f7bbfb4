import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '../../stores/session';
import { fetchMe } from '../account';
import { wipeDevice } from '../deviceStore';
import { http } from '../http';
import { endSessions } from './endSessions';
import { adoptTokens, dropTokens, loadTokens, onTokenRefused } from './tokens';

const ACCOUNT_KEY = 'account';

let account = null;

/** The player as last seen, which lets the app open with no network. */
export const lastKnownAccount = () => account;

export async function rememberAccount(me) {
  if (me.id !== useSession.getState().userId) return;
  account = me;
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(me)).catch(() => {});
}

const savedAccount = () =>
  AsyncStorage.getItem(ACCOUNT_KEY)
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(() => null);

/** Shows the app as `me`, first clearing whatever another player left on this device. */
export async function enterAs(me) {
  const previous = await savedAccount();
  if (previous && previous.id !== me.id) await wipeDevice();
  account = me;
  useSession.setState({ status: 'signedIn', userId: me.id, wasRefused: false });
  await rememberAccount(me);
}

async function leave({ wasRefused }) {
  account = null;
  useSession.setState({ status: 'signedOut', userId: null, wasRefused });
  const [tokens] = await Promise.all([
    dropTokens(),
    AsyncStorage.removeItem(ACCOUNT_KEY),
    wipeDevice(),
  ]);
  return tokens;
}

onTokenRefused(() => {
  if (useSession.getState().status === 'signedIn') leave({ wasRefused: true });
});

/** Picks up the saved sign-in at launch. With a known player it does not wait for the network. */
export async function restoreSession() {
  try {
    if (await loadTokens()) return await enterAs((await savedAccount()) ?? (await fetchMe()));
  } catch {
    // Unreadable tokens, a refusal, or no network and no known player: all lead to Welcome.
  }
  useSession.setState({ status: 'signedOut', userId: null });
}

/** Takes the reply of a code or password sign-in. */
export async function startSession({ user, ...tokens }) {
  await adoptTokens(tokens);
  await enterAs(user);
}

/** Always succeeds on the device. The server is told now, or when it can next be reached. */
export async function signOut() {
  const tokens = await leave({ wasRefused: false });
  if (tokens) await endSessions({ refreshToken: tokens.refreshToken });
}

/** The server ends every session itself, so there is nothing left to revoke. */
export async function deleteAccount() {
  await http.delete('/me');
  await leave({ wasRefused: false });
}
