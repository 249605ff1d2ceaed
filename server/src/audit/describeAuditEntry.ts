import type { AuditAction } from './auditActions.js';
import { getAuditCategory } from './auditCategories.js';
import { listChanges, type ValueContext } from './auditChanges.js';
import type { AuditEntry, AuditValues, StoredAuditEntry } from './auditSchemas.js';

interface SentenceParts {
  readonly who: string;
  readonly what: string;
  /** The section's name, "the whole site" or "the organisation". */
  readonly where: string;
  /** What a command asked for, such as "start Pump P-101" or "set Pressure to 40 bar". */
  readonly request: string;
  /** The alarm's own text in brackets, with a leading space, or empty. */
  readonly alarm: string;
}

const SENTENCES: Record<AuditAction, (parts: SentenceParts) => string> = {
  'site.created': ({ who, what }) => `${who} created the site ${what}`,
  'site.updated': ({ who, what }) => `${who} changed the site ${what}`,
  'site.deleted': ({ who, what }) => `${who} deleted the site ${what}`,
  'section.created': ({ who, what }) => `${who} added the section ${what}`,
  'section.updated': ({ who, what }) => `${who} changed the section ${what}`,
  'section.deleted': ({ who, what }) => `${who} deleted the section ${what}`,
  'sections.reordered': ({ who, what }) => `${who} moved the section ${what}`,
  'device.created': ({ who, what }) => `${who} added the device ${what}`,
  'device.updated': ({ who, what }) => `${who} changed the device ${what}`,
  'device.deleted': ({ who, what }) => `${who} deleted the device ${what}`,
  'devices.reordered': ({ who, what }) => `${who} moved the device ${what}`,
  'device.keyIssued': ({ who, what }) => `${who} issued a gateway key for ${what}`,
  'device.keyRevoked': ({ who, what }) => `${who} revoked the gateway key of ${what}`,
  'tag.created': ({ who, what }) => `${who} added the tag ${what}`,
  'tag.updated': ({ who, what }) => `${who} changed the tag ${what}`,
  'tag.deleted': ({ who, what }) => `${who} deleted the tag ${what}`,
  'tags.reordered': ({ who, what }) => `${who} moved the tag ${what}`,
  'tags.imported': ({ who, what }) => `${who} imported tags into ${what}`,
  'widget.created': ({ who, what }) => `${who} added the widget ${what}`,
  'widget.updated': ({ who, what }) => `${who} changed the widget ${what}`,
  'widget.deleted': ({ who, what }) => `${who} deleted the widget ${what}`,
  'thresholds.updated': ({ who, what }) => `${who} changed the thresholds of ${what}`,
  'communicationRule.updated': ({ who, what }) => `${who} changed the offline alarm of ${what}`,
  'alarmSettings.updated': ({ who, what }) => `${who} changed the alarm escalation of ${what}`,
  'alarm.acknowledged': ({ who, what, alarm }) => `${who} acknowledged the alarm on ${what}${alarm}`,
  'alarm.shelved': ({ who, what, alarm }) => `${who} shelved the alarm on ${what}${alarm}`,
  'alarm.unshelved': ({ who, what, alarm }) => `${who} unshelved the alarm on ${what}${alarm}`,
  'command.sent': ({ who, request }) => `${who} asked to ${request}`,
  'command.refused': ({ who, request }) => `${who}’s command to ${request} was refused`,
  'command.applied': ({ who, request }) => `${who}’s command to ${request} was applied`,
  'command.failed': ({ who, request }) => `${who}’s command to ${request} failed`,
  'command.timedOut': ({ who, request }) => `${who}’s command to ${request} timed out`,
  'command.confirmedLate': ({ who, request }) =>
    `${who}’s command to ${request} was confirmed after it had timed out`,
  'invitation.sent': ({ who, what, where }) => `${who} invited ${what} to ${where}`,
  'invitation.revoked': ({ who, what, where }) => `${who} revoked the invitation of ${what} to ${where}`,
  'invitation.accepted': ({ who, where }) => `${who} accepted an invitation to ${where}`,
  'grants.updated': ({ who, what, where }) => `${who} changed the roles of ${what} for ${where}`,
  'user.created': ({ what }) => `An account was created for ${what}`,
  'user.removed': ({ who, what, where }) => `${who} removed ${what} from ${where}`,
  'user.organizationRoleChanged': ({ who, what }) => `${who} changed the organisation role of ${what}`,
  'user.passwordChanged': ({ who }) => `${who} changed their password`,
};

function formatCommandValue(
  value: unknown,
  { unit, trueLabel, falseLabel }: Record<string, unknown>,
): string | null {
  const stateLabel = value ? trueLabel : falseLabel;
  if (typeof value === 'boolean') return typeof stateLabel === 'string' ? stateLabel : value ? 'On' : 'Off';
  if (typeof value !== 'number') return null;
  return typeof unit === 'string' && unit !== '' ? `${value} ${unit}` : String(value);
}

/** Joins a command's values with its unit or state labels, which are stored once. */
function getCommandValues({ before, after }: StoredAuditEntry): [AuditValues, AuditValues] {
  const { unit, trueLabel, falseLabel, value, ...details } = after ?? {};
  const format = { unit, trueLabel, falseLabel };
  return [
    { value: formatCommandValue(before?.value, format) },
    { value: formatCommandValue(value, format), ...details },
  ];
}

function describeRequest({ targetName, after }: StoredAuditEntry): string {
  if (after?.isRunCommand) return `${after.value ? 'start' : 'stop'} ${targetName}`;
  return `set ${targetName} to ${formatCommandValue(after?.value, after ?? {}) ?? 'a new value'}`;
}

export function describeAuditEntry(entry: StoredAuditEntry, context: ValueContext): AuditEntry {
  const category = getAuditCategory(entry.action);
  const [before, after] = category === 'commands' ? getCommandValues(entry) : [entry.before, entry.after];
  const summary = SENTENCES[entry.action]({
    who: entry.userName ?? 'The server',
    what: entry.targetName,
    where: entry.sectionName ?? (entry.siteId === null ? 'the organisation' : 'the whole site'),
    request: describeRequest(entry),
    alarm: typeof after?.summary === 'string' ? ` (${after.summary})` : '',
  });
  // The sentence already gives the name of what was added or deleted.
  const changes = listChanges(before, after, context).filter(
    ({ label }) => label !== 'Name' || (before && after),
  );
  return { ...entry, category, summary, changes };
}
