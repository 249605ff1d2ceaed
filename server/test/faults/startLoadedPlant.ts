import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { MqttBroker } from '../../dev/plant/MqttBroker.js';
import { createDatabase, createPool } from '../../src/database/database.js';
import { createLogger } from '../../src/runtime/logger.js';
import { countStoredReadings } from '../support/countStoredReadings.js';
import { ServerProcess } from '../support/ServerProcess.js';
import { startTestServer } from '../support/startTestServer.js';
import type { TestServerOptions } from '../support/TestServer.js';

export const TAG_COUNT = 200;
const ROUND_INTERVAL_MS = 100;
const HIGH_LIMIT = 1e9;

/** 200 tags in one MQTT message. A round gives every tag one reading, whose value is the round's number. */
export async function startLoadedPlant(options?: TestServerOptions) {
  const broker = new MqttBroker();
  await broker.start();
  onTestFinished(() => broker.stop());
  const server = await startTestServer(options);
  // Independent of the server under test, which may be stopped, killed or disconnected.
  const database = createDatabase(createPool(server.database.url, createLogger('silent')));
  onTestFinished(() => database.destroy());

  const site = await server.createSite();
  const device = await server.createDevice(await server.createSection(site), {
    protocol: 'mqtt',
    address: broker.address,
  });
  const tags = await server.createTags(
    device,
    Array.from({ length: TAG_COUNT }, (_unused, index) => ({
      name: `Tag ${index}`,
      address: 'load',
      options: { valuePath: `$[${index}]` },
      thresholds: [{ level: 'H' as const, limit: HIGH_LIMIT, severity: 'critical' as const }],
    })),
  );
  const operator = await server.createUserWithRole('operator', site);
  const waitForSubscription = () => expect.poll(() => broker.subscribedTopics.has('load')).toBe(true);
  await waitForSubscription();

  let roundCount = 0;

  /** The first `alarmingTagCount` tags get a value above their limit instead. */
  function publishRound(alarmingTagCount = 0) {
    roundCount += 1;
    return broker.publishMessage(
      'load',
      JSON.stringify(tags.map((_tag, index) => (index < alarmingTagCount ? HIGH_LIMIT * 2 : roundCount))),
    );
  }

  /** At 2,000 readings a second. Resolves with the last round's number. */
  async function publishRounds(count: number, alarmingTagCount = 0) {
    for (let index = 0; index < count; index++) {
      await sleep(ROUND_INTERVAL_MS);
      await publishRound(alarmingTagCount);
    }
    return roundCount;
  }

  /** Watches the last tag, which never alarms. */
  async function watchRounds() {
    const socket = await operator.connectSocket();
    await socket.subscribeToSite(site.id, [tags[TAG_COUNT - 1].id]);
    const waitForRound = (round: number) =>
      socket.waitForMessage('reading', ({ readings }) => readings[0].value === round);
    return { socket, waitForRound };
  }

  /** Replaces the in-process server with the production entry, on the same data and port. */
  async function moveToChildProcess() {
    await server.suspend();
    broker.subscribedTopics.clear();
    const serverProcess = await ServerProcess.start(server.environment);
    onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
    await waitForSubscription();
    return serverProcess;
  }

  /** It starts as the standby if PostgreSQL has not yet noticed that the killed process is gone. */
  async function resumeInProcess() {
    await server.resume();
    await expect.poll(async () => (await server.api.get('/health')).status).toBe(200);
  }

  return {
    server,
    database,
    site,
    device,
    tags,
    operator,
    publishRounds,
    watchRounds,
    countStoredReadings: () => countStoredReadings(database),
    moveToChildProcess,
    resumeInProcess,
  };
}
