import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { TagSeed } from '../../dev/insertPlant.js';
import type { Alarm } from '../../src/alarms/alarmSchemas.js';
import { DEFAULT_COMMUNICATION_RULE } from '../../src/alarms/thresholdSchemas.js';
import { startTestServer } from './startTestServer.js';
import type { TestServer, TestServerOptions, TestUser } from './TestServer.js';

export const HIGH_THRESHOLD = { level: 'H', limit: 6, deadband: 0.2, severity: 'warning' } as const;
export const HIGH_HIGH_THRESHOLD = { level: 'HH', limit: 7, deadband: 0.2, severity: 'critical' } as const;

export async function registerPhone(user: TestUser, token: string = randomUUID()) {
  await user.api.put('/me/phone').send({ token, platform: 'android' }).expect(204);
}

/** Resolves once every transition so far is stored. */
export function flushAlarms(server: TestServer) {
  return server.services.alarms.flushTransitions();
}

/** Resolves once every alarm is stored and every notification job has finished. */
export async function waitForNotifications(server: TestServer) {
  await flushAlarms(server);
  const countJobs = async () =>
    (await sql`select from graphile_worker.jobs`.execute(server.services.database)).rows.length;
  await expect.poll(countJobs, { timeout: 50_000 }).toBe(0);
}

/** The test device is a gateway that never calls, so it goes offline when a test advances the clock. */
async function disableCommunicationAlarm(server: TestServer, device: { id: string; siteId: string }) {
  const communicationRule = JSON.stringify({ ...DEFAULT_COMMUNICATION_RULE, isEnabled: false });
  await server.services.database
    .updateTable('devices')
    .set({ communicationRule })
    .where('id', '=', device.id)
    .execute();
  await server.services.catalog.reloadSite(device.siteId, [device.id]);
}

/** A plant whose tag has H = 6 and HH = 7 unless `tag` says otherwise, and an operator with a phone. */
export async function arrangeAlarmPlant(tag: Partial<TagSeed> = {}, options?: TestServerOptions) {
  const server = await startTestServer(options);
  const plant = await server.createPlant({
    tag: { thresholds: [HIGH_THRESHOLD, HIGH_HIGH_THRESHOLD], ...tag },
  });
  await disableCommunicationAlarm(server, plant.device);
  const operator = await server.createUserWithRole('operator', plant.site);
  await registerPhone(operator);

  /** Oldest first. */
  async function listStoredAlarms(): Promise<Alarm[]> {
    await flushAlarms(server);
    const response = await operator.api.get('/alarms?limit=500').expect(200);
    return response.body.items.reverse();
  }

  /** Publishes the values in order, and gives the stored alarms. */
  function publishValues(...values: (number | boolean)[]) {
    for (const value of values) server.publishValue(plant.tag, value);
    return listStoredAlarms();
  }

  return { server, ...plant, operator, listStoredAlarms, publishValues };
}
