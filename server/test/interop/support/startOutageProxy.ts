import { onTestFinished } from 'vitest';
import { TcpProxy } from '../../support/TcpProxy.js';

/** The outages of a contract peer, made by a proxy in front of it, so that the peer keeps its values. */
export async function startOutageProxy(port: number) {
  const proxy = await new TcpProxy({ host: '127.0.0.1', port }).start();
  onTestFinished(() => proxy.stop());
  return {
    address: `127.0.0.1:${proxy.port}`,
    outages: {
      freeze: () => proxy.stallLink(),
      unfreeze: () => proxy.restoreLink(),
      stop: async () => proxy.disconnectLink(),
      restart: async () => proxy.restoreLink(),
    },
  };
}
