import type { Reading } from '../../src/telemetry/reading.js';
import type { TestServer } from './TestServer.js';

/** Collects every reading that a driver reports from now on, late ones included. */
export function recordReadings(server: TestServer) {
  const readings: Reading[] = [];
  server.services.events.on('readingsReceived', (received) => {
    for (const reading of received) readings.push(reading);
  });
  return readings;
}

/** The tag's raw history, through the API, oldest first. */
export async function listStoredValues(server: TestServer, tag: { id: string; siteId: string }) {
  await server.services.history.flushReadings();
  const engineer = await server.createUserWithRole('engineer', { id: tag.siteId });
  const nowMs = server.clock.getTimeMs();
  const [from, to] = [nowMs - 3_600_000, nowMs + 60_000].map((timeMs) => new Date(timeMs).toISOString());
  const { body } = await engineer.api
    .get(`/tags/${tag.id}/readings`)
    .query({ from, to, interval: 'raw' })
    .expect(200);
  return body.items.map(({ value }: { value: unknown }) => value);
}
