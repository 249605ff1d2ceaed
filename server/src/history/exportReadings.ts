import { ApiError } from '../http/ApiError.js';
import type { CsvFile, CsvRow } from '../http/sendCsv.js';
import { createZonedTimeFormatter } from '../runtime/zonedTime.js';
import { type Aggregate, type Interval, MAX_EXPORT_ROW_COUNT } from './historySchemas.js';
import type { ZonedTag } from './historyTags.js';
import { type HistorySource, loadReadingPage } from './readingPages.js';
import { countRows, findCoarserInterval, type ReportSelection } from './reports.js';

/** Small enough that loading a page does not delay live values noticeably. */
const PAGE_ROW_COUNT = 4000;
const HEADER = ['timestamp', 'tag', 'value', 'unit', 'quality'];
const INTERVAL_LABELS: Record<Interval, string> = { raw: 'raw', '1m': '1 min', '15m': '15 min', '1h': '1 h' };

type ExportSelection = ReportSelection & { aggregate: Aggregate };

function createRowLimitError(fittingInterval: Interval | null): ApiError {
  const advice = fittingInterval
    ? `Pick a coarser interval: ${INTERVAL_LABELS[fittingInterval]} fits.`
    : 'Pick a shorter range or fewer tags.';
  const limit = MAX_EXPORT_ROW_COUNT.toLocaleString('en-GB');
  return new ApiError(413, 'tooManyRows', `An export can hold at most ${limit} rows. ${advice}`);
}

/** The tag's name, preceded by its section and device if another exported tag has the same name. */
function getTagLabel({ tag, sectionName, deviceName }: ZonedTag, { zonedTags }: ReportSelection): string {
  const isAmbiguous = zonedTags.some((other) => other.tag.id !== tag.id && other.tag.name === tag.name);
  return isAmbiguous ? [sectionName, deviceName, tag.name].join(' / ') : tag.name;
}

async function* generatePages(source: HistorySource, selection: ExportSelection): AsyncGenerator<CsvRow[]> {
  const { range, interval, aggregate } = selection;
  const query = { from: range.fromMs, to: range.toMs, interval, aggregate, limit: PAGE_ROW_COUNT };
  for (const zonedTag of selection.zonedTags) {
    const { tag, timeZone } = zonedTag;
    const label = getTagLabel(zonedTag, selection);
    const formatTime = createZonedTimeFormatter(timeZone, interval === 'raw' ? 'milliseconds' : 'seconds');
    let cursor: string | undefined;
    do {
      const page = await loadReadingPage(source, zonedTag, { ...query, order: 'asc', cursor });
      yield page.rows.map(({ timeMs, value, quality }) => [
        formatTime(timeMs),
        label,
        value,
        tag.unit,
        quality,
      ]);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}

function getFileName({ zonedTags, range, interval }: ReportSelection): string {
  const [first] = zonedTags;
  if (!first) return 'Readings';
  const subject = zonedTags.length === 1 ? first.tag.name : first.siteName;
  const startDate = createZonedTimeFormatter(first.timeZone)(range.fromMs).slice(0, 10);
  return `${subject} ${startDate} ${interval}`;
}

/** Refuses a selection above the row limit, before anything is sent. */
export async function createReadingsCsv(source: HistorySource, requested: ExportSelection): Promise<CsvFile> {
  // Raw readings that arrive during the export would exceed the count.
  const latestEndMs = requested.interval === 'raw' ? source.clock.getTimeMs() + 1 : Infinity;
  const range = { ...requested.range, toMs: Math.min(requested.range.toMs, latestEndMs) };
  const selection = { ...requested, range };

  const rowCount = await countRows(source, selection);
  if (rowCount === undefined) throw createRowLimitError(await findCoarserInterval(source, requested));
  const fileName = getFileName(selection);
  return { fileName, header: HEADER, rowCount, pages: generatePages(source, selection) };
}
