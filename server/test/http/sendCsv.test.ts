import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createErrorHandler } from '../../src/http/errorHandler.js';
import { type CsvFile, type CsvRow, sendCsv } from '../../src/http/sendCsv.js';
import { createLogger } from '../../src/runtime/logger.js';

function requestCsv(file: Partial<CsvFile>) {
  const app = express()
    .get('/', (_request, response) =>
      sendCsv(response, { fileName: 'Report', header: ['a', 'b'], pages: [], ...file }),
    )
    .use(createErrorHandler(createLogger('silent')));
  return supertest(app).get('/');
}

function* failAfterPages(pages: CsvRow[][]) {
  yield* pages;
  throw new Error('Page query failed');
}

test('a file without rows holds the header', async () => {
  const response = await requestCsv({ pages: [[]] });

  expect(response.type).toBe('text/csv');
  expect(response.text).toBe('a,b\r\n');
});

test.each<[CsvRow, string]>([
  [['=1+1', -5], "'=1+1,-5"],
  [['-5', '@x'], "'-5,'@x"],
  [['a,"b"', 'c\nd'], '"a,""b""","c\nd"'],
  [[false, null], 'false,'],
])('the row %j is written as %j', async (row, expectedLine) => {
  const response = await requestCsv({ pages: [[row]] });

  expect(response.text).toBe(`a,b\r\n${expectedLine}\r\n`);
});

test('the file name keeps only letters and digits', async () => {
  const response = await requestCsv({ fileName: '../North "Pump"\r\nHouse' });

  expect(response.headers['content-disposition']).toBe('attachment; filename=North-Pump-House.csv');
});

test('a failure of the first page is returned as a refusal', async () => {
  const response = await requestCsv({ pages: failAfterPages([]) });

  expect(response.status).toBe(500);
  expect(response.headers['content-disposition']).toBeUndefined();
});

test('a failure of a later page closes the connection', async () => {
  await expect(requestCsv({ pages: failAfterPages([[[1, 2]]]) })).rejects.toThrow();
});
