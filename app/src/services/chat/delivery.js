import { randomUUID } from 'expo-crypto';
import { useOutbox } from '../../stores/outbox';
import { chatChannel } from './channel';

export const CONFIRM_WITHIN_MS = 10_000;

const deadlines = new Map();

export const findUnsent = (id) => useOutbox.getState().unsent.find((message) => message.id === id);

const update = (id, changes) =>
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  }));

function clearDeadline(id) {
  clearTimeout(deadlines.get(id));
  deadlines.delete(id);
}

function giveUp(id) {
  deadlines.delete(id);
  if (!findUnsent(id)) return;
  update(id, { status: 'failed' });
  // Silence on an open connection most likely means that it is dead.
  if (chatChannel().isReady()) chatChannel().reconnect();
}

/** Sends an unsent message, again if need be. The server keeps one message for each id. */
export function transmit({ id, to, text }) {
  clearDeadline(id);
  deadlines.set(id, setTimeout(giveUp, CONFIRM_WITHIN_MS, id));
  update(id, { status: 'sending', reason: null });
  chatChannel().send({ type: 'message:send', id, to, text });
}

export function sendMessage(to, text) {
  const message = { id: randomUUID(), to, text, sentAt: new Date().toISOString() };
  useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  transmit(message);
}

/** After a reconnect: sends, in order, whatever is still waiting for its confirmation. */
export const resumeSending = () =>
  useOutbox
    .getState()
    .unsent.filter(({ status }) => status === 'sending')
    .forEach(transmit);

/** Takes messages out of the outbox, because the server has them or the player gave them up. */
export function forgetUnsent(messages) {
  const ids = messages.map(({ id }) => id).filter(findUnsent);
  if (!ids.length) return;
  ids.forEach(clearDeadline);
  useOutbox.setState(({ unsent }) => ({ unsent: unsent.filter(({ id }) => !ids.includes(id)) }));
}

export function noteRefusal({ id, reason, retryAfterMs }) {
  clearDeadline(id);
  update(id, { status: 'failed', reason });
  if (retryAfterMs) useOutbox.setState({ pausedUntil: Date.now() + retryAfterMs });
}
