import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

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
