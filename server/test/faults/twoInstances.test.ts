import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ServerProcess } from '../support/ServerProcess.js';
import { startModbusPlant } from '../support/startModbusPlant.js';
import { startTestServer } from '../support/startTestServer.js';

const TAKEOVER_LIMIT_MS = 10_000;

/** A child process is active, and the in-process server is its standby. */
async function arrangeTwoInstances() {
  const standby = await startTestServer();
  const plant = await startModbusPlant(standby);
  const operator = await standby.createUserWithRole('operator', plant.site);
  await standby.suspend();
  const active = await ServerProcess.start({ ...standby.environment, PORT: '0' });
  onTestFinished(async () => void (await active.stop('SIGKILL')));
  await standby.resume();

  function sendCommandToStandby() {
    const expiresAt = new Date(Date.now() + 5000).toISOString();
    return operator.api
      .post('/commands')
      .send({ id: randomUUID(), tagId: plant.setpointTag.id, requested: 40, previous: 30, expiresAt });
  }
  const getSetpointOnStandby = async () =>
    (await operator.api.get(`/tags/${plant.setpointTag.id}`)).body.latestReading?.value;
  return { ...plant, active, sendCommandToStandby, getSetpointOnStandby };
}

describe('the standby', () => {
  test('polls no device', async () => {
    const { simulator } = await arrangeTwoInstances();
    simulator.requests.length = 0;

    await expect.poll(() => simulator.requests.length).toBeGreaterThan(10);

    expect(simulator.server.connectionCount).toBe(1);
  });

  test('writes to no device', async () => {
    const { simulator, sendCommandToStandby } = await arrangeTwoInstances();

    const { status } = await sendCommandToStandby();

    expect({ status, writes: simulator.writes }).toEqual({ status: 503, writes: [] });
  });

  test.each(['SIGKILL', 'SIGSTOP'] as const)(
    'reads and writes within 10 s of %s to the active instance',
    async (signal) => {
      const { simulator, active, sendCommandToStandby, getSetpointOnStandby } = await arrangeTwoInstances();

      active.child.kill(signal);
      await expect.poll(getSetpointOnStandby, { timeout: TAKEOVER_LIMIT_MS }).toBe(30);
      await sendCommandToStandby();

      await expect.poll(() => simulator.writes).toHaveLength(1);
    },
  );
});
