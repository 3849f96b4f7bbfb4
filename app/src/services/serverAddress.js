import { connectionWords } from '../constants/connectionWords';

/** The server's origin. Throws rather than send a release's tokens over plain HTTP. */
export function serverUrl() {
  const url = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!url) throw new Error(connectionWords.noAddress);
  if (!__DEV__ && !url.startsWith('https://')) throw new Error(connectionWords.plainHttp);
  return url;
}
