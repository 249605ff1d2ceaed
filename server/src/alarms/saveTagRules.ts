import type { Actor } from '../access/permissions.js';
import type { NewAuditEntry } from '../audit/writeAuditEntries.js';
import type { Database } from '../database/database.js';
import type { FieldErrors } from '../http/ApiError.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import { updateVersionedRow } from '../plant/plantQueries.js';
import { canBeSetpointOf } from './conditions.js';
import { validateThresholds } from './thresholdRules.js';
import type { AlarmRule, ThresholdInput } from './thresholdSchemas.js';

interface TagRules {
  readonly thresholds: readonly ThresholdInput[];
  /** Undefined keeps the tag's rule, and null removes it. */
  readonly alarmRule?: AlarmRule | null;
}

export function validateTagRules(
  catalog: PlantCatalog,
  tag: CatalogTag,
  { thresholds, alarmRule }: TagRules,
): FieldErrors {
  const errors = validateThresholds(thresholds, tag.unit);
  if (tag.dataType === 'bool') {
    if (thresholds.length > 0) errors.thresholds = 'An on/off tag can’t have limits. Use a state alarm.';
    if (alarmRule?.kind === 'deviation')
      errors['alarmRule.kind'] = 'An on/off tag can’t have a deviation alarm.';
  } else if (alarmRule?.kind === 'state') {
    errors['alarmRule.kind'] = 'Only an on/off tag can have a state alarm.';
  } else if (alarmRule) {
    if (!canBeSetpointOf(tag, catalog.getTag(alarmRule.setpointTagId))) {
      errors['alarmRule.setpointTagId'] = 'Choose another number tag in the same section.';
    }
    if (alarmRule.deadband >= alarmRule.maxDeviation) {
      errors['alarmRule.deadband'] = 'The deadband must be less than the allowed difference.';
    }
  }
  return errors;
}

function describeRules({ thresholds, alarmRule }: TagRules): object {
  return {
    thresholds: thresholds.map(({ level, limit, deadband, severity, delaySeconds }) => ({
      level,
      limit,
      deadband,
      severity,
      delaySeconds,
    })),
    alarmRule: alarmRule ?? null,
  };
}

/** Gives 409 unless the stored tag is still `tag`, so the audit entry's previous values are exact. */
export async function saveTagRules(
  transaction: Database,
  actor: Actor,
  tag: CatalogTag,
  rules: TagRules,
): Promise<NewAuditEntry[]> {
  const { thresholds, alarmRule = tag.alarmRule } = rules;
  await updateVersionedRow(transaction, 'tags', tag, {
    alarmRule: alarmRule ? JSON.stringify(alarmRule) : null,
  });

  await transaction.deleteFrom('thresholds').where('tagId', '=', tag.id).execute();
  const rows = thresholds.map((threshold) => ({
    ...threshold,
    tagId: tag.id,
    id: tag.thresholds.find(({ level }) => level === threshold.level)?.id,
  }));
  if (rows.length > 0) await transaction.insertInto('thresholds').values(rows).execute();

  const [before, after] = [tag, { thresholds, alarmRule }].map(describeRules);
  return [{ actor, scope: tag, action: 'thresholds.updated', target: tag, before, after }];
}
