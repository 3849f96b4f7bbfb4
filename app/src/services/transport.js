import { create, isAxiosError, isCancel } from 'axios';
import { connectionWords } from '../constants/connectionWords';
import { recheckConnectivity } from './connectivity';
import { serverUrl } from './serverAddress';

const TIMEOUT_MS = 15_000;
const BUSY_RETRIES = 2;

/** The one shape in which every call fails. It holds no request, so no token can leak from it. */
export class ApiError extends Error {
  constructor({ code, message, fields = {}, status = 0 }) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, fields, status });
  }
}

export function toApiError(error) {
  if (!isAxiosError(error) || isCancel(error)) return error;
  if (!error.response) {
    recheckConnectivity();
    return new ApiError({ code: 'offline', message: connectionWords.offline });
  }
  const { status, data } = error.response;
  return new ApiError({ code: 'failed', message: connectionWords.failed, ...data?.error, status });
}

const plainClient = create();

/**
 * A 503 with `Retry-After` means that the server did not begin the request, so even a save is safe
 * to send again. The random half keeps a crowd from coming back together.
 */
async function retryWhenBusy(error, retries = 0, waitedMs = 0) {
  const { response, config } = error;
  const waitMs = response?.headers?.['retry-after'] * 1000 * (1 + Math.random());
  const hasTime = retries < BUSY_RETRIES && waitedMs + waitMs <= config?.timeout;
  if (response?.status !== 503 || !hasTime) throw error;
  await new Promise((resolve) => setTimeout(resolve, waitMs));
  return plainClient
    .request(config)
    .catch((next) => retryWhenBusy(next, retries + 1, waitedMs + waitMs));
}

/** An axios client aimed at our server. */
export function createClient() {
  const client = create({ timeout: TIMEOUT_MS, withXSRFToken: false });
  client.interceptors.request.use((request) => ({ ...request, baseURL: serverUrl() }));
  client.interceptors.response.use(null, retryWhenBusy);
  return client;
}

/** For the routes that take no access token, where a 401 is an answer and not a stale token. */
export const publicHttp = createClient();
publicHttp.interceptors.response.use(null, (error) => Promise.reject(toApiError(error)));
