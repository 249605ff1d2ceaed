import { GatewayClient } from '../../dev/GatewayClient.js';
import type { CatalogDevice } from '../../src/plant/catalogTypes.js';
import type { TestServer } from './TestServer.js';

/**
 * Issues the device's key and makes a first call, which puts the device online. The client collects commands
 * only after `startPolling`, which the caller must end with `stopPolling`.
 */
export async function startGateway(server: TestServer, device: CatalogDevice, serverUrl = server.url) {
  const engineer = await server.createUserWithRole('engineer', { id: device.siteId });
  const { body } = await engineer.api.post(`/devices/${device.id}/gateway-key`).expect(201);
  const gateway = new GatewayClient(serverUrl, body.key, server.clock);
  await gateway.pollCommands(0);
  return gateway;
}
