import type { KyselyPlugin } from 'kysely';
import { expect, test, vi } from 'vitest';
import { MAX_BUFFERED_READING_COUNT, ReadingBuffer } from '../../src/history/ReadingBuffer.js';
import { startPlant } from '../support/startPlant.js';
import { countStoredReadings, createSequence, ingestValues, START_MS } from './historyFixtures.js';

test('a reading is stored without an explicit flush', async () => {
  const { server, tag } = await startPlant();

  server.publishValue(tag, 1);

  await expect.poll(() => server.services.history.getBufferStatus().bufferedReadingCount).toBe(0);
  const { unmoved, moved } = await countStoredReadings(server);
  expect(unmoved + moved).toBe(1);
});

test('stopping stores the buffered readings', async () => {
  const { server, tag } = await startPlant();
  ingestValues(server, tag, createSequence(1000, 1));

  await server.restart();

  await server.services.history.moveClosedMinutes();
  expect(await countStoredReadings(server)).toEqual({ unmoved: 0, moved: 1000 });
});

test('30 s of readings at 10,000 a second are all stored after an outage', async () => {
  const { server, tag } = await startPlant({ hasDatabaseProxy: true });
  const { history } = server.services;
  server.databaseProxy.disconnectLink();
  for (let second = 0; second < 30; second++) {
    ingestValues(server, tag, createSequence(10_000, 0, START_MS + second * 1000));
    await expect(history.flushReadings()).rejects.toThrow();
  }

  server.databaseProxy.restoreLink();

  await expect
    .poll(() => history.getBufferStatus())
    .toEqual({ bufferedReadingCount: 0, droppedReadingCount: 0 });
  await history.moveClosedMinutes();
  expect(await countStoredReadings(server)).toEqual({ unmoved: 0, moved: 300_000 });
});

test('readings beyond the buffer’s capacity are counted, and logged once', async () => {
  const { server, tag } = await startPlant();
  const [reading] = server.services.telemetry.stampReadings([{ tagId: tag.id, value: 1, quality: 'good' }]);

  server.services.events.emit('readingsReceived', Array(MAX_BUFFERED_READING_COUNT).fill(reading));
  server.publishValue(tag, 2);
  server.publishValue(tag, 3);

  expect((await server.api.get('/health')).body.droppedReadingCount).toBe(2);
  expect(server.logLines.filter((line) => line.includes('Reading buffer is full'))).toHaveLength(1);
});

test('a flush whose commit response was lost is stored once, although its batch has moved meanwhile', async () => {
  const { server, tag } = await startPlant();
  const { database, history, logger, telemetry } = server.services;
  const transformResult = vi
    .fn<KyselyPlugin['transformResult']>(async ({ result }) => result)
    .mockRejectedValueOnce(new Error('Connection terminated unexpectedly'));
  const buffer = new ReadingBuffer({
    database: database.withPlugin({ transformQuery: ({ node }) => node, transformResult }),
    clock: { getTimeMs: () => START_MS, setTimer: () => () => undefined },
    logger,
  });
  const readings = telemetry.stampReadings([
    { tagId: tag.id, value: 1, quality: 'good', deviceTimeMs: START_MS },
  ]);
  buffer.addReadings(readings);
  await expect(buffer.flushReadings()).rejects.toThrow();
  await history.moveClosedMinutes();

  buffer.addReadings(readings);
  await buffer.flushReadings();

  await history.moveClosedMinutes();
  expect(await countStoredReadings(server)).toEqual({ unmoved: 0, moved: 2 });
});
