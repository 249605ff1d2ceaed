import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { startGateway } from '../support/startGateway.js';
import { startLoadedPlant, TAG_COUNT } from './startLoadedPlant.js';

describe('SIGTERM under load', () => {
  test('stores every reading that had arrived', async () => {
    const { publishRounds, watchRounds, countStoredReadings, moveToChildProcess } = await startLoadedPlant();
    const serverProcess = await moveToChildProcess();
    const { waitForRound } = await watchRounds();
    const roundCount = await publishRounds(21);
    await waitForRound(roundCount);

    const exitCode = await serverProcess.stop('SIGTERM');

    expect({ exitCode, storedCount: await countStoredReadings() }).toEqual({
      exitCode: 0,
      storedCount: roundCount * TAG_COUNT,
    });
  });
});

describe('SIGKILL under load', () => {
  test('leaves every round up to the last flush, without a gap', async () => {
    const { tags, operator, publishRounds, countStoredReadings, moveToChildProcess, resumeInProcess } =
      await startLoadedPlant();
    const serverProcess = await moveToChildProcess();
    const flushedRoundCount = await publishRounds(10);
    await expect.poll(countStoredReadings).toBe(flushedRoundCount * TAG_COUNT);
    await publishRounds(10);

    await serverProcess.stop('SIGKILL');

    await resumeInProcess();
    const range = {
      from: new Date(Date.now() - 3_600_000).toISOString(),
      to: new Date().toISOString(),
      interval: 'raw',
    };
    const { items } = (await operator.api.get(`/tags/${tags[0].id}/readings`).query(range)).body;
    expect(items.length).toBeGreaterThanOrEqual(flushedRoundCount);
    expect(items.map(({ value }) => value)).toEqual(items.map((_item, index) => index + 1));
    expect(await countStoredReadings()).toBe(items.length * TAG_COUNT);
  });

  test('loses no gateway reading that got a 2xx response, and stores each resent batch once', async () => {
    const { server, device, countStoredReadings, moveToChildProcess, resumeInProcess } =
      await startLoadedPlant();
    const gatewayDevice = await server.createDevice(
      { id: device.sectionId, siteId: device.siteId },
      { name: 'Gateway' },
    );
    await server.createTag(gatewayDevice, { address: 'flow' });
    const gateway = await startGateway(server, gatewayDevice);
    const serverProcess = await moveToChildProcess();
    const batchIds = Array.from({ length: 200 }, (_unused, index) => `batch-${index}`);
    const sendBatch = (batchId) => gateway.sendReadings([{ address: 'flow', value: 1 }], batchId);

    const unansweredIds = new Set(batchIds);
    await Promise.allSettled(
      batchIds.map(async (batchId) => {
        await sendBatch(batchId);
        unansweredIds.delete(batchId);
        if (unansweredIds.size === 150) await serverProcess.stop('SIGKILL');
      }),
    );
    await resumeInProcess();
    for (const batchId of unansweredIds) await sendBatch(batchId);

    expect(await countStoredReadings()).toBe(batchIds.length);
  });

  test(
    'neither loses nor doubles a reading in the middle of the minute job',
    { timeout: 150_000 },
    async () => {
      const { server, database, publishRounds, countStoredReadings, moveToChildProcess, resumeInProcess } =
        await startLoadedPlant();
      const countWaitingLocks = async () =>
        (
          await sql`select from pg_locks where relation = 'reading_rollups'::regclass and not granted
                 and database = (select oid from pg_database where datname = current_database())`.execute(
            database,
          )
        ).rows.length;
      const serverProcess = await moveToChildProcess();

      // The job has deleted its batches by the time it waits for this lock.
      const roundCount = await database.transaction().execute(async (transaction) => {
        await sql`lock table reading_rollups in exclusive mode`.execute(transaction);
        await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
        const publishedRoundCount = await publishRounds(10);
        await expect.poll(countStoredReadings).toBe(publishedRoundCount * TAG_COUNT);
        await expect.poll(countWaitingLocks, { timeout: 90_000 }).toBe(1);
        await serverProcess.stop('SIGKILL');
        return publishedRoundCount;
      });
      await resumeInProcess();
      server.clock.advanceTime(60_000);
      await server.services.history.moveClosedMinutes();

      expect(await database.selectFrom('readingBatches').select('id').execute()).toEqual([]);
      expect(await countStoredReadings()).toBe(roundCount * TAG_COUNT);
    },
  );
});
