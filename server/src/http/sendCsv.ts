import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { yieldToEventLoop } from '../runtime/yieldToEventLoop.js';

const ROWS_PER_WRITE = 1000;
const MAX_FILE_NAME_LENGTH = 120;

/** Text that begins like a formula is escaped. Numbers are not, so pass a number as a number. */
export type CsvRow = readonly (string | number | boolean | null | undefined)[];

export interface CsvFile {
  /** Without the extension. May hold users' text. */
  fileName: string;
  header: readonly string[];
  /** Pages of rows, such as `[rows]` or a generator. The next page is requested only as the client reads. */
  pages: Iterable<readonly CsvRow[]> | AsyncIterable<readonly CsvRow[]>;
  /** Sent as X-Row-Count, from which the app shows progress and recognises a truncated download. */
  rowCount?: number;
}

function formatRows(rows: readonly CsvRow[]): string {
  return stringify([...rows], {
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    escape_formulas: true,
    cast: { boolean: String },
  });
}

async function* generateText({ header, pages }: CsvFile): AsyncGenerator<string> {
  // Held back until the first page has loaded, so that an early failure is still returned as a refusal.
  let unsentHeader = formatRows([header]);
  for await (const rows of pages) {
    for (let index = 0; index < rows.length; index += ROWS_PER_WRITE) {
      yield unsentHeader + formatRows(rows.slice(index, index + ROWS_PER_WRITE));
      unsentHeader = '';
      await yieldToEventLoop();
    }
  }
  if (unsentHeader) yield unsentHeader;
}

function sanitizeFileName(fileName: string): string {
  const words = fileName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['export'];
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
}

/** Streams an RFC 4180 file in UTF-8. A failure after the first row closes the connection. */
export async function sendCsv(response: Response, file: CsvFile): Promise<void> {
  const chunks = generateText(file);
  const firstChunk = await chunks.next();
  response.attachment(`${sanitizeFileName(file.fileName)}.csv`);
  if (file.rowCount !== undefined) response.set('X-Row-Count', String(file.rowCount));
  response.write(firstChunk.value);
  try {
    await pipeline(chunks, response);
  } catch (error) {
    const isCancelledByClient = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledByClient) throw error;
  }
}
