import swagger from '@fastify/swagger';
import compileSerializer from 'fast-json-stringify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { invalidIssues } from '../errors.js';

const serializers = new WeakMap();

/** Compiled on first use, which keeps the start quick. It writes only the fields of the shape. */
function serialize(shape, value) {
  if (!serializers.has(shape)) {
    serializers.set(shape, compileSerializer(z.toJSONSchema(shape, { target: 'openapi-3.0' })));
  }
  return serializers.get(shape)(value);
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

  // Clients often label a request as JSON although it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );

  await app.register(swagger, {
    openapi: {
      info: { title: 'Local Chess', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}
