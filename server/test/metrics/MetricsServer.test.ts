import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';

describe('metrics', () => {
  test('counts readings on the metrics port', async () => {
    const server = await startTestServer({ environment: { METRICS_PORT: '0' } });
    const { tag } = await server.createPlant();
    const { url } = JSON.parse(server.logLines.find((line) => line.includes('Serving metrics')));
    server.publishValue(tag, 4.8);

    const text = await (await fetch(`${url}/metrics`)).text();

    expect(text).toContain('\ngaugehouse_readings_total 1\n');
  });

  test('is absent from the public port', async () => {
    const server = await startTestServer({ environment: { METRICS_PORT: '0' } });

    expect((await server.api.get('/metrics')).status).toBe(404);
  });
});
