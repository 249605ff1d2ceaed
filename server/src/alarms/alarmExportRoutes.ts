import { resolvePermissions } from '../access/permissions.js';
import type { Database } from '../database/database.js';
import { MAX_EXPORT_ROW_COUNT } from '../history/historySchemas.js';
import { ApiError, createForbiddenError } from '../http/ApiError.js';
import { idSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { type CsvRow, sendCsv } from '../http/sendCsv.js';
import { splitIntoChunks } from '../runtime/collections.js';
import { createZonedTimeFormatter } from '../runtime/zonedTime.js';
import { alarmFilterQuerySchema, resolveAlarmFilter } from './alarmFilter.js';
import { selectMatchingAlarmIds } from './alarmPageQuery.js';
import { selectAlarmRecords } from './alarmQueries.js';
import { type AlarmRecord, getAlarmState } from './alarmRecord.js';

const PAGE_SIZE = 2000;

type TimeFormatter = (timeMs: number) => string;

const COLUMNS: Record<string, (record: AlarmRecord, formatTime: TimeFormatter) => CsvRow[number]> = {
  raised_at: ({ raisedAt }, formatTime) => formatTime(raisedAt.getTime()),
  section: (record) => record.sectionName,
  source: (record) => record.sourceName,
  kind: (record) => record.kind,
  level: (record) => record.level,
  severity: (record) => record.severity,
  value: (record) => record.value,
  limit: (record) => record.limit,
  unit: (record) => record.unit,
  summary: (record) => record.summary,
  state: getAlarmState,
  acknowledged_at: ({ ackAt }, formatTime) => ackAt && formatTime(ackAt.getTime()),
  acknowledged_by: (record) => record.ackByName,
  note: (record) => record.ackNote,
  cleared_at: ({ clearedAt }, formatTime) => clearedAt && formatTime(clearedAt.getTime()),
  clear_reason: (record) => record.clearReason,
};

async function* generateRows(
  database: Database,
  alarmIds: readonly string[],
  formatTime: TimeFormatter,
): AsyncGenerator<CsvRow[]> {
  const getters = Object.values(COLUMNS);
  for (const pageIds of splitIntoChunks(alarmIds, PAGE_SIZE)) {
    const records = await selectAlarmRecords(database, pageIds);
    yield records.map((record) => getters.map((getCell) => getCell(record, formatTime)));
  }
}

export const alarmExportRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports/alarms',
    operationId: 'exportAlarms',
    summary:
      'Export a site’s alarm history as CSV, oldest first, from the sections in which the user may export',
    query: alarmFilterQuerySchema.extend({ siteId: idSchema }),
    isCsv: true,
    async handle({ actor, query, services, response }) {
      const site = services.authorizer.requireSite(actor, query.siteId);
      const canReport = (sectionId: string | null): boolean =>
        resolvePermissions(actor, { siteId: site.id, sectionId }).canReport;
      if (!canReport(null) && !site.sections.some(({ id }) => canReport(id))) {
        throw createForbiddenError('You need the engineer or manager role to export alarms.');
      }
      const visibleFilter = await resolveAlarmFilter(services, actor, { ...query, siteId: [site.id] });
      const filter = { ...visibleFilter, sectionIds: visibleFilter.sectionIds.filter(canReport) };

      // The ids are fixed first, so that the announced row count holds while alarms change state.
      const alarmIds = await selectMatchingAlarmIds(services.database, filter, MAX_EXPORT_ROW_COUNT + 1);
      if (alarmIds.length > MAX_EXPORT_ROW_COUNT) {
        const limit = MAX_EXPORT_ROW_COUNT.toLocaleString('en-GB');
        throw new ApiError(
          413,
          'tooManyRows',
          `An export holds at most ${limit} alarms. Choose a shorter period.`,
        );
      }
      await sendCsv(response, {
        fileName: `${site.name} alarms`,
        header: Object.keys(COLUMNS),
        pages: generateRows(services.database, alarmIds.reverse(), createZonedTimeFormatter(site.timezone)),
        rowCount: alarmIds.length,
      });
    },
  }),
];
