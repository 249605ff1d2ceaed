import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { DeviceSeed } from '../../dev/insertPlant.js';
import type { Command, CommandState } from '../../src/commands/commandSchemas.js';
import type { TagValue } from '../../src/telemetry/readingSchemas.js';
import { listAuditEntries } from '../support/listAuditEntries.js';
import { startModbusPlant } from '../support/startModbusPlant.js';
import { startTestServer } from '../support/startTestServer.js';
import type { TestServer, TestServerOptions } from '../support/TestServer.js';

export const RUN_COMMAND = { dataType: 'bool', kind: 'runCommand', writable: true } as const;

/** An operator of the site, with the calls that the command tests share. */
export async function createOperator(server: TestServer, site: { id: string }) {
  const operator = await server.createUserWithRole('operator', site);

  const createRequest = (tag: { id: string }, requested: TagValue, previous: TagValue | null = null) => ({
    id: randomUUID(),
    tagId: tag.id,
    requested,
    previous,
    expiresAt: new Date(server.clock.getTimeMs() + 14_000).toISOString(),
  });
  const postRequest = (request: object) => operator.api.post('/commands').send(request);
  const sendCommand = async (...values: Parameters<typeof createRequest>): Promise<Command> =>
    (await postRequest(createRequest(...values)).expect(201)).body;
  const getCommand = async ({ id }: { id: string }): Promise<Command> =>
    (await operator.api.get(`/commands/${id}`)).body;

  async function waitForState(command: { id: string }, state: CommandState) {
    await expect.poll(() => getCommand(command)).toMatchObject({ state });
    return getCommand(command);
  }

  const listCommandAuditEntries = () => listAuditEntries(server, 'command.%');
  const listAuditActions = async () => (await listCommandAuditEntries()).map((entry) => entry.action);

  return {
    operator,
    createRequest,
    postRequest,
    sendCommand,
    getCommand,
    waitForState,
    listAuditEntries: listCommandAuditEntries,
    listAuditActions,
  };
}

/** A server, the simulated Modbus plant and its operator. */
export async function startCommandPlant(options: TestServerOptions & { device?: Partial<DeviceSeed> } = {}) {
  const server = await startTestServer(options);
  const plant = await startModbusPlant(server, options.device);
  return { server, ...plant, ...(await createOperator(server, plant.site)) };
}
