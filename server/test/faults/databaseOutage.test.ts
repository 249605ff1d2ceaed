import { describe, expect, test } from 'vitest';
import { startLoadedPlant, TAG_COUNT } from './startLoadedPlant.js';

const ROUNDS_IN_TEN_SECONDS = 100;
const ALARM_COUNT = 20;

/** A plant under load with one watching client, at the moment PostgreSQL becomes unreachable. */
async function arrangeOutage() {
  const plant = await startLoadedPlant({ hasDatabaseProxy: true });
  const watcher = await plant.watchRounds();
  await plant.publishRounds(10);
  plant.server.databaseProxy.disconnectLink();
  return { ...plant, ...watcher };
}

describe('a database outage under load', { timeout: 150_000 }, () => {
  test('is reported to clients by the heartbeat', async () => {
    const { socket, publishRounds } = await arrangeOutage();

    await publishRounds(10);

    await expect.poll(() => socket.listMessages('heartbeat').at(-1)?.isDatabaseAvailable).toBe(false);
  });

  test('leaves values live after 30 s', async () => {
    const { socket, publishRounds } = await arrangeOutage();

    const roundCount = await publishRounds(3 * ROUNDS_IN_TEN_SECONDS);

    await expect.poll(() => socket.listReadings().at(-1)?.value).toBe(roundCount);
  });

  test('loses no reading and no alarm in 30 s', async () => {
    const { server, database, socket, publishRounds, countStoredReadings } = await arrangeOutage();
    await publishRounds(ROUNDS_IN_TEN_SECONDS);
    await publishRounds(ROUNDS_IN_TEN_SECONDS, ALARM_COUNT);
    await publishRounds(ROUNDS_IN_TEN_SECONDS);

    server.databaseProxy.restoreLink();
    const roundCount = await publishRounds(10);

    await expect.poll(countStoredReadings).toBe(roundCount * TAG_COUNT);
    await expect.poll(() => socket.listMessages('alarm.cleared').length).toBe(ALARM_COUNT);
    expect(await database.selectFrom('alarms').select('id').execute()).toHaveLength(ALARM_COUNT);
  });
});
