import { expect, test } from 'vitest';
import { startLoadedPlant, TAG_COUNT } from './startLoadedPlant.js';

const ROUNDS_IN_TEN_SECONDS = 100;
const ALARM_COUNT = 20;

test(
  'keeps values live through a 30 s database outage, then stores every reading and alarm',
  { timeout: 150_000 },
  async () => {
    const { server, database, publishRounds, watchRounds, countStoredReadings } = await startLoadedPlant({
      hasDatabaseProxy: true,
    });
    const { socket, waitForRound } = await watchRounds();
    await publishRounds(10);

    server.databaseProxy.disconnectLink();
    await publishRounds(ROUNDS_IN_TEN_SECONDS);
    await publishRounds(ROUNDS_IN_TEN_SECONDS, ALARM_COUNT);
    await waitForRound(await publishRounds(ROUNDS_IN_TEN_SECONDS));
    const lastHeartbeat = socket.listMessages('heartbeat').at(-1);
    server.databaseProxy.restoreLink();
    const roundCount = await publishRounds(10);

    expect(lastHeartbeat).toMatchObject({ isDatabaseAvailable: false });
    await expect.poll(countStoredReadings).toBe(roundCount * TAG_COUNT);
    await expect.poll(() => socket.listMessages('alarm.cleared').length).toBe(ALARM_COUNT);
    expect(await database.selectFrom('alarms').select('id').execute()).toHaveLength(ALARM_COUNT);
  },
);
