import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { reservePort } from '../../dev/reservePort.js';

test('gives a port that a TCP server can listen on', async () => {
  const port = await reservePort();

  const server = createServer().listen(port, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');

  expect(server.address()).toMatchObject({ port });
});

test('never gives the same port twice', async () => {
  // Without a lock, 500 random ports of the range would repeat with a probability above 99.99 %.
  const ports = [];
  for (let index = 0; index < 500; index++) ports.push(await reservePort());

  expect(new Set(ports).size).toBe(500);
});
