import { randomUUID } from 'expo-crypto';
import { useOutbox } from '../../stores/outbox';
import { chatChannel } from './channel';

export const CONFIRM_WITHIN_MS = 10_000;

const SENDING = { status: 'sending', reason: null };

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

function post({ id, to, text }) {
  clearDeadline(id);
  deadlines.set(id, setTimeout(giveUp, CONFIRM_WITHIN_MS, id));
  chatChannel().send({ type: 'message:send', id, to, text });
}

/** Sends an unsent message again. The server keeps one message for each id. */
export function transmit(message) {
  update(message.id, SENDING);
  post(message);
}

export function sendMessage(to, text) {
  const message = { id: randomUUID(), to, text, sentAt: new Date().toISOString(), ...SENDING };
  useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  post(message);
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
