import { onTestFinished } from 'vitest';
import { type FrameProtocol, FrameServer } from '../../dev/plant/FrameServer.js';

/** Starts a server that stops when the current test ends, and gives its `host:port`. */
export async function startFrameServer(protocol: FrameProtocol) {
  const server = new FrameServer(protocol);
  await server.start();
  onTestFinished(() => server.stop());
  return `127.0.0.1:${server.port}`;
}
