/** Fields in which drivers name a fault, or its place in the schema, and never quote a value. */
const NAMING_FIELDS = 'code syscall routine table column constraint responseCode'.split(' ');
const STACK_LINE = /^ {4}at (.+:\d+:\d+\)?)$/;
const MAX_CAUSES = 3;

/**
 * What is safe to write of a fault. Its message is left out, since a database, a mail server and
 * `JSON.parse` all quote what they were given.
 */
function describeFault(error, causesLeft = MAX_CAUSES) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message, cause } = error;
  // The message is cut out first, because a line of it may look like a line of the stack.
  const lines = stack.replace(message, '').split('\n');
  return {
    type: error.constructor.name,
    ...Object.fromEntries(NAMING_FIELDS.map((name) => [name, error[name]])),
    stack: lines.flatMap((line) => line.match(STACK_LINE)?.[1] ?? []),
    cause: cause && causesLeft ? describeFault(cause, causesLeft - 1) : undefined,
  };
}

/** Warnings and faults, a JSON line each. Requests are not logged: their addresses hold positions. */
export const logger = {
  level: 'warn',
  serializers: { err: describeFault, req: () => undefined, res: () => undefined },
  hooks: {
    logMethod([first, text], write) {
      // One of Fastify's warnings quotes the request's address.
      if (typeof first === 'string') return write.call(this, first.replace(/".*"/s, '"..."'));
      const fields = first instanceof Error ? { err: first } : first;
      // Pino and Fastify both fall back on the error's own message.
      write.call(this, fields, !text || text === fields.err?.message ? 'A fault' : text);
    },
  },
  // Unlike Pino's own writer, the console does not end the process when the disk is full.
  stream: { write: (line) => console.log(line.trimEnd()) },
};

/** Node would print an uncaught error whole, with every value that it holds. */
export function logCrashes(log) {
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'The server crashed');
    process.exit(1);
  });
}
