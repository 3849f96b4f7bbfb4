/** A refusal that the caller is meant to read. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const invalid = (fields) =>
  new Refusal(400, 'invalid', Object.values(fields).join(' '), fields);
export const unauthorized = (message = 'Sign in to continue.', fields) =>
  new Refusal(401, 'unauthorized', message, fields);
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const suspended = (message = 'Your account is suspended.') =>
  new Refusal(403, 'suspended', message);
export const notFound = (thing) => new Refusal(404, 'not_found', `This ${thing} is not available.`);
export const conflict = (message, code = 'conflict') => new Refusal(409, code, message);
export const rateLimited = (message) => new Refusal(429, 'rate_limited', message);
export const tooLarge = (message, status = 413) => new Refusal(status, 'too_large', message);

/** For a request that was not begun, and so is safe to send again after that many seconds. */
export const unavailable = (message, retryAfter) =>
  Object.assign(new Refusal(503, 'unavailable', message), { retryAfter });

/** The `invalid` refusal for zod's issues, keeping the first message for each field. */
export function invalidIssues(issues) {
  const fields = {};
  for (const { path, message } of issues) fields[path[0] ?? 'body'] ??= message;
  return invalid(fields);
}

export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalidIssues(error.issues);
  return data;
}
