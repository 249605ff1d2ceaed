import { CsvError, type Options, parse } from 'csv-parse/sync';
import { ApiError } from '../../http/ApiError.js';
import { recognizeHeaders } from './columns.js';

const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 200;
const DELIMITERS = [',', ';', '\t'];
/** The header is looked for in this much of the file's start. */
const HEADER_SEARCH_LENGTH = 16_384;
const HEADER_SEARCH_ROW_COUNT = 50;

export interface TableRow {
  /** One-based, as an editor shows it. */
  readonly line: number;
  readonly cells: readonly string[];
}

export interface Table {
  readonly delimiter: string;
  readonly header: TableRow;
  readonly rows: readonly TableRow[];
}

function createFileError(reason: string): ApiError {
  return new ApiError(400, 'unreadableFile', reason);
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError('This file isn’t UTF-8 text. Save it as “CSV UTF-8” and try again.');
  }
}

/** Leaves out rows without a value. `text` must end its lines with LF. */
function parseRows(
  text: string,
  options: Pick<Options, 'delimiter' | 'to' | 'skip_records_with_error'>,
): TableRow[] {
  const rows: TableRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record(cells, { lines: lastLine }) {
      const lineBreakCount = cells.join('').split('\n').length - 1;
      rows.push({ line: lastLine - lineBreakCount, cells: cells.map((cell) => cell.trim()) });
      return null;
    },
  });
  return rows;
}

function countValues({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

function countKnownHeaders({ cells }: TableRow): number {
  return new Set(recognizeHeaders(cells).filter(Boolean)).size;
}

function findFirstMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The row with the most known headers. Failing that, the first row that is wider than a title. */
function findHeader(text: string): Pick<Table, 'delimiter' | 'header'> | undefined {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(start, { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true }).map(
      (header) => ({ delimiter, header }),
    ),
  );
  const bestKnown = findFirstMaximum(candidates, ({ header }) => countKnownHeaders(header));
  if (bestKnown && countKnownHeaders(bestKnown.header) >= 2) return bestKnown;

  const widest = findFirstMaximum(candidates, ({ header }) => countValues(header));
  return candidates.find(
    ({ delimiter, header }) =>
      delimiter === widest?.delimiter && countValues(header) > countValues(widest.header) / 2,
  );
}

function parseDataRows(text: string, delimiter: string, header: TableRow): TableRow[] {
  try {
    // Parsing stops just past the limit, so that an oversized file is refused quickly.
    const rows = parseRows(text, { delimiter, to: HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1 });
    return rows.filter(({ line }) => line > header.line);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createFileError(
      `A quotation mark is misplaced or not closed, on or before line ${Number(error.lines)}.`,
    );
  }
}

/** Reads a CSV file whose delimiter is a comma, a semicolon or a tab, and which may have titles above its header. */
export function readTable(bytes: Uint8Array): Table {
  const text = decodeText(bytes).replaceAll(/\r\n?/g, '\n');
  const layout = findHeader(text);
  if (!layout)
    throw createFileError('This file has no table. It needs a header row, then one row for each tag.');
  if (layout.header.cells.length > MAX_COLUMN_COUNT) {
    throw createFileError(`A tag list can have at most ${MAX_COLUMN_COUNT} columns.`);
  }

  const rows = parseDataRows(text, layout.delimiter, layout.header);
  if (rows.length === 0) throw createFileError('This file has a header row but no tags below it.');
  if (rows.length > MAX_ROW_COUNT) {
    const limit = MAX_ROW_COUNT.toLocaleString('en-GB');
    throw new ApiError(413, 'tooLarge', `A tag list can have at most ${limit} rows. Split the file.`);
  }
  return { ...layout, rows };
}
