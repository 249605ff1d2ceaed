import fc from 'fast-check';
import { openApiDocument } from './operations.js';

const EDGE_CASE_TEXTS = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  "'; --",
  '%',
  '\\',
  '__proto__',
  'null',
  '-1',
  '1e999',
  '9'.repeat(30),
  'x'.repeat(5000),
];
const EDGE_CASE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const EDGE_CASE_TIMES = [
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '2999-12-31T23:59:59Z',
  '9999-12-31T23:59:59+23:59',
];

/** Values of any type, among them those that PostgreSQL or a date library rejects. */
export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_CASE_TEXTS, ...EDGE_CASE_NUMBERS, ...EDGE_CASE_TIMES),
  fc.jsonValue({ maxDepth: 1 }),
);

function createStringArbitrary({ format, maxLength = 40 }, knownIds) {
  if (format === 'uuid') return fc.oneof(fc.constantFrom(...knownIds), fc.uuid());
  if (format === 'email') return fc.emailAddress();
  if (format !== 'date-time') return fc.string({ unit: 'binary', maxLength: Math.min(maxLength, 40) });
  const dates = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  return fc.oneof(
    dates.map((date) => date.toISOString()),
    fc.constantFrom(...EDGE_CASE_TIMES),
  );
}

/** Generates values that follow a JSON Schema of openapi.json. */
export function createSchemaArbitrary(schema, knownIds: string[]): fc.Arbitrary<unknown> {
  const createChild = (child) => createSchemaArbitrary(child, knownIds);
  if (schema.$ref) return createChild(openApiDocument['components'].schemas[schema.$ref.split('/').at(-1)]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf ?? schema.oneOf) return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(createChild));
  if (schema.allOf)
    return fc.tuple(...schema.allOf.map(createChild)).map((parts) => Object.assign({}, ...parts));
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => createChild({ ...schema, type })));

  switch (schema.type) {
    case 'object': {
      const members = Object.entries(schema.properties ?? {}).map(([name, child]) => [
        name,
        createChild(child),
      ]);
      return fc.record(Object.fromEntries(members), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items), { minLength: schema.minItems, maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, knownIds);
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'number':
      return fc.double({ min: schema.minimum, max: schema.maximum, noNaN: true, noDefaultInfinity: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}
