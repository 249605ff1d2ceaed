import { expect, it } from 'vitest';
import { startCommandPlant } from './commandPlant.js';

async function startProxiedPlant() {
  const plant = await startCommandPlant({ hasDatabaseProxy: true });
  const { databaseProxy, services } = plant.server;
  const setLinkState = async (isUp: boolean) => {
    if (isUp) databaseProxy.restoreLink();
    else databaseProxy.cutLink();
    await expect.poll(() => services.plantLock.isHeld()).toBe(isUp);
  };
  return { ...plant, setLinkState };
}

it('refuses a command during an outage, and does not write it afterwards', async () => {
  const { operator, simulator, pumpTag, createRequest, postRequest, setLinkState } =
    await startProxiedPlant();
  await setLinkState(false);
  const request = createRequest(pumpTag, true);

  await postRequest(request).expect(503);

  await setLinkState(true);
  await operator.api.get(`/commands/${request.id}`).expect(404);
  expect(simulator.writes).toEqual([]);
});

it('reports an outcome during an outage, stores it afterwards and leaves the tag unlocked', async () => {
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
