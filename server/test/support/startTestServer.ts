import { onTestFailed, onTestFinished } from 'vitest';
import { TestServer, type TestServerOptions } from './TestServer.js';

/** Starts a server that stops, and drops its database, when the current test ends. A failure prints its log. */
export async function startTestServer(options?: TestServerOptions) {
  const server = await new TestServer(options).start();
  onTestFinished(() => server.stop());
  onTestFailed(() => console.error(`Server log:\n${server.logLines.join('')}`));
  return server;
}
