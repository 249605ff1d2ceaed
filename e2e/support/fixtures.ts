import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { serveDirectory } from '../../server/test/support/serveDirectory.js';
import { TestServer, type TestServerOptions } from '../../server/test/support/TestServer.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));
/** Chromium itself logs every refused or failed request, which many tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on a database of its own. It also serves the preview, at `baseURL`. */
  server: TestServer;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const leadingMiddleware = [serveDirectory(PREVIEW_DIRECTORY)];
    const server = await new TestServer({ leadingMiddleware, ...serverOptions }).start();
    await provide(server);
    await server.stop();
  },

  async baseURL({ server }, provide) {
    await provide(server.url);
  },

  async page({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
        errors.push(message.text());
    });
    await provide(page);
    expect(errors, 'errors in the app’s console').toEqual([]);
  },
});

export { expect };
