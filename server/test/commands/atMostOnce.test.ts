import { expect, onTestFinished, test } from 'vitest';
import { ServerProcess } from '../support/ServerProcess.js';
import { waitForValue } from '../support/waitForDevice.js';
import { createOperator, startCommandPlant } from './commandFixtures.js';

test('makes one write for fifty simultaneous commands by five users', async () => {
  const { server, site, simulator, setpointTag, waitForState } = await startCommandPlant();
  const users = await Promise.all(Array.from({ length: 5 }, () => createOperator(server, site)));

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => {
      const { postRequest, createRequest } = users[index % users.length];
      return postRequest(createRequest(setpointTag, 31 + index, 30));
    }),
  );

  const accepted = responses.filter(({ status }) => status === 201);
  expect([accepted.length, responses.filter(({ status }) => status === 409).length]).toEqual([1, 49]);
  await waitForState(accepted[0].body, 'applied');
  expect(simulator.writes).toHaveLength(1);
});

test('refuses a second command while the first is acknowledged', async () => {
  const { simulator, pumpTag, sendCommand, waitForState, postRequest, createRequest } =
    await startCommandPlant();
  simulator.isIgnoringWrites = true;
  await waitForState(await sendCommand(pumpTag, true), 'acknowledged');

  const response = await postRequest(createRequest(pumpTag, true));

  expect(response.body).toMatchObject({ code: 'commandInProgress' });
  expect(simulator.writes).toHaveLength(1);
});

test('lets the database hold only one open command per tag', async () => {
  const { server, simulator, pumpTag, sendCommand } = await startCommandPlant();
  simulator.isIgnoringWrites = true;
  const command = await sendCommand(pumpTag, true);

  const insertion = server.services.database
    .insertInto('commands')
    .values({ ...command, id: crypto.randomUUID(), requested: 'true', previous: 'false' })
    .execute();

  await expect(insertion).rejects.toThrow('commands_one_open_per_tag');
});

test('releases a tag that is locked by a row which no instance tracks', async () => {
  const { server, pumpTag, sendCommand, postRequest, createRequest, waitForState } =
    await startCommandPlant();
  const first = await waitForState(await sendCommand(pumpTag, true), 'applied');
  await server.services.database.updateTable('commands').set({ state: 'pending' }).execute();

  await postRequest(createRequest(pumpTag, false)).expect(409);

  await waitForState(first, 'timedOut');
  await waitForState(await sendCommand(pumpTag, false), 'applied');
});

test('makes one write for a request that arrives twice at once', async () => {
  const { simulator, pumpTag, createRequest, postRequest, waitForState, listAuditActions } =
    await startCommandPlant();
  const request = createRequest(pumpTag, true);

  const responses = await Promise.all([postRequest(request), postRequest(request)]);

  expect(responses.map(({ body }) => body.id)).toEqual([request.id, request.id]);
  await waitForState(request, 'applied');
  expect(simulator.writes).toHaveLength(1);
  expect(await listAuditActions()).toEqual(['command.sent', 'command.applied']);
});

test('returns the first command for an id that is repeated after a restart', async () => {
  const { server, simulator, pumpTag, createRequest, postRequest, sendCommand, waitForState } =
    await startCommandPlant();
  const first = await waitForState(await sendCommand(pumpTag, true), 'applied');
  await server.restart();
  await waitForValue(server, pumpTag, true);

  const response = await postRequest({ ...createRequest(pumpTag, false), id: first.id });

  expect(response.body).toEqual(first);
  expect(simulator.writes).toHaveLength(1);
});

test('refuses the duplicate of a refused request after its cause has gone', async () => {
  const { server, simulator, setpointTag, setSetpoint, createRequest, postRequest } =
    await startCommandPlant();
  const request = createRequest(setpointTag, 40, 35);
  await postRequest(request).expect(409);
  setSetpoint(35);
  await waitForValue(server, setpointTag, 35);

  await postRequest(request).expect(409);

  expect(simulator.writes).toEqual([]);
});

test('refuses the duplicate of a refused request after a restart', async () => {
  const { server, simulator, setpointTag, setSetpoint, createRequest, postRequest } =
    await startCommandPlant();
  const request = createRequest(setpointTag, 40, 35);
  await postRequest(request).expect(409);
  setSetpoint(35);
  await server.restart();
  await waitForValue(server, setpointTag, 35);
  const { expiresAt } = createRequest(setpointTag, 40, 35);

  const response = await postRequest({ ...request, expiresAt });

  expect(response).toMatchObject({ status: 409, body: { code: 'alreadyRefused' } });
  expect(simulator.writes).toEqual([]);
});

test.each([false, true])(
  'reveals nothing to another user who repeats the id (restart: %s)',
  async (isRestarted) => {
    const { server, site, simulator, pumpTag, sendCommand, waitForState } = await startCommandPlant();
    const other = await createOperator(server, site);
    const first = await waitForState(await sendCommand(pumpTag, true), 'applied');
    if (isRestarted) await server.restart();
    await waitForValue(server, pumpTag, true);

    const response = await other.postRequest({ ...other.createRequest(pumpTag, false), id: first.id });

    expect(response.body).toEqual({ code: 'commandIdInUse', reason: expect.any(String) });
    expect(simulator.writes).toHaveLength(1);
  },
);

test('repeats no command and leaves no tag locked after SIGKILL', async () => {
  const plant = await startCommandPlant();
  const { server, simulator, setpointTag, operator } = plant;
  await server.suspend();
  const child = await ServerProcess.start(server.environment);
  onTestFinished(() => void child.stop('SIGKILL'));
  await expect
    .poll(async () => (await operator.api.get(`/tags/${setpointTag.id}`)).body.latestReading?.value)
    .toBe(30);
  simulator.isIgnoringWrites = true;
  const command = await plant.sendCommand(setpointTag, 40, 30);
  await expect.poll(() => simulator.writes).toHaveLength(1);

  await child.stop('SIGKILL');
  simulator.isIgnoringWrites = false;
  await server.resume();

  expect(await plant.waitForState(command, 'timedOut')).toMatchObject({
    reason: expect.stringContaining('restarted'),
  });
  await waitForValue(server, setpointTag, 30);
  await plant.waitForState(await plant.sendCommand(setpointTag, 50, 30), 'applied');
  expect([simulator.writes.length, plant.getSetpoint()]).toEqual([2, 50]);
});
