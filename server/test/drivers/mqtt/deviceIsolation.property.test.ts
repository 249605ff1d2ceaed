import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PAYLOAD_BYTES } from '../../../src/drivers/mqtt/limits.js';
import { waitForValue } from '../../support/waitForDevice.js';
import { DATATYPES, EdgeNode, SPARKPLUG_OPTIONS } from './sparkplug/EdgeNode.js';
import { startMqttPlant } from './startMqttPlant.js';

const RUN_COUNT = 60;
const NESTING_DEPTH = 100_000;
const EXTREME_PAYLOADS = [
  Buffer.alloc(0),
  Buffer.alloc(MAX_PAYLOAD_BYTES + 1, '1'),
  Buffer.alloc(MAX_PAYLOAD_BYTES, '1'),
  Buffer.from('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
];

const payloadArbitrary = fc
  .oneof(fc.uint8Array({ maxLength: 200 }), fc.string({ unit: 'binary' }), fc.json())
  .map((content) => Buffer.from(content));

const metricArbitrary = fc.record(
  {
    name: fc.constantFrom('Level', 'bdSeq', '__proto__', ''),
    alias: fc.nat(2),
    datatype: fc.nat(40),
    timestamp: fc.maxSafeNat(),
    isNull: fc.boolean(),
    isHistorical: fc.boolean(),
    intValue: fc.nat(),
    doubleValue: fc.double(),
    stringValue: fc.string(),
  },
  { requiredKeys: [] },
);

/** An observed device, and a section for the device that receives the generated payloads, on one broker. */
async function startObservedPlant() {
  const plant = await startMqttPlant([{ name: 'Counter', address: 'counter' }]);
  const { server, broker, device, tags } = plant;
  const section = await server.createSection({ id: device.siteId }, 'Other');
  let counter = 0;

  async function expectNextReading() {
    counter += 1;
    await broker.publishMessage('counter', String(counter));
    await expect
      .poll(() => server.services.telemetry.getLatestReading(tags[0]), { interval: 5 })
      .toMatchObject({ value: counter, quality: 'good' });
    expect(server.services.deviceStatuses.getStatus(device.id).state).toBe('online');
  }
  return { ...plant, section, expectNextReading };
}

test('no MQTT payload for one device stalls another', async () => {
  const { server, broker, address, section, expectNextReading } = await startObservedPlant();
  const device = await server.createDevice(section, { protocol: 'mqtt', address });
  const [plainTag] = await server.createTags(device, [
    { name: 'Plain', address: 'generated' },
    { name: 'Member', address: 'generated', options: { valuePath: '$.value' } },
    { name: 'Filtered', address: 'generated', options: { valuePath: "$.values[?@.id == 'a'].v" } },
  ]);
  await expect.poll(() => broker.subscribedTopics.has('generated')).toBe(true);

  await fc.assert(
    fc.asyncProperty(payloadArbitrary, async (payload) => {
      await broker.publishMessage('generated', payload);
      await expectNextReading();
    }),
    { numRuns: RUN_COUNT, examples: EXTREME_PAYLOADS.map((payload) => [payload]), endOnFailure: true },
  );

  // Messages arrive in order, so this reading shows that every generated payload was decoded.
  await broker.publishMessage('generated', '4242.5');
  await waitForValue(server, plainTag, 4242.5);
  await expectNextReading();
});

test('no Sparkplug B payload for one device stalls another', async () => {
  const { server, broker, address, section, expectNextReading } = await startObservedPlant();
  const level = { name: 'Level', alias: 1, datatype: DATATYPES.int32 };
  const edgeNode = new EdgeNode(broker, [{ ...level, intValue: 64 }]);
  const device = await server.createDevice(section, {
    protocol: 'mqtt',
    address,
    options: SPARKPLUG_OPTIONS,
  });
  const levelTag = await server.createTag(device, { name: 'Level', address: 'Level' });
  await waitForValue(server, levelTag, 64);
  const topicArbitrary = fc.constantFrom('NBIRTH/Edge', 'NDEATH/Edge', 'DBIRTH/Edge/Pump', 'DDATA/Edge/Pump');
  const contentArbitrary = fc.oneof(payloadArbitrary, fc.array(metricArbitrary));

  await fc.assert(
    fc.asyncProperty(topicArbitrary, contentArbitrary, async (topicSuffix, content) => {
      // Without a current birth, the driver discards data messages before it decodes their metrics.
      await edgeNode.publishBirths();
      if (Array.isArray(content)) await edgeNode.publishMetrics(topicSuffix, content);
      else await broker.publishMessage(`spBv1.0/Plant/${topicSuffix}`, content);
      await expectNextReading();
    }),
    {
      numRuns: RUN_COUNT,
      examples: EXTREME_PAYLOADS.map((payload) => ['DDATA/Edge/Pump' as const, payload]),
      endOnFailure: true,
    },
  );

  edgeNode.birthMetrics = [{ ...level, intValue: 4242 }];
  await edgeNode.publishBirths();
  await waitForValue(server, levelTag, 4242);
  await expectNextReading();
});
