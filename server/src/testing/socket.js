import { once } from 'node:events';
import WebSocket from 'ws';

/** A real connection to `/ws` that keeps every frame it is sent. */
export async function openSocket(origin, token) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/ws`);
  const frames = [];
  const closed = once(socket, 'close').then(([code]) => code);
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  await once(socket, 'open');

  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  const ofType = (type) => frames.filter((frame) => frame.type === type);

  /** Waits until `count` frames of a type have come, or the socket closes, and returns them. */
  async function received(type, count = 1) {
    while (ofType(type).length < count && socket.readyState !== socket.CLOSED) {
      await Promise.race([once(socket, 'message'), closed]);
    }
    return ofType(type);
  }

  send({ type: 'auth', token });
  await received('ready');
  return { frames, send, ofType, received, closed, close: () => socket.close() };
}
