import fc from 'fast-check';
import proto from 'sparkplug-payload/lib/sparkplugPayloadProto.js';
import { expect, test } from 'vitest';
import {
  createMetricDecoder,
  encodeMetricValue,
} from '../../../../src/drivers/mqtt/sparkplug/metricValues.js';
import { decodePayload, encodePayload } from '../../../../src/drivers/mqtt/sparkplug/sparkplugPayload.js';
import { createDriverTag } from '../../../support/createDriverTag.js';
import { DATATYPES, type TahuMetric } from './EdgeNode.js';

const { Payload } = proto.org.eclipse.tahu.protobuf;
const tag = createDriverTag();

function decodeMetric(datatype: number, metric: TahuMetric) {
  const payload = decodePayload(Buffer.from(Payload.encode({ metrics: [metric] }).finish()));
  return payload?.metrics.map((decoded) => createMetricDecoder(tag, datatype)(decoded, undefined))[0];
}

test.each([
  ['int8', { intValue: 244 }, -12],
  ['int16', { intValue: 65_524 }, -12],
  ['int16', { intValue: 4_294_967_284 }, -12],
  ['int32', { intValue: 0 }, 0],
  ['int64', { longValue: 2 ** 40 }, 2 ** 40],
  ['uint32', { intValue: 4_294_967_284 }, 4_294_967_284],
  ['uint32', { longValue: 4_294_967_284 }, 4_294_967_284],
  ['uint64', { longValue: 2 ** 63 }, 2 ** 63],
  ['float', { floatValue: 5.8 }, 5.8],
] as const)('reads %s %j as %d', (type, metric, value) => {
  expect(decodeMetric(DATATYPES[type], metric)).toMatchObject({ value, quality: 'good' });
});

test.each([
  ['double', {}],
  ['double', { isNull: true, doubleValue: 0 }],
  ['double', { doubleValue: Number.NaN }],
  ['double', { doubleValue: 1, properties: { keys: ['Quality'], values: [{ type: 3, intValue: 500 }] } }],
  ['string', { stringValue: '1' }],
] as [keyof typeof DATATYPES, TahuMetric][])('marks %s %j bad', (type, metric) => {
  expect(decodeMetric(DATATYPES[type], metric)).toMatchObject({ quality: 'bad' });
});

test.each(['int8', 'int16', 'int32', 'int64', 'float', 'double'] as const)(
  'reads back −12 written as %s',
  (type) => {
    const datatype = DATATYPES[type];

    const bytes = encodePayload({ metrics: [encodeMetricValue(tag, -12, datatype)] });

    expect(decodeMetric(datatype, Payload.decode(bytes).metrics[0])).toMatchObject({ value: -12 });
  },
);

test('refuses a value that the metric’s type cannot hold', () => {
  expect(() => encodeMetricValue(tag, 200, DATATYPES.int8)).toThrow('from -128 to 127');
});

test('never throws for a payload with corrupted bytes', () => {
  const properties = { keys: ['Quality'], values: [{ intValue: 192 }] };
  const metrics = [{ name: 'a', alias: 1, datatype: 4, longValue: 5, properties }, { floatValue: 1 }];
  const validBytes = Payload.encode({ timestamp: 1, seq: 1, metrics }).finish();
  const corruption = fc.tuple(fc.nat(validBytes.length - 1), fc.nat(255));
  fc.assert(
    fc.property(fc.array(corruption, { maxLength: 4 }), (corruptions) => {
      const bytes = Buffer.from(validBytes);
      for (const [index, byte] of corruptions) bytes[index] = byte;
      for (const metric of decodePayload(bytes)?.metrics ?? [])
        createMetricDecoder(tag, metric.datatype)(metric, undefined);
    }),
    { numRuns: 2000 },
  );
});
