import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { LEVEL_NAMES, summarizeLimit } from '../../src/alarms/alarmSummaries.js';
import { createTagSource } from '../../src/alarms/conditions.js';
import { compileLimit, isLimitViolated } from '../../src/alarms/limitRules.js';
import type { Threshold } from '../../src/alarms/thresholdSchemas.js';
import type { AuditAction } from '../../src/audit/auditActions.js';
import type { Database } from '../../src/database/database.js';
import type { AuditEntries } from '../../src/database/generated/tables.js';
import type { CatalogSite, CatalogTag } from '../../src/plant/catalogTypes.js';
import type { Signal } from '../plant/stationPhysics.js';
import type { DemoSample } from './demoTimeline.js';

/** A violation that resumes within this time counts as the same alarm. */
const MERGE_WINDOW_MS = 600_000;
const ACKNOWLEDGEMENT_DELAY_MS = 95_000;
const COMMAND_DURATION_MS = 1000;

interface DemoActivity {
  readonly site: CatalogSite;
  readonly tags: ReadonlyMap<Signal, CatalogTag>;
  readonly samples: readonly DemoSample[];
  readonly operator: { readonly id: string; readonly displayName: string };
}

interface Violation {
  readonly tag: CatalogTag;
  readonly threshold: Threshold;
  readonly value: number;
  readonly startMs: number;
  endMs: number | null;
}

type AuditRow = Insertable<AuditEntries> & { ts: Date };

function listViolations({ tags, samples }: DemoActivity): Violation[] {
  const violations: Violation[] = [];
  for (const [signal, tag] of tags) {
    for (const threshold of tag.thresholds) {
      const limit = compileLimit(threshold);
      let latest: Violation | undefined;
      for (const sample of samples) {
        const value = Number(Number(sample.state[signal]).toFixed(tag.options.decimals));
        if (!isLimitViolated(limit, value, latest?.endMs === null)) {
          if (latest) latest.endMs ??= sample.timeMs;
        } else if (latest && sample.timeMs - (latest.endMs ?? sample.timeMs) < MERGE_WINDOW_MS) {
          latest.endMs = null;
        } else {
          latest = { tag, threshold, value, startMs: sample.timeMs, endMs: null };
          violations.push(latest);
        }
      }
    }
  }
  return violations;
}

function createAuditRow(
  { operator }: DemoActivity,
  tag: CatalogTag,
  entry: { action: AuditAction; timeMs: number; targetId?: string; before?: object; after?: object },
): AuditRow {
  return {
    ts: new Date(entry.timeMs),
    userId: operator.id,
    userName: operator.displayName,
    siteId: tag.siteId,
    sectionId: tag.sectionId,
    action: entry.action,
    target: entry.targetId ?? tag.id,
    targetName: tag.name,
    before: JSON.stringify(entry.before),
    after: JSON.stringify(entry.after),
  };
}

function listCommandRows(activity: DemoActivity): AuditRow[] {
  return activity.samples.flatMap(({ timeMs, change }) => {
    const tag = change && activity.tags.get(change.signal);
    if (!tag?.writable || !change) return [];
    const { trueLabel, falseLabel } = tag.options;
    const values = {
      before: { value: change.previous },
      after: { value: change.value, unit: tag.unit, trueLabel, falseLabel },
    };
    return [
      createAuditRow(activity, tag, {
        ...values,
        action: 'command.sent',
        timeMs: timeMs - COMMAND_DURATION_MS,
      }),
      createAuditRow(activity, tag, { ...values, action: 'command.applied', timeMs }),
    ];
  });
}

/** Gives the audit row of the acknowledgement, if the alarm has one. */
async function insertAlarm(
  database: Database,
  activity: DemoActivity,
  { tag, threshold, value, startMs, endMs }: Violation,
): Promise<AuditRow[]> {
  const { site, operator } = activity;
  const { level, limit, severity } = threshold;
  const id = randomUUID();
  const summary = summarizeLimit(tag, LEVEL_NAMES[level], value, limit);
  const ackMs = startMs + ACKNOWLEDGEMENT_DELAY_MS;
  // An alarm that is still active is left for the user to acknowledge.
  const isAcknowledged = endMs !== null;
  await database
    .insertInto('alarms')
    .values({
      ...createTagSource(tag, 'limit', level),
      ...(isAcknowledged && { ackBy: operator.id, ackByName: operator.displayName, ackAt: new Date(ackMs) }),
      id,
      sectionName: site.sections.find((section) => section.id === tag.sectionId)?.name ?? '',
      sourceName: tag.name,
      unit: tag.unit,
      severity,
      value: JSON.stringify(value),
      limit,
      summary,
      raisedAt: new Date(startMs),
      unacknowledgedSince: new Date(startMs),
      clearedAt: endMs === null ? null : new Date(endMs),
    })
    .execute();
  const entry = { action: 'alarm.acknowledged', timeMs: ackMs, targetId: id, after: { summary } } as const;
  return isAcknowledged ? [createAuditRow(activity, tag, entry)] : [];
}

/** Inserts the alarms that the timeline would have raised, and audits its commands and acknowledgements. */
export async function insertDemoActivity(database: Database, activity: DemoActivity): Promise<void> {
  const auditRows = listCommandRows(activity);
  for (const violation of listViolations(activity))
    auditRows.push(...(await insertAlarm(database, activity, violation)));
  // The audit log is listed in insertion order.
  auditRows.sort((first, second) => first.ts.getTime() - second.ts.getTime());
  await database.insertInto('auditEntries').values(auditRows).execute();
}
