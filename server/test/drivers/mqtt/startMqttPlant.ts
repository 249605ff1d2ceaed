import type { AedesOptions, AedesPublishPacket } from 'aedes';
import { expect, onTestFinished } from 'vitest';
import type { TagSeed } from '../../../dev/insertPlant.js';
import { MqttBroker } from '../../../dev/plant/MqttBroker.js';
import type { DeviceOptions } from '../../../src/drivers/driverOptions.js';
import { startTestServer } from '../../support/startTestServer.js';
import { TcpProxy } from '../../support/TcpProxy.js';
import { waitForDeviceState } from '../../support/waitForDevice.js';

export const PUMP_TAG: TagSeed = {
  name: 'Pump',
  dataType: 'bool',
  kind: 'runCommand',
  writable: true,
  address: 'pump/state',
  options: { commandTopic: 'pump/set' },
};

/** A broker that the server reaches through `proxy`. `clientMessages` holds what the server publishes. */
export async function startBroker(options?: AedesOptions) {
  const broker = new MqttBroker(0, options);
  const clientMessages: AedesPublishPacket[] = [];
  broker.onClientMessage = (message) => clientMessages.push(message);
  await broker.start();
  const proxy = await new TcpProxy({ host: '127.0.0.1', port: broker.port }).start();
  onTestFinished(async () => {
    await proxy.stop();
    await broker.stop();
  });
  return { broker, proxy, clientMessages, address: `mqtt://127.0.0.1:${proxy.port}` };
}

/** Resolves once the device is online and its topics are subscribed. */
export async function startMqttPlant(
  seeds: TagSeed[],
  options: DeviceOptions = {},
  brokerOptions?: AedesOptions,
) {
  const peer = await startBroker(brokerOptions);
  const server = await startTestServer();
  const section = await server.createSection(await server.createSite());
  const device = await server.createDevice(section, { protocol: 'mqtt', address: peer.address, options });
  const tags = await server.createTags(device, seeds);
  await expect
    .poll(() => tags.every(({ address }) => peer.broker.subscribedTopics.has(address ?? '')))
    .toBe(true);
  await waitForDeviceState(server, device, 'online');
  return { ...peer, server, device, tags };
}
