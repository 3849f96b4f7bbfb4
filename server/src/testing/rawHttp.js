import { connect } from 'node:net';

/**
 * Writes bytes that no HTTP client would, and gives `{status, head, body}` once the server closes.
 * `onOpen` is handed the connection, for sending more.
 */
export function sendRaw(origin, text, onOpen) {
  const { hostname, port } = new URL(origin);
  const socket = connect(port, hostname, () => socket.write(text, () => onOpen?.(socket)));
  let heard = '';
  // A server that closes with bytes unread resets the connection, after its answer.
  socket.on('data', (bytes) => (heard += bytes)).on('error', () => {});
  return new Promise((resolve) =>
    socket.on('close', () => {
      const [head, body] = heard.split('\r\n\r\n');
      resolve({ status: Number(head.split(' ')[1]), head, body: body && JSON.parse(body) });
    }),
  );
}

export const requestHead = (line, ...headers) =>
  [`${line} HTTP/1.1`, 'Host: localhost', ...headers, '', ''].join('\r\n');
