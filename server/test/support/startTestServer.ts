import { onTestFinished } from 'vitest';
import { TestServer, type TestServerOptions } from './TestServer.js';

/** Starts a server that stops, and drops its database, when the current test ends. */
export async function startTestServer(options?: TestServerOptions) {
  const server = await new TestServer(options).start();
  onTestFinished(() => server.stop());
  return server;
}
