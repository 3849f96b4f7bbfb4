import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { QUOTAS } from '@local-chess/domain';
import WebSocket from 'ws';
import { startCuttingProxy } from '../../testing/cuttingProxy.js';
import { startWorld } from '../../testing/world.js';

const SEED = 20270106;
const PLAYERS = 5;
const ROUNDS = 8;
const EACH_ROUND = 25;
const IN_FLIGHT = 5;
const CUT_CHANCE = 0.03;

const seeded = (state) => () => (state = (state * 48271) % 2147483647) / 2147483647;

/** Behaves as the app does: after each reconnect it sends again, in order, all that is unconfirmed. */
function device(player, origin) {
  const unconfirmed = new Map();
  const events = new EventEmitter();
  const heard = [];
  let socket;
  let isReady = false;
  let isStopped = false;
  const send = (frame) => socket.send(JSON.stringify(frame));

  function receive(frame) {
    if (frame.type === 'error') events.emit('error', new Error(JSON.stringify(frame)));
    if (frame.type === 'ready') {
      isReady = true;
      unconfirmed.forEach(send);
    }
    if (frame.type !== 'message:new') return;
    heard.push(frame.message);
    if (unconfirmed.delete(frame.message.id) && !unconfirmed.size) events.emit('confirmed');
  }

  function connect() {
    isReady = false;
    socket = new WebSocket(`${origin.replace('http', 'ws')}/ws`);
    socket.on('open', () => send({ type: 'auth', token: player.accessToken }));
    socket.on('message', (bytes) => receive(JSON.parse(bytes)));
    socket.on('error', () => {});
    socket.on('close', () => isStopped || connect());
  }
  connect();

  return {
    heard,
    async deliver(frames) {
      for (const frame of frames) unconfirmed.set(frame.id, frame);
      if (isReady) frames.forEach(send);
      await once(events, 'confirmed');
    },
    stop() {
      isStopped = true;
      socket.terminate();
    },
  };
}

async function historyOf(player, conversationId) {
  const messages = [];
  let cursor = '';
  do {
    const { body } = await player.get(`/conversations/${conversationId}/messages${cursor}`);
    messages.push(...body.messages);
    cursor = body.nextCursor && `?cursor=${encodeURIComponent(body.nextCursor)}`;
  } while (cursor);
  return messages.reverse();
}

test('1,000 messages over connections cut at random arrive once and in order', async (t) => {
  const world = await startWorld(t);
  const [pick, cut] = [seeded(SEED), seeded(SEED + 1)];
  const proxy = await startCuttingProxy(t, world.origin, () => cut() < CUT_CHANCE);
  const players = [];
  for (let count = 0; count < PLAYERS; count++) players.push(await world.player());
  const devices = players.map((player) => device(player, proxy.origin));
  const sent = [];

  function compose(index) {
    const to = players[(index + 1 + Math.floor(pick() * (PLAYERS - 1))) % PLAYERS].id;
    const frame = { type: 'message:send', id: randomUUID(), to, text: `Move ${sent.length}` };
    sent.push({ ...frame, from: players[index].id });
    return frame;
  }

  async function playRound(index) {
    const frames = Array.from({ length: EACH_ROUND }, () => compose(index));
    while (frames.length) await devices[index].deliver(frames.splice(0, IN_FLIGHT));
  }

  try {
    for (let round = 0; round < ROUNDS; round++) {
      await Promise.all(players.map((_, index) => playRound(index)));
      world.clock.advance(QUOTAS.messages.windowMs + 1);
    }
  } finally {
    for (const each of devices) each.stop();
  }
  assert.equal(sent.length, 1000);
  assert.ok(proxy.cuts() >= 10, `only ${proxy.cuts()} cuts`);

  const texts = (messages) => messages.map(({ text }) => text);
  const sentBy = (a, b) => sent.filter(({ from, to }) => from === a.id && to === b.id);
  for (const [index, me] of players.entries()) {
    const { body } = await me.get('/conversations');
    assert.equal(body.conversations.length, PLAYERS - 1);
    assert.equal(body.unread, sent.filter(({ to }) => to === me.id).length);

    for (const { id, with: other, unread } of body.conversations) {
      const history = await historyOf(me, id);
      const writtenBy = (player) => history.filter(({ senderId }) => senderId === player.id);
      assert.ok(history.every(({ seq }, place) => seq === place + 1));
      assert.deepEqual(texts(writtenBy(me)), texts(sentBy(me, other)));
      assert.deepEqual(texts(writtenBy(other)), texts(sentBy(other, me)));
      assert.equal(unread, sentBy(other, me).length);
      for (const live of devices[index].heard.filter((message) => message.conversationId === id)) {
        assert.deepEqual(live, history[live.seq - 1]);
      }
    }
  }
});
