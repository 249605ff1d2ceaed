import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { insertBatchId } from '../../../src/drivers/httpGateway/gatewayQueries.js';
import { flushAlarms, HIGH_THRESHOLD } from '../../support/alarmFixtures.js';
import { editTag } from '../../support/deviceActions.js';
import { dropNextCommitResponse } from '../../support/dropNextCommitResponse.js';
import type { TestServer } from '../../support/TestServer.js';
import { startGatewayPlant } from './startGatewayPlant.js';

const HIGH_PRESSURE = { address: 'pressure', value: 6.3 };

/** Runs `action` while the batch that `sendBatch` sends is waiting for a table lock. */
async function runWhileStoring(server: TestServer, sendBatch: () => Promise<unknown>, action: () => unknown) {
  const { database } = server.services;
  const waitingLocks = sql`
    select from pg_locks where relation = 'gateway_batches'::regclass and not granted
      and database = (select oid from pg_database where datname = current_database())`;
  const { response } = await database.transaction().execute(async (transaction) => {
    await sql`lock table gateway_batches`.execute(transaction);
    const response = sendBatch();
    await expect.poll(async () => (await waitingLocks.execute(transaction)).rows.length).toBe(1);
    await action();
    return { response };
  });
  await response;
}

test('raises the alarm of a batch whose commit’s response was lost', async () => {
  const { server, gateway, site } = await startGatewayPlant({ thresholds: [HIGH_THRESHOLD] });
  dropNextCommitResponse(server.services.database);
  await expect(gateway.sendReadings([HIGH_PRESSURE], 'batch-1')).rejects.toThrow('503');

  await gateway.sendReadings([HIGH_PRESSURE], 'batch-1');

  await flushAlarms(server);
  expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([{ level: 'H', value: 6.3 }]);
});

test('keeps values live while the database is unreachable', async () => {
  const { server, gateway, tag } = await startGatewayPlant({}, { hasDatabaseProxy: true });
  server.databaseProxy.disconnectLink();

  await expect(gateway.sendReadings([HIGH_PRESSURE])).rejects.toThrow('503');

  expect(server.services.telemetry.getLatestReading(tag)?.value).toBe(6.3);
});

test('does not let a batch that is resent after an outage replace a newer live value', async () => {
  const { server, gateway, tag } = await startGatewayPlant({}, { hasDatabaseProxy: true });
  server.databaseProxy.disconnectLink();
  await expect(gateway.sendReadings([HIGH_PRESSURE], 'batch-1')).rejects.toThrow('503');
  server.databaseProxy.restoreLink();
  await gateway.sendReadings([{ address: 'pressure', value: 5 }], 'batch-2');

  await gateway.sendReadings([HIGH_PRESSURE], 'batch-1');

  expect(server.services.telemetry.getLatestReading(tag)?.value).toBe(5);
});

test('applies a scale that was edited while the batch was being stored', async () => {
  const { server, gateway, tag } = await startGatewayPlant();

  await runWhileStoring(
    server,
    () => gateway.sendReadings([HIGH_PRESSURE]),
    () => editTag(server, tag, { options: { scale: 10 } }),
  );

  expect(server.services.telemetry.getLatestReading(tag)?.value).toBe(63);
});

test('raises the alarm of a batch that was being stored at shutdown', async () => {
  const { server, gateway, site } = await startGatewayPlant({ thresholds: [HIGH_THRESHOLD] });
  let shutdown: Promise<void> | undefined;

  await runWhileStoring(
    server,
    () => Promise.allSettled([gateway.sendReadings([HIGH_PRESSURE])]),
    async () => {
      const stopBatches = vi.spyOn(server.services.gatewayBatches, 'stop');
      shutdown = server.suspend();
      await expect.poll(() => stopBatches).toHaveBeenCalled();
    },
  );
  await shutdown;

  await server.resume();
  expect(server.services.alarms.listOpenAlarms(site.id)).toMatchObject([{ level: 'H', value: 6.3 }]);
});

test('does not let a batch that was stored slowly replace the live value of the next one', async () => {
  const { server, gateway, device, tag } = await startGatewayPlant();
  const { database, telemetry } = server.services;
  const stampReadings = vi.spyOn(telemetry, 'stampReadings');
  // An uncommitted row with the same id holds up the first batch alone.
  const blocker = await database.startTransaction().execute();
  await insertBatchId(blocker, { deviceId: device.id, batchId: 'batch-1', receivedAt: new Date() });
  const firstResponse = gateway.sendReadings([{ address: 'pressure', value: 5 }], 'batch-1');
  await expect.poll(() => stampReadings).toHaveBeenCalled();
  const secondResponse = gateway.sendReadings([HIGH_PRESSURE], 'batch-2');
  await expect.poll(() => database.selectFrom('gatewayBatches').select('batchId').execute()).toHaveLength(1);

  await blocker.rollback().execute();

  await Promise.all([firstResponse, secondResponse]);
  expect(telemetry.getLatestReading(tag)?.value).toBe(6.3);
});

test('makes a batch live after 10 s while it is still being stored', async () => {
  const { server, gateway, tag } = await startGatewayPlant();

  await runWhileStoring(
    server,
    () => gateway.sendReadings([HIGH_PRESSURE]),
    async () => {
      server.clock.advanceTime(10_000);

      await expect.poll(() => server.services.telemetry.getLatestReading(tag)?.value).toBe(6.3);
    },
  );
});
