import type { AuditAction } from '../audit/auditActions.js';
import type { NewAuditEntry } from '../audit/writeAuditEntries.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import { getStateLabel } from '../plant/getStateLabel.js';
import type { Command } from './commandSchemas.js';

export type AuditedTag = Pick<CatalogTag, 'name' | 'kind' | 'unit' | 'options'>;

export function createAuditEntry(action: AuditAction, command: Command, tag: AuditedTag): NewAuditEntry {
  return {
    actor: { userId: command.userId, displayName: command.userName },
    scope: command,
    action,
    target: { id: command.tagId, name: tag.name },
    before: { value: command.previous },
    after: {
      value: command.requested,
      unit: tag.unit,
      ...(typeof command.requested === 'boolean' && {
        isRunCommand: tag.kind === 'runCommand',
        trueLabel: getStateLabel(tag, true),
        falseLabel: getStateLabel(tag, false),
      }),
      commandId: command.id,
      reason: command.confirmedLateAt ? undefined : (command.reason ?? undefined),
    },
  };
}

/** The action that records the command's latest transition. An acknowledgement is not an outcome. */
export function getOutcomeAction({ state, confirmedLateAt }: Command): AuditAction | undefined {
  if (confirmedLateAt) return 'command.confirmedLate';
  return state === 'pending' || state === 'acknowledged' ? undefined : `command.${state}`;
}
