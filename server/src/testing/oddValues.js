import fc from 'fast-check';

const oneOf = (values) => fc.constantFrom(...values);
const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));

/** Characters that a database, a pattern, a calendar file or a mail header might take as its own. */
const ODD_PIECES = [
  ...['\0', '\ud800', '\udfff', '\uffff', '\u202e', '\u0301', '\u200b', '\u2028', '\r\n', ' '],
  ...['%', '_', '\\', "'", '"', ';--', '${x}', '$1', '*', '(', '[', ',', '../', '<b>'],
  ...['🙂', '\u{10ffff}', 'İ', 'ß', 'ﷺ', '東', 'e', '0', '__proto__', 'constructor'],
];
const ODD_NUMBERS = [0, -0, -1, 0.5, 5e-324, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63, 1e308];
const ODD_TIMES = ['0000-01-01', '1969-12-31', '2027-02-30', '2027-03-28', '9999-12-31'].flatMap(
  (day) => ['02:30', '23:59:59.999999999999Z', '00:00:00+23:59', '24:00'].map((t) => `${day}T${t}`),
);

const oddText = fc.string({ unit: oneOf(ODD_PIECES), maxLength: 6 });
const oddKey = fc.oneof(oneOf(ODD_NUMBERS), fc.integer(), oddText, fc.uuid());

/** Cursors in the server's own wrapping, so that what they hold reaches a query. */
export const forgedCursors = weighted(
  [4, fc.tuple(oneOf(ODD_NUMBERS), fc.uuid())],
  [2, fc.tuple(oddText, oddText)],
  [2, fc.array(oddKey, { maxLength: 3 })],
).map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const anything = fc.oneof(
  oddText,
  oneOf([...ODD_NUMBERS, ...ODD_TIMES, null, undefined, true, [], {}, 'x'.repeat(5000)]),
  fc.jsonValue({ maxDepth: 2 }),
);

function texts({ minLength = 0, maxLength = 100, pattern, format }) {
  if (format === 'uuid') return fc.uuid();
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return weighted(
    [3, fc.string({ unit: 'grapheme-composite', minLength, maxLength })],
    [1, oneOf(['🙂', 'ﷺ', '%']).map((piece) => piece.repeat(maxLength))],
  );
}

function numbers({ type, minimum: min = 0, maximum: max = 2 ** 53 - 1 }) {
  const between =
    type === 'integer' ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true });
  return weighted([1, oneOf([min, max])], [2, between]);
}

/** Values of the right type that are just past a bound, or that hold something odd. */
function nearMisses(schema, good) {
  const { type, minimum = 0, maximum = 0, maxLength = 300, maxItems = 60 } = schema;
  if (type === 'integer' || type === 'number') {
    return oneOf([minimum - 1, maximum + 1, ...ODD_NUMBERS]);
  }
  if (type === 'array') return good.map(([item]) => Array(maxItems + 1).fill(item));
  if (type !== 'string') return anything;
  return weighted(
    [4, fc.tuple(good, oddText).map(([text, odd]) => `${text}`.slice(0, 40) + odd)],
    [2, oddText],
    [1, fc.constant('e'.repeat(maxLength + 1))],
    [/\\d\{2\}/.test(schema.pattern) ? 6 : 0, oneOf(ODD_TIMES)],
  );
}

/**
 * Values for a JSON schema, in which each part at any depth is spoiled with the chance `spoil`,
 * in per cent. `known(name, schema)` may give values that mean something to the server, such as ids.
 */
export function valuesOf(schema, { known, spoil }, name) {
  const inner = (part, partName = name) => valuesOf(part, { known, spoil }, partName);

  function fitting() {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.enum) return oneOf(schema.enum);
    const { type, properties = {}, required = [], minItems = 0, maxItems = 5 } = schema;
    if (type === 'object') {
      const fields = Object.entries(properties).map(([key, part]) => [
        key,
        weighted([1, inner(part, key)], [required.includes(key) ? 0 : 1, fc.constant(undefined)]),
      ]);
      return fc.record(Object.fromEntries(fields));
    }
    if (type === 'array') {
      return fc.array(inner(schema.items), {
        minLength: minItems,
        maxLength: Math.min(maxItems, 3),
      });
    }
    if (type === 'string') return texts(schema);
    if (type === 'integer' || type === 'number') return numbers(schema);
    return type === 'boolean' ? fc.boolean() : fc.constant(null);
  }

  const real = known(name, schema);
  const good = weighted(
    [real ? 20 : 0, real ?? fitting()],
    [3, fitting()],
    [+!!schema.nullable, fc.constant(null)],
  );
  // Spoiling a whole object tells less than spoiling its fields.
  const share = schema.type === 'object' ? Math.ceil(spoil / 4) : spoil;
  return weighted(
    [3 * (100 - share), good],
    [2 * share, nearMisses(schema, good)],
    [share, anything],
  );
}
