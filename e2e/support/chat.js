import { randomUUID } from 'node:crypto';
import { STAND_IN_CODE } from '@local-chess/domain';
import { openSocket } from '../../server/src/testing/socket.js';
import { button } from './locators.js';

/** Sends texts over a socket of the sender's own, and gives the server's answer to the last. */
export async function say(server, sender, recipient, ...texts) {
  const { accessToken } = await sender.post('/auth/verify', {
    email: sender.email,
    code: STAND_IN_CODE,
  });
  const socket = await openSocket(server.url, accessToken);
  const ids = texts.map((text) => {
    const id = randomUUID();
    socket.send({ type: 'message:send', id, to: recipient.id, text });
    return id;
  });
  const answer = () => socket.frames.find((frame) => (frame.message ?? frame).id === ids.at(-1));
  for (let pongs = 1; !answer(); pongs++) {
    socket.send({ type: 'ping' });
    if ((await socket.received('pong', pongs)).length < pongs) break;
  }
  socket.close();
  return answer();
}

export const composer = (page) => page.getByRole('textbox', { name: 'Your message' });

export const bubble = (page, name) => page.getByTestId('transcript').getByRole('button', { name });

export async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** The texts of the drawn bubbles, oldest first. */
export const transcript = (page) =>
  bubble(page, /: /).evaluateAll((nodes) =>
    nodes.map((node) => node.firstChild.textContent).reverse(),
  );

export const setHidden = (page, isHidden) =>
  page.evaluate((hidden) => {
    const value = hidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
