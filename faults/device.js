import { randomUUID } from 'node:crypto';
import { register } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { PAGE_SIZE, STAND_IN_CODE } from '@local-chess/domain';
import WebSocket from 'ws';

register('./appModules.js', import.meta.url);
const { createSocketClient } = await import('../app/src/services/socketClient.js');

// The app's own limits for a request, and for a message's confirmation.
export const REQUEST_MS = 15_000;
const CONFIRM_MS = 10_000;

/** One try. Gives `{status, body}`, with status 0 when no answer came. */
export async function request(origin, method, path, { token, body } = {}) {
  try {
    const reply = await fetch(origin + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_MS),
    });
    return { status: reply.status, body: reply.status === 204 ? null : await reply.json() };
  } catch {
    return { status: 0 };
  }
}

/**
 * A signed-in player's phone, on the app's own socket client. Each request and connection goes to
 * any of the servers, as behind a balancer that checks nothing.
 */
export async function signIn({ run, servers, counts }, email) {
  const anyServer = () => servers[Math.floor(Math.random() * servers.length)].url;
  const unconfirmed = new Map();
  let token = null;

  /** Tries until the server decides. Any refusal but those in `allowed` fails the scenario. */
  async function call(method, path, body, allowed = []) {
    for (let tries = 1; !run.isOver; tries++) {
      const reply = await request(anyServer(), method, path, { token, body });
      if (![0, 408].includes(reply.status) && reply.status < 500) {
        if (reply.status < 300 || allowed.includes(reply.body.error.code)) return reply.body;
        throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
      }
      if (tries === 1 && method !== 'GET') counts.retried++;
      await sleep(Math.min(1000, 50 * tries) * (0.5 + Math.random()));
    }
    throw new Error('The scenario is over.');
  }

  async function list(path, name) {
    const items = [];
    let cursor = '';
    do {
      const page = await call('GET', `${path}?limit=${PAGE_SIZE.max}${cursor}`);
      items.push(...page[name]);
      cursor = page.nextCursor && `&cursor=${encodeURIComponent(page.nextCursor)}`;
    } while (cursor);
    return items;
  }

  const { accessToken, user } = await call('POST', '/auth/verify', { email, code: STAND_IN_CODE });
  token = accessToken;
  const socket = createSocketClient({
    openSocket: () => new WebSocket(`${anyServer().replace('http', 'ws')}/ws`),
    getToken: async () => token,
    renewToken: async () => token,
  });
  run.after(socket.stop);

  const device = {
    id: user.id,
    email,
    token,
    socket,
    call,
    list,
    unconfirmed,
    /** The ids of the messages written here, in order. */
    written: [],
    /** The messages that this phone would show, by their place in the thread. */
    shown: new Map(),
    /** The ids of all that arrived unasked: pushes, and the other player's messages. */
    arrivals: [],
    catchingUp: 0,
    write(to) {
      const frame = {
        type: 'message:send',
        id: randomUUID(),
        to,
        text: `Move ${device.written.length}`,
      };
      device.written.push(frame.id);
      unconfirmed.set(frame.id, { frame });
      transmit(unconfirmed.get(frame.id));
    },
  };

  function transmit(entry) {
    if (entry.deadline) counts.retried++;
    clearTimeout(entry.deadline);
    entry.deadline = setTimeout(() => socket.isReady() && socket.reconnect(), CONFIRM_MS).unref();
    socket.send(entry.frame);
  }

  function show(message) {
    const earlier = device.shown.get(message.seq);
    if (earlier && earlier.id !== message.id)
      run.fail(new Error('A message that was shown is lost.'));
    device.shown.set(message.seq, message);
    clearTimeout(unconfirmed.get(message.id)?.deadline);
    if (unconfirmed.delete(message.id)) counts.messages++;
  }

  async function catchUp() {
    for (const { id, lastMessage } of await list('/conversations', 'conversations')) {
      const isWhole = Math.max(lastMessage.seq, ...device.shown.keys()) === device.shown.size;
      if (!isWhole) (await list(`/conversations/${id}/messages`, 'messages')).forEach(show);
    }
  }

  socket.onReady(() => {
    unconfirmed.forEach(transmit);
    device.catchingUp++;
    catchUp().then(() => device.catchingUp--, run.fail);
  });
  socket.onFrame((frame) => {
    if (frame.type === 'push') device.arrivals.push(frame.notification.id);
    if (frame.type === 'message:new') {
      if (frame.message.senderId !== user.id) device.arrivals.push(frame.message.id);
      show(frame.message);
    }
    // A limit is waited out: the message's deadline, or the next connection, sends it again.
    if (frame.type === 'error' && frame.error !== 'rate_limited')
      run.fail(new Error(JSON.stringify(frame)));
  });
  return device;
}
