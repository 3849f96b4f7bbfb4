import { HEARTBEAT_MS, SOCKET_CLOSE } from '@local-chess/domain';
import { createSocketClient, reconnectDelay } from './socketClient';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

async function startClient() {
  const wires = [];
  const client = createSocketClient({
    openSocket() {
      const wire = { sent: [], send: (text) => wire.sent.push(JSON.parse(text)), close() {} };
      wire.hear = (frame) => wire.onmessage({ data: JSON.stringify(frame) });
      wires.push(wire);
      return wire;
    },
    getToken: async () => 'first',
    renewToken: async () => 'renewed',
  });
  const catchUp = jest.fn();
  client.onReady(catchUp);
  function accept() {
    wires.at(-1).onopen();
    wires.at(-1).hear({ type: 'ready' });
  }
  client.start();
  await pass(0);
  accept();
  return { client, wires, catchUp, accept };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the wait doubles up to half a minute, and varies by half', () => {
  const waits = (random) => [0, 1, 2, 20].map((failures) => reconnectDelay(failures, () => random));
  expect(waits(1)).toEqual([1000, 2000, 4000, 30_000]);
  expect(waits(0)).toEqual([500, 1000, 2000, 15_000]);
});

test('each connection catches up once, however often its token is renewed', async () => {
  const { client, wires, catchUp, accept } = await startClient();
  client.presentToken('second');
  wires[0].hear({ type: 'ready' });
  expect(catchUp).toHaveBeenCalledTimes(1);

  wires[0].onclose({ code: SOCKET_CLOSE.restarting });
  expect(client.send({ type: 'ping' })).toBe(false);
  await pass(1000);
  accept();
  expect(catchUp).toHaveBeenCalledTimes(2);
});

test('a refused token is renewed before the next try', async () => {
  const { wires, accept } = await startClient();
  wires[0].onclose({ code: SOCKET_CLOSE.unauthorized });
  await pass(1000);
  accept();
  expect(wires[1].sent).toEqual([{ type: 'auth', token: 'renewed' }]);
});

test('an unanswered ping replaces the connection', async () => {
  const { wires } = await startClient();
  await pass(HEARTBEAT_MS);
  wires[0].hear({ type: 'pong' });
  await pass(HEARTBEAT_MS + 1000);
  expect(wires).toHaveLength(1);
  await pass(HEARTBEAT_MS);
  expect(wires).toHaveLength(2);
});

test('a stopped client stays closed', async () => {
  const { client, wires } = await startClient();
  wires[0].onclose({ code: SOCKET_CLOSE.restarting });
  client.stop();
  client.reconnect();
  await pass(10 * HEARTBEAT_MS);
  expect(wires).toHaveLength(1);
});
