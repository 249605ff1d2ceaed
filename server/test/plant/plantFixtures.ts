import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';
import type { TestServer } from '../support/TestServer.js';

/** A server with one site, section, device and tag, and an engineer of the whole site. */
export async function startPlant(seeds?: Parameters<TestServer['createPlant']>[0]) {
  const server = await startTestServer();
  const plant = await server.createPlant(seeds);
  return { server, ...plant, engineer: await server.createUserWithRole('engineer', plant.site) };
}

/** A TCP server that records the first packet of each connection and then closes it. */
export async function startRecordingPeer() {
  const packets: string[] = [];
  const peer = createServer((socket) => {
    socket.on('error', () => socket.destroy());
    socket.once('data', (packet) => {
      packets.push(packet.toString('latin1'));
      socket.destroy();
    });
  }).listen(0, '127.0.0.1');
  await once(peer, 'listening');
  onTestFinished(() => void peer.close());
  const { port } = peer.address() as AddressInfo;
  return { port, address: `127.0.0.1:${port}`, packets };
}

export function listAuditEntries(server: TestServer) {
  return server.services.database.selectFrom('auditEntries').selectAll().orderBy('sequence').execute();
}
