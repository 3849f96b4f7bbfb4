import { connectionWords } from '../../constants/connectionWords';
import { createListeners } from '../../utils/listeners';
import { ApiError } from '../transport';
import { authService } from './authService';
import { tokenStore } from './tokenStore';

let tokens = null;
let renewal = null;
const renewedListeners = createListeners();
const refusedListeners = createListeners();

export const onTokenRenewed = renewedListeners.subscribe;
export const onTokenRefused = refusedListeners.subscribe;

const signedOut = () =>
  new ApiError({ code: 'unauthorized', status: 401, message: connectionWords.signedOut });

/** Reads the saved sign-in, and says whether there may be one. */
export async function loadTokens() {
  tokens = await tokenStore.load();
  return tokens !== null;
}

export async function adoptTokens({ accessToken, refreshToken }) {
  tokens = { accessToken, refreshToken };
  await tokenStore.save(tokens);
  renewedListeners.emit(accessToken);
}

/** Forgets the tokens and returns them, so that the server can be asked to end them too. */
export async function dropTokens() {
  const dropped = tokens;
  tokens = null;
  renewal = null;
  await tokenStore.clear();
  return dropped;
}

async function refresh() {
  const used = tokens;
  try {
    const pair = await authService().refresh(used);
    // A sign-out or a new sign-in may have overtaken this call.
    if (tokens === used) await adoptTokens(pair);
  } catch (error) {
    // Only a refusal ends the sign-in. A lost network or a failing server does not.
    if (error.status !== 401 && error.status !== 400) throw error;
    if (tokens === used) refusedListeners.emit();
    throw signedOut();
  }
  if (!tokens) throw signedOut();
  return tokens.accessToken;
}

/** A token to use in place of a refused one. Callers that arrive together share one refresh. */
export async function renewAccessToken(refusedToken) {
  if (!tokens) throw signedOut();
  if (tokens.accessToken !== refusedToken) return tokens.accessToken;
  renewal ??= refresh().finally(() => {
    renewal = null;
  });
  return renewal;
}

export const currentAccessToken = async () => tokens?.accessToken ?? renewAccessToken(undefined);
