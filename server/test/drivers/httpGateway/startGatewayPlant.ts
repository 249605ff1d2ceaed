import type { TagSeed } from '../../../dev/insertPlant.js';
import { startGateway } from '../../support/startGateway.js';
import { startTestServer } from '../../support/startTestServer.js';
import type { TestServerOptions } from '../../support/TestServer.js';
import { waitForDeviceState } from '../../support/waitForDevice.js';

/** An online gateway with one writable tag, whose address is `pressure`. */
export async function startGatewayPlant(tag: Partial<TagSeed> = {}, serverOptions?: TestServerOptions) {
  const server = await startTestServer(serverOptions);
  const plant = await server.createPlant({
    tag: { address: 'pressure', kind: 'setpoint', writable: true, minWrite: 0, maxWrite: 80, ...tag },
  });
  const gateway = await startGateway(server, plant.device);
  await waitForDeviceState(server, plant.device, 'online');
  return { server, gateway, ...plant };
}
