import { STATUS_CODES } from 'node:http';
import { Refusal, invalid, tooLarge } from '../errors.js';
import { API_HEADERS } from './headers.js';
import { REQUEST_LIMITS } from './limits.js';

const UNREADABLE = invalid({
  body: 'The request could not be read. Send JSON to a valid address.',
});
const LARGE_BODY = tooLarge(`Send a body of at most ${REQUEST_LIMITS.bodyBytes} bytes.`);
const FAULT = new Refusal(500, 'internal', 'Something went wrong on the server. Try again.');

const BY_PARSER_CODE = {
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(408, 'timeout', 'The request took too long to arrive.'),
  HPE_HEADER_OVERFLOW: tooLarge(
    `Send an address and headers of at most ${REQUEST_LIMITS.headerBytes} bytes.`,
    431,
  ),
};

const bodyOf = ({ code, message, fields }) => ({ error: { code, message, fields } });

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return LARGE_BODY;
  return error.statusCode >= 400 && error.statusCode < 500 ? UNREADABLE : FAULT;
}

/** Gives every failure the one error shape, and a fault no detail. */
export function sendFailure(error, request, reply) {
  const refusal = asRefusal(error);
  if (refusal === FAULT) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  reply.code(refusal.status).headers(API_HEADERS).type('application/json').send(bodyOf(refusal));
}

/** The same for a request that Node gave up on, where there is only a connection to write to. */
export function sendParserFailure(error, socket) {
  const refusal = BY_PARSER_CODE[error.code] ?? UNREADABLE;
  const body = JSON.stringify(bodyOf(refusal));
  const head = Object.entries({
    ...API_HEADERS,
    connection: 'close',
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(body),
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  if (socket.writable) {
    const { status } = refusal;
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${head.join('')}\r\n${body}`);
  }
  socket.destroy();
}
