import { type Selectable, sql } from 'kysely';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import type { Database } from '../database/database.js';
import type { Commands } from '../database/generated/tables.js';
import { tagOptionsSchema } from '../drivers/driverOptions.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import { tagValueSchema } from '../telemetry/readingSchemas.js';
import { type AuditedTag, createAuditEntry, getOutcomeAction } from './commandAudit.js';
import type { Command } from './commandSchemas.js';
import { OPEN_STATES } from './commandTransitions.js';

export type CommandTag = Pick<CatalogTag, 'name' | 'kind' | 'unit' | 'deviceId' | 'options'>;

function convertRow(row: Selectable<Commands>): Command {
  return {
    ...row,
    requested: tagValueSchema.parse(row.requested),
    previous: tagValueSchema.nullable().parse(row.previous),
    createdAt: row.createdAt.toISOString(),
    timeoutAt: row.timeoutAt.toISOString(),
    acknowledgedAt: row.acknowledgedAt?.toISOString() ?? null,
    finishedAt: row.finishedAt?.toISOString() ?? null,
    confirmedLateAt: row.confirmedLateAt?.toISOString() ?? null,
  };
}

export async function selectCommand(database: Database, commandId: string): Promise<Command | undefined> {
  const row = await database
    .selectFrom('commands')
    .selectAll()
    .where('id', '=', commandId)
    .executeTakeFirst();
  return row && convertRow(row);
}

export async function selectOpenCommands(
  database: Database,
): Promise<{ command: Command; tag: CommandTag }[]> {
  const rows = await database
    .selectFrom('commands')
    .innerJoin('tags', 'tags.id', 'commands.tagId')
    .selectAll('commands')
    .select(['tags.name', 'tags.kind', 'tags.unit', 'tags.deviceId', 'tags.options'])
    .where('state', 'in', OPEN_STATES)
    .execute();
  return rows.map(({ name, kind, unit, deviceId, options, ...row }) => ({
    command: convertRow(row),
    tag: { name, kind, unit, deviceId, options: tagOptionsSchema.parse(options) },
  }));
}

export async function isRefusedCommandId(database: Database, commandId: string): Promise<boolean> {
  const entry = await database
    .selectFrom('auditEntries')
    .select('id')
    .where('action', '=', 'command.refused')
    .where(sql`after ->> 'commandId'`, '=', commandId)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

/** False if the id is taken or the tag has an open command. */
export async function insertCommand(
  transaction: Database,
  command: Command,
  tag: AuditedTag,
): Promise<boolean> {
  const inserted = await transaction
    .insertInto('commands')
    .values({
      ...command,
      requested: JSON.stringify(command.requested),
      previous: JSON.stringify(command.previous),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) await writeAuditEntry(transaction, createAuditEntry('command.sent', command, tag));
  return inserted !== undefined;
}

/** Idempotent, because it is retried when the connection drops during its commit. */
export async function updateCommand(transaction: Database, command: Command, tag: AuditedTag): Promise<void> {
  const { state, reason, acknowledgedAt, finishedAt, confirmedLateAt } = command;
  const updated = await transaction
    .updateTable('commands')
    .set({ state, reason, acknowledgedAt, finishedAt, confirmedLateAt })
    .where('id', '=', command.id)
    .where('createdAt', '=', new Date(command.createdAt))
    .where('state', 'in', confirmedLateAt ? ['timedOut'] : OPEN_STATES)
    .where('confirmedLateAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  const action = getOutcomeAction(command);
  if (updated && action) await writeAuditEntry(transaction, createAuditEntry(action, command, tag));
}
