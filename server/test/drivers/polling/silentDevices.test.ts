import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { DriverTag } from '../../../src/drivers/driver.js';
import { createPolledDriver } from '../../../src/drivers/polling/createPolledDriver.js';
import type { PolledProtocol } from '../../../src/drivers/polling/PolledProtocol.js';
import { systemClock } from '../../../src/runtime/clock.js';
import { createLogger } from '../../../src/runtime/logger.js';
import type { DriverReading } from '../../../src/telemetry/reading.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const RESPONSE_TIME_MS = 10;

/** A host whose devices read all their tags in one request, and ignore one that has a silent device or address. */
function createHost() {
  const silentIds = new Set<string>();
  const requests: string[][] = [];
  const waitForResponse = (ids: string[]) =>
    new Promise<void>((resolve) => {
      if (!ids.some((id) => silentIds.has(id))) setTimeout(resolve, RESPONSE_TIME_MS);
    });
  const protocol: PolledProtocol<object> = {
    maxUnansweredCount: 3,
    getLinkKey: () => 'host',
    openSession: async () => ({}),
    planReads: (device, tags) => [
      {
        tags,
        async readTags() {
          requests.push(tags.map(({ id }) => id));
          await waitForResponse([device.id, ...tags.map(({ id }) => id)]);
          return tags.map(({ id }) => ({ tagId: id, value: 1, quality: 'good' }));
        },
      },
    ],
    probeDevice: (_session, device) => waitForResponse([device.id]),
    writeTag: (_session, device) => waitForResponse([device.id]),
    inspectTag: async () => ({ value: null }),
  };
  const driver = createPolledDriver(protocol, { clock: systemClock, logger: createLogger('silent') });

  async function connectDevice(id: string, tagCount: number) {
    const tags: DriverTag[] = Array.from({ length: tagCount }, (_, index) => ({
      id: `${id}/${index}`,
      address: String(index),
      dataType: 'number',
      writable: true,
      options: {},
    }));
    const latestReadings = new Map<string, DriverReading>();
    const responseTimesMs: number[] = [];
    const onOffline = vi.fn();
    const connection = await driver.connectDevice({
      device: { id, driver: 'modbus', address: 'host', options: {} },
      endpoint: { host: 'host', port: 502 },
      listener: {
        onReadings: (readings) => readings.forEach((reading) => latestReadings.set(reading.tagId, reading)),
        onOnline: () => responseTimesMs.push(Date.now()),
        onOffline,
        onConnectionLost: onOffline,
      },
    });
    await connection.streamReadings(tags);
    const listTagIds = (quality: DriverReading['quality']) =>
      tags.map((tag) => tag.id).filter((tagId) => latestReadings.get(tagId)?.quality === quality);
    return { connection, tags, latestReadings, responseTimesMs, onOffline, listTagIds };
  }
  return { silentIds, requests, connectDevice };
}

test.each([[[0]], [[62]], [[124]], [[3, 90]], [[121, 122, 123, 124]]])(
  'marks only the ignored addresses %j of a device’s one block bad, and stays online',
  async (indexes) => {
    const { silentIds, connectDevice } = createHost();
    for (const index of indexes) silentIds.add(`plc/${index}`);
    const { listTagIds, onOffline } = await connectDevice('plc', 125);

    await vi.advanceTimersByTimeAsync(120_000);

    expect(listTagIds('bad')).toEqual([...silentIds]);
    expect(listTagIds('good')).toHaveLength(125 - indexes.length);
    expect(onOffline).not.toHaveBeenCalled();
  },
);

async function arrangeIgnoredAddress() {
  const host = createHost();
  host.silentIds.add('plc/2');
  const device = await host.connectDevice('plc', 4);
  await vi.advanceTimersByTimeAsync(30_000);
  host.requests.length = 0;
  return { ...host, ...device };
}

test('requests an ignored address alone, and at most twice a minute', async () => {
  const { requests } = await arrangeIgnoredAddress();

  await vi.advanceTimersByTimeAsync(600_000);

  const ignoredRequests = requests.filter((tagIds) => tagIds.includes('plc/2'));
  expect(new Set(ignoredRequests.flat())).toEqual(new Set(['plc/2']));
  expect(ignoredRequests.length).toBeLessThanOrEqual(20);
});

test('reports an ignored address in every poll, so that it shows its cause and is not stale', async () => {
  const { latestReadings } = await arrangeIgnoredAddress();
  latestReadings.clear();

  await vi.advanceTimersByTimeAsync(4000);

  expect(latestReadings.get('plc/2')).toMatchObject({ cause: expect.stringContaining('this address') });
});

test('makes an ignored address good again once the device serves it', async () => {
  const { silentIds, listTagIds } = await arrangeIgnoredAddress();

  silentIds.clear();
  await vi.advanceTimersByTimeAsync(35_000);

  expect(listTagIds('good')).toHaveLength(4);
});

test('sends a write that waited behind the request for an ignored address', async () => {
  const { requests, connection, tags } = await arrangeIgnoredAddress();
  while (!requests.at(-1)?.includes('plc/2')) await vi.advanceTimersToNextTimerAsync();

  const outcome = connection.writeValue({ commandId: 'id', tag: tags[0], value: 1, deadlineMs: Infinity });
  await vi.advanceTimersByTimeAsync(3000);

  expect(await outcome).toEqual({ status: 'accepted' });
});

test('takes a device with an ignored address offline when it falls silent', async () => {
  const { silentIds, onOffline } = await arrangeIgnoredAddress();

  silentIds.add('plc');
  await vi.advanceTimersByTimeAsync(12_000);

  expect(onOffline).toHaveBeenCalled();
});

test('neither splits a block nor marks a tag bad during an outage', async () => {
  const { silentIds, requests, connectDevice } = createHost();
  const { listTagIds } = await connectDevice('plc', 8);
  silentIds.add('plc');
  await vi.advanceTimersByTimeAsync(120_000);
  const badTagIds = listTagIds('bad');

  silentIds.clear();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(badTagIds).toEqual([]);
  expect(requests.at(-1)).toHaveLength(8);
});

test('keeps polling a unit that has answered since eight others fell silent, within 5 s', async () => {
  const { silentIds, connectDevice } = createHost();
  const silentUnitIds = Array.from({ length: 8 }, (_, index) => `unit${index}`);
  const { responseTimesMs } = await connectDevice('healthy', 1);
  for (const id of silentUnitIds) await connectDevice(id, 1);
  await vi.advanceTimersByTimeAsync(5500);

  for (const id of silentUnitIds) silentIds.add(id);
  await vi.advanceTimersByTimeAsync(60_000);

  const gapsMs = responseTimesMs.slice(1).map((timeMs, index) => timeMs - responseTimesMs[index]);
  expect(Math.max(...gapsMs)).toBeLessThanOrEqual(5000);
});
