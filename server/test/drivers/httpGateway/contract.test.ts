import { onTestFinished } from 'vitest';
import type { GatewayClient } from '../../../dev/GatewayClient.js';
import type { TagValue } from '../../../src/telemetry/readingSchemas.js';
import { startGateway } from '../../support/startGateway.js';
import { TcpProxy } from '../../support/TcpProxy.js';
import { INITIAL_PEER_VALUES } from '../contract/ContractPeer.js';
import { describeDriverContract } from '../contract/describeDriverContract.js';

describeDriverContract('HTTP gateway', async (server) => {
  const proxy = await new TcpProxy({ host: '127.0.0.1', port: Number(new URL(server.url).port) }).start();
  const values: Record<string, TagValue | null> = { ...INITIAL_PEER_VALUES, invalid: null };
  let gateway: GatewayClient;
  let isSending = false;

  async function sendValues() {
    if (!gateway || isSending) return;
    isSending = true;
    const readings = Object.entries(values).map(([address, value]) => ({ address, value }));
    // Sending fails for as long as the link is disconnected.
    await gateway.sendReadings(readings).catch(() => undefined);
    isSending = false;
  }

  const timer = setInterval(sendValues, 100);
  onTestFinished(async () => {
    clearInterval(timer);
    await Promise.all([gateway.stopPolling(), proxy.stop()]);
  });
  return {
    device: { protocol: 'proprietary', address: 'Test gateway' },
    tags: {
      measure: { address: 'measure' },
      invalid: { address: 'invalid' },
      setpoint: { address: 'setpoint' },
      switch: { address: 'switch' },
    },
    async attachToDevice(device) {
      gateway = await startGateway(server, device, `http://127.0.0.1:${proxy.port}`);
      gateway.startPolling(({ address, value }) => (values[address] = value));
    },
    setValue: (name, value) => void (values[name] = value),
    getValue: (name) => values[name] as TagValue,
    freeze: () => proxy.stallLink(),
    unfreeze: () => proxy.restoreLink(),
    stop: async () => proxy.disconnectLink(),
    restart: async () => proxy.restoreLink(),
  };
});
