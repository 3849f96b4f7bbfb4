import { AxiosError } from 'axios';
import { adoptTokens, onTokenRefused } from './auth/tokens';
import { http } from './http';
import { publicHttp } from './transport';

const BUSY = { status: 503, headers: { 'retry-after': '2' } };
const OK = { status: 200, data: 'saved' };

/** Answers each call with the next reply, and returns the calls made. */
function serve(...replies) {
  const calls = [];
  async function adapter(config) {
    calls.push(`${config.url} ${config.data}`);
    const response = { headers: {}, config, ...replies.shift() };
    if (response.status < 300) return response;
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
  }
  for (const client of [http, publicHttp]) client.defaults.adapter = adapter;
  return calls;
}

async function outcomeOf(call) {
  const outcome = call.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(async () => {
  await adoptTokens({ accessToken: 'access', refreshToken: 'refresh' });
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a save that the server was too busy to begin is sent again as it was', async () => {
  const calls = serve(BUSY, BUSY, OK);
  expect(await outcomeOf(http.post('/events', { title: 'Blitz' }))).toMatchObject(OK);
  expect(calls).toEqual(Array(3).fill('/events {"title":"Blitz"}'));
});

test('a 503 with no Retry-After may have been begun, so it is only reported', async () => {
  const calls = serve({ status: 503 }, OK);
  expect(await outcomeOf(http.post('/events'))).toMatchObject({ status: 503 });
  expect(calls).toHaveLength(1);
});

test('a server too busy to refresh a token signs nobody out', async () => {
  const refused = jest.fn();
  onTokenRefused(refused);
  serve({ status: 401 }, BUSY, BUSY, BUSY);
  expect(await outcomeOf(http.get('/me'))).toMatchObject({ name: 'ApiError', status: 503 });
  expect(refused).not.toHaveBeenCalled();

  serve({ status: 401 }, { status: 200, data: { accessToken: 'new', refreshToken: 'new' } }, OK);
  expect(await outcomeOf(http.get('/me'))).toMatchObject(OK);
});
