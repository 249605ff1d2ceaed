import { describe, expect, onTestFinished, test } from 'vitest';
import { ServerProcess } from '../support/ServerProcess.js';
import { startTestServer } from '../support/startTestServer.js';

async function startSecondInstance(server) {
  const instance = await ServerProcess.start({
    ...server.environment,
    DATABASE_URL: server.database.url,
    PORT: '0',
  });
  onTestFinished(async () => void (await instance.stop('SIGKILL')));
  return instance;
}

const getHealthStatus = async (server) => (await server.api.get('/health')).status;

describe('two instances on one database', () => {
  test('keeps the second one on standby', async () => {
    const standby = await startSecondInstance(await startTestServer());

    const response = await fetch(`${standby.url}/sites`);

    expect([response.status, await response.json()]).toMatchObject([503, { code: 'standby' }]);
  });

  test('hands over when the active instance stops', async () => {
    const server = await startTestServer();
    const standby = await startSecondInstance(server);

    await server.suspend();

    await expect.poll(() => standby.isReady()).toBe(true);
  });

  test('turns an instance into the standby if it was replaced during its outage', async () => {
    const server = await startTestServer({ hasDatabaseProxy: true });
    const standby = await startSecondInstance(server);
    server.databaseProxy.disconnectLink();
    await expect.poll(() => standby.isReady()).toBe(true);

    server.databaseProxy.restoreLink();

    await expect.poll(async () => (await server.api.get('/health')).body.code).toBe('standby');
  });
});

describe('one instance', () => {
  test('keeps its live values across a database outage', async () => {
    const server = await startTestServer({ hasDatabaseProxy: true });
    const { tag } = await server.createPlant();
    server.databaseProxy.disconnectLink();
    await expect.poll(() => getHealthStatus(server)).toBe(503);
    server.publishValue(tag, 4.8);

    server.databaseProxy.restoreLink();
    await expect.poll(() => getHealthStatus(server)).toBe(200);

    expect(server.services.telemetry.getLatestReading(tag)).toMatchObject({ value: 4.8 });
  });
});
