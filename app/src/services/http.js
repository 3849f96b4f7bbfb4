import { currentAccessToken, renewAccessToken } from './auth/tokens';
import { serverUrl } from './serverAddress';
import { createClient, toApiError } from './transport';

/** The signed-in client. It rejects with an `ApiError`: `{code, message, fields, status}`. */
export const http = createClient();

http.interceptors.request.use(async (request) => {
  const accessToken = await currentAccessToken();
  request.headers.set('Authorization', `Bearer ${accessToken}`);
  return { ...request, accessToken };
});

http.interceptors.response.use(null, async (error) => {
  const request = error.config;
  if (error.response?.status !== 401 || request.isRetry) throw toApiError(error);
  await renewAccessToken(request.accessToken);
  return http.request({ ...request, isRetry: true });
});

/** The address at which a page of the app opens in a browser, for sharing. */
export const webUrl = (path) => `${serverUrl()}/${path.replace(/^\//, '')}`;
