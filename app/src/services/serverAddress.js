import { connectionWords } from '../constants/connectionWords';

const setupFault = (message) => Object.assign(new Error(message), { isSetupFault: true });

/** The server's origin. Throws rather than send a release's tokens over plain HTTP. */
export function serverUrl() {
  const url = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!url) throw setupFault(connectionWords.noAddress);
  if (!__DEV__ && !url.startsWith('https://')) throw setupFault(connectionWords.plainHttp);
  return url;
}
