import type { Response } from 'express';
import type { z } from 'zod';
import { requirePermission } from '../access/authorize.js';
import { type Actor, canViewScope } from '../access/permissions.js';
import { MAX_EXPORT_ROW_COUNT } from '../history/historySchemas.js';
import { ApiError } from '../http/ApiError.js';
import { createListSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import { type CsvRow, sendCsv } from '../http/sendCsv.js';
import { siteParamsSchema } from '../plant/plantSchemas.js';
import { splitIntoChunks } from '../runtime/collections.js';
import { createZonedTimeFormatter } from '../runtime/zonedTime.js';
import type { Services } from '../services.js';
import { requireAdministrator } from '../users/authorizeManager.js';
import type { ValueContext } from './auditChanges.js';
import { selectAuditEntries, selectAuditSequences } from './auditQueries.js';
import {
  type AuditEntry,
  auditEntrySchema,
  type AuditFilter,
  auditFilterSchema,
  auditPageQuerySchema,
} from './auditSchemas.js';
import { type AuditVisibility, resolveAuditVisibility } from './auditVisibility.js';
import { describeAuditEntry } from './describeAuditEntry.js';

const EXPORT_PAGE_SIZE = 1000;
const CSV_HEADER = ['timestamp', 'user', 'section', 'action', 'target', 'description', 'before', 'after'];

const auditPageSchema = createListSchema(auditEntrySchema);

/** One user's view of a site's log, or of the organisation's. */
interface AuditLog extends ValueContext {
  readonly services: Services;
  readonly name: string;
  readonly timeZone: string;
  readonly visibility: AuditVisibility;
}

function createValueContext({ catalog }: Services, actor: Actor, timeZone: string): ValueContext {
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  return {
    formatTime: (isoTime) => timeFormat.format(Date.parse(isoTime)),
    getTagName(tagId) {
      const tag = catalog.getTag(tagId);
      return tag && canViewScope(actor, tag) ? tag.name : undefined;
    },
  };
}

function requireSiteLog(services: Services, actor: Actor, siteId: string): AuditLog {
  const site = services.authorizer.requireSite(actor, siteId);
  const visibility = resolveAuditVisibility(actor, site.id);
  if (visibility.kind === 'sections' && visibility.sectionIds.length === 0) {
    requirePermission(actor, { siteId: site.id, sectionId: null }, 'canReport');
  }
  return {
    services,
    name: site.name,
    timeZone: site.timezone,
    visibility,
    ...createValueContext(services, actor, site.timezone),
  };
}

function requireOrganizationLog(services: Services, actor: Actor): AuditLog {
  requireAdministrator(actor);
  return {
    services,
    name: 'Organisation',
    timeZone: 'UTC',
    visibility: { kind: 'organization' },
    ...createValueContext(services, actor, 'UTC'),
  };
}

async function loadEntries(log: AuditLog, sequences: readonly string[]): Promise<AuditEntry[]> {
  const entries = await selectAuditEntries(log.services.database, sequences);
  return entries.map((entry) => describeAuditEntry(entry, log));
}

async function loadPage(
  log: AuditLog,
  query: z.infer<typeof auditPageQuerySchema>,
): Promise<z.infer<typeof auditPageSchema>> {
  const selection = { ...query, visibility: log.visibility, limit: query.limit + 1 };
  const sequences = await selectAuditSequences(log.services.database, selection);
  const pageSequences = sequences.slice(0, query.limit);
  const nextCursor = sequences.length > query.limit ? pageSequences.at(-1) : undefined;
  return { items: await loadEntries(log, pageSequences), nextCursor: nextCursor ?? null };
}

function formatCsvRow(entry: AuditEntry, formatTimestamp: (timeMs: number) => string): CsvRow {
  const formatSide = (side: 'before' | 'after'): string =>
    entry.changes
      .flatMap((change) => (change[side] === null ? [] : `${change.label}: ${change[side]}`))
      .join('; ');
  const { ts, userName, sectionName, action, targetName, summary } = entry;
  return [
    formatTimestamp(Date.parse(ts)),
    userName,
    sectionName,
    action,
    targetName,
    summary,
    formatSide('before'),
    formatSide('after'),
  ];
}

async function* generateCsvPages(log: AuditLog, sequences: readonly string[]): AsyncGenerator<CsvRow[]> {
  const formatTimestamp = createZonedTimeFormatter(log.timeZone);
  for (const pageSequences of splitIntoChunks(sequences, EXPORT_PAGE_SIZE)) {
    yield (await loadEntries(log, pageSequences)).map((entry) => formatCsvRow(entry, formatTimestamp));
  }
}

async function sendExport(log: AuditLog, filter: AuditFilter, response: Response): Promise<void> {
  const selection = { ...filter, visibility: log.visibility, limit: MAX_EXPORT_ROW_COUNT + 1 };
  const sequences = await selectAuditSequences(log.services.database, selection);
  if (sequences.length > MAX_EXPORT_ROW_COUNT) {
    throw new ApiError(
      413,
      'tooManyRows',
      'An export can hold at most 100,000 rows. Choose a shorter period or a filter.',
    );
  }
  await sendCsv(response, {
    fileName: `${log.name} audit log`,
    header: CSV_HEADER,
    pages: generateCsvPages(log, sequences),
    rowCount: sequences.length,
  });
}

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/audit-entries',
    operationId: 'listAuditEntries',
    summary: 'List a site’s audit entries, newest first',
    params: siteParamsSchema,
    query: auditPageQuerySchema,
    result: auditPageSchema,
    handle: ({ actor, params, query, services }) =>
      loadPage(requireSiteLog(services, actor, params.siteId), query),
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/audit-entries/export',
    operationId: 'exportAuditEntries',
    summary: 'Export a site’s audit entries as CSV',
    params: siteParamsSchema,
    query: auditFilterSchema,
    isCsv: true,
    handle: ({ actor, params, query, response, services }) =>
      sendExport(requireSiteLog(services, actor, params.siteId), query, response),
  }),
  defineRoute({
    method: 'get',
    path: '/audit-entries',
    operationId: 'listOrganizationAuditEntries',
    summary: 'List the audit entries that belong to no site, newest first',
    query: auditPageQuerySchema,
    result: auditPageSchema,
    handle: ({ actor, query, services }) => loadPage(requireOrganizationLog(services, actor), query),
  }),
  defineRoute({
    method: 'get',
    path: '/audit-entries/export',
    operationId: 'exportOrganizationAuditEntries',
    summary: 'Export the audit entries that belong to no site as CSV',
    query: auditFilterSchema,
    isCsv: true,
    handle: ({ actor, query, response, services }) =>
      sendExport(requireOrganizationLog(services, actor), query, response),
  }),
];
