import { connectAsync } from 'mqtt';
import { onTestFinished } from 'vitest';
import type { TagValue } from '../../../src/telemetry/readingSchemas.js';
import { TcpProxy } from '../../support/TcpProxy.js';
import { type ContractPeer, INITIAL_PEER_VALUES } from '../contract/ContractPeer.js';

/** A JSON device on a running `broker`. Freezing stalls the server's link, which goes to `serverSidePort`. */
export async function createMqttPeer(
  broker: {
    port: number;
    start(): Promise<unknown>;
    stop(): Promise<unknown>;
  },
  serverSidePort = broker.port,
): Promise<ContractPeer> {
  const proxy = await new TcpProxy({ host: '127.0.0.1', port: serverSidePort }).start();
  const values: Record<string, TagValue | string> = { ...INITIAL_PEER_VALUES, invalid: 'n/a' };

  async function connectDevice() {
    const client = await connectAsync(`mqtt://127.0.0.1:${broker.port}`, { reconnectPeriod: 0 });
    client.on(
      'message',
      (topic, payload) => (values[topic.replace('set/', '')] = JSON.parse(payload.toString())),
    );
    await client.subscribeAsync('set/+');
    return client;
  }

  let device = await connectDevice();
  const timer = setInterval(() => device.connected && device.publish('state', JSON.stringify(values)), 100);
  onTestFinished(() => {
    clearInterval(timer);
    return proxy.stop();
  });
  const createSource = (name: string) => ({
    address: 'state',
    options: { valuePath: `$.${name}`, commandTopic: `set/${name}` },
  });
  return {
    device: { protocol: 'mqtt', address: `mqtt://127.0.0.1:${proxy.port}` },
    tags: {
      measure: createSource('measure'),
      invalid: createSource('invalid'),
      setpoint: createSource('setpoint'),
      switch: createSource('switch'),
    },
    setValue: (name, value) => void (values[name] = value),
    getValue: (name) => values[name] as TagValue,
    freeze: () => proxy.stallLink(),
    unfreeze: () => proxy.restoreLink(),
    async stop() {
      proxy.disconnectLink();
      await device.endAsync(true);
      await broker.stop();
    },
    async restart() {
      await broker.start();
      device = await connectDevice();
      proxy.restoreLink();
    },
  };
}
