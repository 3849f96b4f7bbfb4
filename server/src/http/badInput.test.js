import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startWorld } from '../testing/world.js';

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const odd = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '%',
    "'--",
    '0000-01-01T00:00',
    '9999-12-31T23:59:59Z',
    2 ** 53 - 1,
    -1,
    1e308,
    cursorOf([2 ** 40, 'x']),
  ),
);

test('no odd value in any field of any route is a fault of the server', async (t) => {
  const world = await startWorld(t);
  const ann = await world.player();
  const { id } = await ann.postMeetup();
  const { paths } = (await world.request('GET', '/openapi.json')).body;
  let seed = 0;

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(operations)) {
      const url = path.replaceAll(/\{\w+\}/g, id);
      const queried = parameters
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name);
      const posted = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
      for (const name of [...queried, ...posted]) {
        for (const value of fc.sample(odd, { seed: seed++, numRuns: 8 })) {
          const query = new URLSearchParams({
            lat: 52.5,
            lng: 13.4,
            q: 'e',
            [name]: JSON.stringify(value).replaceAll('"', ''),
          });
          const { status } = await ann[method](`${url}?${query}`, requestBody && { [name]: value });
          assert.ok(status < 500, `${method} ${path} with ${name} = ${JSON.stringify(value)}`);
        }
      }
    }
  }
});
