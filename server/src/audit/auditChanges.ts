import { isJsonObject } from '../runtime/collections.js';
import type { AuditChange, AuditValues } from './auditSchemas.js';

export interface ValueContext {
  /** Undefined when the tag is deleted, or hidden from the reader. */
  readonly getTagName: (tagId: string) => string | undefined;
  readonly formatTime: (isoTime: string) => string;
}

const MAX_VALUE_LENGTH = 300;

/** Identifiers, and values that the entry's sentence already states. */
const OMITTED_FIELDS = new Set(['commandId', 'isRunCommand', 'summary', 'version']);

/** Fields that are not listed get their name as words: `byteOrder` becomes "Byte order". */
const FIELD_LABELS = new Map(
  Object.entries({
    caCertificate: 'CA certificate',
    createdCount: 'Tags added',
    creatorRoles: 'Their roles',
    delaySeconds: 'Delay (s)',
    deviceCount: 'Devices',
    earlierCount: 'Earlier repeats',
    escalationMinutes: 'Escalate after (min)',
    feedbackTagId: 'Feedback tag',
    maxWrite: 'Highest setpoint',
    minWrite: 'Lowest setpoint',
    organizationRole: 'Organisation role',
    pollIntervalMs: 'Poll interval (ms)',
    pulseDurationMs: 'Pulse (ms)',
    qos: 'QoS',
    repeatMinutes: 'Repeat after (min)',
    setpointTagId: 'Setpoint tag',
    staleTimeoutSeconds: 'Stale after (s)',
    tagCount: 'Tags',
    timezone: 'Time zone',
    unitId: 'Unit ID',
    updatedCount: 'Tags updated',
  }),
);

const ENUM_FIELDS = new Set([
  'roles',
  'creatorRoles',
  'organizationRole',
  'protocol',
  'driver',
  'kind',
  'dataType',
  'type',
  'severity',
  'securityMode',
  'pulseAction',
]);

const ENUM_LABELS = new Map(
  Object.entries({
    bool: 'On or off',
    ethernetIp: 'EtherNet/IP',
    flow: 'Process flow',
    httpGateway: 'HTTP gateway',
    kpi: 'KPI number',
    lamp: 'Status lamp',
    mqtt: 'MQTT',
    opc: 'OPC UA',
    s7: 'Siemens S7',
    sparkline: 'Trend sparkline',
  }),
);

const LEVEL_LABELS = new Map(Object.entries({ LL: 'Low-low', L: 'Low', H: 'High', HH: 'High-high' }));

function convertToWords(identifier: string): string {
  const words = identifier
    .replace(/(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/^(is|has) /, '');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function getFieldLabel(field: string): string {
  return FIELD_LABELS.get(field) ?? convertToWords(field);
}

function formatText(field: string, text: string, context: ValueContext): string {
  if (ENUM_FIELDS.has(field)) return ENUM_LABELS.get(text) ?? convertToWords(text);
  if (field.endsWith('TagId')) return context.getTagName(text) ?? 'Another tag';
  if (field === 'shelvedUntil') return context.formatTime(text);
  return text.length > MAX_VALUE_LENGTH ? `${[...text].slice(0, MAX_VALUE_LENGTH).join('')}…` : text;
}

function formatValue(field: string, value: unknown, context: ValueContext): string | null {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return formatText(field, value, context) || null;
  if (Array.isArray(value)) return value.map((item) => formatValue(field, item, context)).join(', ') || null;
  return null;
}

interface LabelledValue {
  readonly field: string;
  readonly value: unknown;
}

function flattenThreshold({ level, ...settings }: AuditValues): [string, LabelledValue][] {
  // Zero is the default deadband and delay, and would only add noise.
  const statedSettings = Object.entries(settings).filter(
    ([field, value]) => field === 'limit' || value !== 0,
  );
  return flattenValues(
    Object.fromEntries(statedSettings),
    typeof level === 'string' ? LEVEL_LABELS.get(level) : undefined,
  );
}

/** Gives each leaf of `values` under its label, such as "High limit" for the limit of the H threshold. */
function flattenValues(values: AuditValues, parentLabel?: string): [string, LabelledValue][] {
  return Object.entries(values).flatMap(([field, value]): [string, LabelledValue][] => {
    if (OMITTED_FIELDS.has(field)) return [];
    const label = parentLabel ? `${parentLabel} ${getFieldLabel(field).toLowerCase()}` : getFieldLabel(field);
    if (field === 'thresholds' && Array.isArray(value))
      return value.filter(isJsonObject).flatMap(flattenThreshold);
    return isJsonObject(value) ? flattenValues(value, label) : [[label, { field, value }]];
  });
}

/** The fields whose values differ, in the user's words. */
export function listChanges(
  before: AuditValues | null,
  after: AuditValues | null,
  context: ValueContext,
): AuditChange[] {
  const previousValues = new Map(flattenValues(before ?? {}));
  const values = new Map(flattenValues(after ?? {}));
  const formatEntry = (entry: LabelledValue | undefined): string | null =>
    entry ? formatValue(entry.field, entry.value, context) : null;
  return [...new Set([...values.keys(), ...previousValues.keys()])]
    .filter(
      (label) =>
        JSON.stringify(previousValues.get(label)?.value) !== JSON.stringify(values.get(label)?.value),
    )
    .map((label) => ({
      label,
      before: formatEntry(previousValues.get(label)),
      after: formatEntry(values.get(label)),
    }))
    .filter((change) => change.before !== null || change.after !== null);
}
