import { sql } from 'kysely';
import type { DriverReading } from '../../src/telemetry/reading.js';
import type { TestServer, TestUser } from '../support/TestServer.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
/** A whole UTC hour in the past, in winter, when London is on UTC. */
export const START_MS = Date.UTC(2024, 0, 15, 10);

/** A null value is a bad reading. */
export type TimedValue = readonly [timeMs: number, value: DriverReading['value']];

export function ingestValues(server: TestServer, tag: { id: string }, values: readonly TimedValue[]) {
  server.services.telemetry.ingestReadings(
    values.map(([deviceTimeMs, value]) => ({
      tagId: tag.id,
      value,
      quality: value === null ? 'bad' : 'good',
      deviceTimeMs,
    })),
  );
}

export async function storeValues(server: TestServer, tag: { id: string }, values: readonly TimedValue[]) {
  ingestValues(server, tag, values);
  await server.services.history.flushReadings();
}

/** Values 0, 1, 2 and so on. */
export function createSequence(count: number, stepMs: number, startMs = START_MS): TimedValue[] {
  return Array.from({ length: count }, (_, index) => [startMs + index * stepMs, index]);
}

export function formatRange(fromMs: number, toMs: number) {
  return { from: new Date(fromMs).toISOString(), to: new Date(toMs).toISOString() };
}

/** Follows `nextCursor` to the last page. */
export async function fetchReadings(user: TestUser, tag: { id: string }, query: object) {
  const items = [];
  let cursor;
  do {
    const { body } = await user.api
      .get(`/tags/${tag.id}/readings`)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export async function countStoredReadings(server: TestServer) {
  const { rows } = await sql<{ unmoved: number; moved: number }>`
    select (select coalesce(sum(reading_count), 0)::integer from reading_batches) as unmoved,
      (select coalesce(sum(reading_count), 0)::integer from reading_minutes) as moved
  `.execute(server.services.database);
  return rows[0];
}
