import { noContent } from '../shapes.js';

function add(app, methodAndUrl, schema, status, run) {
  const [method, url] = methodAndUrl.split(' ');
  const { load } = app;
  async function handler(request, reply) {
    load.begin();
    try {
      const answer = await run(request, reply);
      reply.code(status);
      return status === 204 ? '' : answer;
    } finally {
      load.end();
    }
  }
  app.route({ method, url, schema, handler });
}

/** A route that answers with `gives`, the shape that also keeps every other field in. */
export const route = (app, methodAndUrl, { gives, status = 200, ...schema }, run) =>
  add(app, methodAndUrl, { ...schema, response: { [status]: gives } }, status, run);

/** A route that does something and answers 204. */
export const action = (app, methodAndUrl, schema, run) =>
  add(app, methodAndUrl, { ...schema, response: noContent }, 204, run);
