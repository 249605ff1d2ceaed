import { expect, test } from 'vitest';
import { listStoredValues } from '../../support/recordReadings.js';
import { waitForDeviceState, waitForReading } from '../../support/waitForDevice.js';
import { startGatewayPlant } from './startGatewayPlant.js';

const PRESSURE = { address: 'pressure', value: 6.3 };

test('has committed the readings when it responds', async () => {
  const { server, gateway } = await startGatewayPlant();

  const receipt = await gateway.sendReadings([PRESSURE]);

  expect(receipt).toEqual({ storedCount: 1, isDuplicate: false, unknownAddresses: [] });
  expect(server.services.history.getBufferStatus().bufferedReadingCount).toBe(0);
  expect(await server.services.database.selectFrom('readingBatches').selectAll().execute()).toHaveLength(1);
});

test('stores a batch once when it arrives ten times at once', async () => {
  const { server, gateway, tag } = await startGatewayPlant();

  const receipts = await Promise.all(
    Array.from({ length: 10 }, () => gateway.sendReadings([PRESSURE], 'batch-1')),
  );

  expect(receipts.filter(({ isDuplicate }) => !isDuplicate)).toHaveLength(1);
  expect(await listStoredValues(server, tag)).toEqual([6.3]);
});

test('does not let a resent batch replace a newer live value', async () => {
  const { server, gateway, tag } = await startGatewayPlant();
  await gateway.sendReadings([PRESSURE], 'batch-1');
  await gateway.sendReadings([{ address: 'pressure', value: 5 }], 'batch-2');

  await gateway.sendReadings([PRESSURE], 'batch-1');

  expect(server.services.telemetry.getLatestReading(tag)?.value).toBe(5);
});

test('names unknown addresses and stores the rest', async () => {
  const { gateway } = await startGatewayPlant();

  const receipt = await gateway.sendReadings([{ address: 'presure', value: 1 }, PRESSURE]);

  expect(receipt).toMatchObject({ storedCount: 1, unknownAddresses: ['presure'] });
});

test('does not store a reading for another device’s tag', async () => {
  const { server, gateway, section } = await startGatewayPlant();
  const otherDevice = await server.createDevice(section, { name: 'Other gateway' });
  await server.createTag(otherDevice, { address: 'level' });

  const receipt = await gateway.sendReadings([{ address: 'level', value: 1 }]);

  expect(receipt).toMatchObject({ storedCount: 0, unknownAddresses: ['level'] });
});

test('scales a raw value without binary residue', async () => {
  const { server, gateway, tag } = await startGatewayPlant({ options: { scale: 0.1 } });

  await gateway.sendReadings([{ address: 'pressure', value: 58 }]);

  expect(await waitForReading(server, tag)).toMatchObject({ value: 5.8, quality: 'good' });
});

test('keeps the value of a reading that the gateway reports as bad', async () => {
  const { server, gateway, tag } = await startGatewayPlant();

  await gateway.sendReadings([{ ...PRESSURE, quality: 'bad' }]);

  expect(await waitForReading(server, tag)).toMatchObject({ value: 6.3, quality: 'bad' });
});

test('stores 10,000 readings from one request', async () => {
  const { gateway } = await startGatewayPlant();

  const receipt = await gateway.sendReadings(Array(10_000).fill(PRESSURE));

  expect(receipt.storedCount).toBe(10_000);
});

test('refuses 10,001 readings and stores none', async () => {
  const { server, gateway, tag } = await startGatewayPlant();

  const sending = gateway.sendReadings(Array(10_001).fill(PRESSURE));

  await expect(sending).rejects.toThrow(/413.*at most 10,000/);
  expect(await listStoredValues(server, tag)).toEqual([]);
});

test('returns 503 while the database is unreachable, and stores the batch when it is resent', async () => {
  const { server, gateway, tag } = await startGatewayPlant({}, { hasDatabaseProxy: true });
  server.databaseProxy.disconnectLink();
  await expect(gateway.sendReadings([PRESSURE], 'batch-1')).rejects.toThrow('503');

  server.databaseProxy.restoreLink();
  await gateway.sendReadings([PRESSURE], 'batch-1');

  expect(await listStoredValues(server, tag)).toEqual([6.3]);
});

test('deletes batch ids after seven days, and keeps newer ones', async () => {
  const { server, gateway } = await startGatewayPlant();
  const listBatchIds = () =>
    server.services.database.selectFrom('gatewayBatches').select('batchId').execute();
  await gateway.sendReadings([], 'older');
  server.clock.advanceTime(6 * 24 * 3_600_000);
  await gateway.sendReadings([], 'newer');

  server.clock.advanceTime(25 * 3_600_000);

  await expect.poll(listBatchIds).toEqual([{ batchId: 'newer' }]);
});

test('goes offline after 60 s of silence, and online with the next call', async () => {
  const { server, gateway, device } = await startGatewayPlant();

  server.clock.advanceTime(60_000);
  const status = await waitForDeviceState(server, device, 'offline');
  await gateway.sendReadings([PRESSURE]);

  expect(status).toMatchObject({ cause: expect.stringContaining('isn’t calling the server') });
  expect(server.services.deviceStatuses.getStatus(device.id).state).toBe('online');
});
