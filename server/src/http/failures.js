import { Refusal, invalid } from '../errors.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'The request is too large.');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return invalid({ body: 'The request could not be read. Send JSON to a valid address.' });
  }
  return null;
}

/** Gives every failure the one error shape, and a fault no detail. */
export function sendFailure(error, request, reply) {
  const refusal = asRefusal(error);
  if (!refusal)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const { status, code, message, fields } =
    refusal ?? new Refusal(500, 'internal', 'Something went wrong on the server. Try again.');
  return reply.code(status).type('application/json').send({ error: { code, message, fields } });
}
