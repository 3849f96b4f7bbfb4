import { socket } from '../socket';

/**
 * What chat needs of a connection: `send(frame)`, `isReady()`, `reconnect()`, and the
 * subscriptions `onFrame`, `onReady` and `onDrop`.
 */
let current = socket;

export const chatChannel = () => current;

/** Puts a stand-in in the socket's place, or the socket back when given nothing. */
export function setChatChannel(channel = socket) {
  current = channel;
}
