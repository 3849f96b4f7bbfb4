import swagger from '@fastify/swagger';
import compileSerializer from 'fast-json-stringify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { invalid, invalidIssues } from '../errors.js';
import { MAX_NESTING, isTooDeep } from './limits.js';

const serializers = new WeakMap();

/** Compiled on first use, which keeps the start quick. It writes only the fields of the shape. */
function serialize(shape, value) {
  if (!serializers.has(shape)) {
    serializers.set(shape, compileSerializer(z.toJSONSchema(shape, { target: 'openapi-3.0' })));
  }
  return serializers.get(shape)(value);
}

/** Writes `{[name]: items, nextCursor?}`, reusing the bytes of any item that it has written before. */
export function listWriter(name, itemShape) {
  const written = new WeakMap();
  const comma = Buffer.from(',');
  return ({ [name]: items, nextCursor }, reply) => {
    reply.type('application/json; charset=utf-8');
    const empty = JSON.stringify({ nextCursor, [name]: [] });
    const pieces = [Buffer.from(empty.slice(0, -']}'.length))];
    for (const item of items) {
      if (!written.has(item)) written.set(item, Buffer.from(serialize(itemShape, item)));
      if (pieces.length > 1) pieces.push(comma);
      pieces.push(written.get(item));
    }
    return Buffer.concat([...pieces, Buffer.from(']}')]);
  };
}

/** Makes each route's zod schemas check its input, shape its output and fill the OpenAPI document. */
export async function applySchemas(app, version) {
  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: invalidIssues(error.issues) } : { value: data };
  });
  app.setSerializerCompiler(
    ({ schema }) =>
      (value) =>
        serialize(schema, value),
  );

  // Clients often give a request a content type although it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (!bytes.length) return done(null);
    if (!request.headers['content-type']?.includes('json')) {
      return done(invalid({ body: 'Send JSON, with Content-Type: application/json.' }));
    }
    parseJson(request, bytes.toString(), (error, body) => {
      if (!isTooDeep(body)) return done(error, body);
      done(invalid({ body: `Nest JSON at most ${MAX_NESTING} levels deep.` }));
    });
  });

  await app.register(swagger, {
    openapi: {
      info: { title: 'Local Chess', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}
