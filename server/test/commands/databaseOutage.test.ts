import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startCommandPlant } from './commandFixtures.js';

async function startProxiedPlant() {
  const plant = await startCommandPlant({ hasDatabaseProxy: true });
  const { databaseProxy, services } = plant.server;
  const setLinkState = async (isUp: boolean) => {
    if (isUp) databaseProxy.restoreLink();
    else databaseProxy.disconnectLink();
    await expect.poll(() => services.plantLock.isHeld()).toBe(isUp);
  };
  return { ...plant, setLinkState };
}

test('refuses a command during an outage, and does not write it afterwards', async () => {
  const { operator, simulator, pumpTag, createRequest, postRequest, setLinkState } =
    await startProxiedPlant();
  await setLinkState(false);
  const request = createRequest(pumpTag, true);

  await postRequest(request).expect(503);

  await setLinkState(true);
  await operator.api.get(`/commands/${request.id}`).expect(404);
  expect(simulator.writes).toEqual([]);
});

test('reports an outcome during an outage, stores it afterwards and leaves the tag unlocked', async () => {
  const plant = await startProxiedPlant();
  const socket = await plant.operator.connectSocket();
  await socket.subscribeToSite(plant.site.id);
  plant.simulator.isIgnoringWrites = true;
  const command = await plant.waitForState(
    await plant.sendCommand(plant.setpointTag, 40, 30),
    'acknowledged',
  );
  await plant.setLinkState(false);

  plant.setSetpoint(40);
  await socket.waitForMessage('command.state', (message) => message.command.state === 'applied');
  await plant.setLinkState(true);

  await expect.poll(plant.listAuditActions).toEqual(['command.sent', 'command.applied']);
  expect(await plant.getCommand(command)).toMatchObject({ state: 'applied' });
  expect(await plant.sendCommand(plant.setpointTag, 50, 40)).toMatchObject({ state: 'pending' });
});

test('fails a command whose commit succeeded unanswered, and leaves the tag unlocked', async () => {
  const plant = await startProxiedPlant();
  const { database } = plant.server.services;
  // Holds the first commit open, so that the link can be disconnected between the request and its response.
  await sql`
    create function delay_commit() returns trigger language plpgsql as 'begin perform pg_sleep(3); return null; end';
    create constraint trigger delay_commit after insert on commands initially deferred
      for each row when (new.requested = '40') execute function delay_commit()
  `.execute(database);
  const selectDelayedSessions = sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;
  const countDelayedSessions = async () => (await selectDelayedSessions.execute(database)).rows.length;
  const request = plant.createRequest(plant.setpointTag, 40, 30);
  const response = Promise.resolve(plant.postRequest(request));
  await expect.poll(countDelayedSessions).toBe(1);

  await plant.setLinkState(false);
  expect((await response).status).toBe(503);
  await plant.setLinkState(true);

  await plant.waitForState(request, 'failed');
  expect(plant.simulator.writes).toEqual([]);
  expect(await plant.sendCommand(plant.setpointTag, 50, 30)).toMatchObject({ state: 'pending' });
});
