import { noContent } from '../shapes.js';

function add(app, methodAndUrl, schema, handler) {
  const [method, url] = methodAndUrl.split(' ');
  app.route({ method, url, schema, handler });
}

/** A route that answers with `gives`, the shape that also keeps every other field in. */
export const route = (app, methodAndUrl, { gives, status = 200, ...schema }, handler) =>
  add(app, methodAndUrl, { ...schema, response: { [status]: gives } }, async (request, reply) => {
    const answer = await handler(request, reply);
    reply.code(status);
    return answer;
  });

/** A route that does something and answers 204. */
export const action = (app, methodAndUrl, schema, handler) =>
  add(app, methodAndUrl, { ...schema, response: noContent }, async (request, reply) => {
    await handler(request, reply);
    return reply.code(204).send();
  });
