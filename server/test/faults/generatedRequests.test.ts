import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { arrangeSamplePlant } from '../support/samples/arrangeSamplePlant.js';
import { createSchemaArbitrary, malformedValueArbitrary } from '../support/samples/createSchemaArbitrary.js';
import {
  createSampleRequest,
  needsDeviceKey,
  OPERATIONS,
  sendOperation,
} from '../support/samples/operations.js';

const REQUEST_COUNT = 60;
/** A generated host name would make the server open a connection, and a wait would stall the test. */
const FIXED_FIELDS = {
  createDevice: ['protocol', 'address'],
  updateDevice: ['protocol', 'address'],
  testConnection: ['address'],
  pollGatewayCommands: ['waitSeconds'],
};

function getBodySchema(operation) {
  return operation.requestBody?.content['application/json']?.schema;
}

function getQuerySchema(operation) {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  };
}

/** Replaces the value at one path, which `selectors` choose. */
function replaceNestedValue(value, [selector, ...selectors], replacement) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (selector === undefined || keys.length === 0) return replacement;
  const key = keys[selector % keys.length];
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaceNestedValue(value[key], selectors, replacement),
  });
}

/** The valid sample, with a few fields generated from the schema, and in half the cases one malformed value. */
function createFieldsArbitrary(schema, sample, fixedNames, knownIds) {
  const generatedFields = createSchemaArbitrary(schema, knownIds).chain((fields) =>
    fc.subarray(Object.entries(fields)),
  );
  const corruption = fc.option(
    fc.tuple(fc.array(fc.nat(), { minLength: 1, maxLength: 3 }), malformedValueArbitrary),
    { freq: 2 },
  );
  const fixedFields = Object.fromEntries(
    fixedNames.filter((name) => name in sample).map((name) => [name, sample[name]]),
  );
  return fc.tuple(generatedFields, corruption).map(([entries, corrupted]) => {
    const fields = { ...sample, ...Object.fromEntries(entries) };
    return {
      ...(corrupted && Object.keys(fields).length > 0 ? replaceNestedValue(fields, ...corrupted) : fields),
      ...fixedFields,
    };
  });
}

function createRequestArbitrary(operation, sample, knownIds) {
  const fixedNames = FIXED_FIELDS[operation.operationId] ?? [];
  const bodySchema = getBodySchema(operation);
  const fileArbitrary = fc.string({ unit: 'binary' }).map((text) => `${sample.body}${text}`);
  return fc.record({
    params: fc.oneof(
      { weight: 8, arbitrary: fc.constant(sample.params) },
      fc
        .constantFrom(...knownIds, '%', '%00', '1')
        .map((id) => Object.fromEntries(Object.keys(sample.params).map((name) => [name, id]))),
    ),
    query: createFieldsArbitrary(getQuerySchema(operation), sample.query ?? {}, fixedNames, knownIds).map(
      (fields) =>
        Object.fromEntries(
          Object.entries(fields).map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]),
        ),
    ),
    body: bodySchema
      ? createFieldsArbitrary(bodySchema, sample.body ?? {}, fixedNames, knownIds)
      : sample.body
        ? fileArbitrary
        : fc.constant(undefined),
  });
}

describe('requests generated from openapi.json', () => {
  test.each(OPERATIONS)('never make $method $path return 500', async (operation) => {
    const { server, plant, createOwner } = await arrangeSamplePlant();
    const caller = await createOwner();
    const token = needsDeviceKey(operation) ? plant.gatewayKey : caller.accessToken;
    const sample = await createSampleRequest(plant, operation, caller);

    const property = fc.asyncProperty(
      createRequestArbitrary(operation, sample, Object.values(plant.ids)),
      async (request) => {
        expect((await sendOperation(server.url, operation, request, token)).status).toBeLessThan(500);
      },
    );

    await fc.assert(property, { numRuns: REQUEST_COUNT, endOnFailure: true });
  });
});
