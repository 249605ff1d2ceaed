import { z } from 'zod';
import { ApiRefusalError } from '../../protocol/apiErrors';
import type { ApiClient } from '../../protocol/createApiClient';
import {
  setNotifyPref,
  setThresholds,
  type AlarmRule,
  type Level,
  type NotifyPrefInput,
  type Severity,
  type Tag,
  type ThresholdInput,
} from '../../protocol/generated';
import {
  appendUnit,
  formatExactNumber,
  numberTextSchema,
  optionalNumberTextSchema,
  parseNumber,
  SEVERITY_LABELS,
} from '../formatting';
import { deadbandTextSchema, delayTextSchema, severitySchema } from './ruleSchemas';
import { findThresholdErrors, LEVELS_ASCENDING } from './thresholdRules';

interface CommonRuleValues {
  isEnabled: boolean;
  deadband: string;
  severity: Severity;
  delaySeconds: string;
}

export interface ThresholdFormValues {
  levels: Record<Level, CommonRuleValues & { limit: string }>;
  /** The state rule of a bool tag, or the deviation rule of a number tag. */
  alarmRule: CommonRuleValues & { alarmValue: boolean; setpointTagId: string; maxDeviation: string };
  personal: { enabled: boolean; above: string; below: string };
}

interface ParsedForm {
  /** The enabled levels whose own fields are valid. */
  readonly thresholds: ThresholdInput[];
  readonly alarmRule: AlarmRule | null;
  readonly preference: NotifyPrefInput | undefined;
  /** By form path. */
  readonly errors: Readonly<Record<string, string>>;
}

const commonFields = { severity: severitySchema, delaySeconds: delayTextSchema };
const levelSchema = z.object({ limit: numberTextSchema, deadband: deadbandTextSchema, ...commonFields });
const stateRuleSchema = z.object({ kind: z.literal('state'), alarmValue: z.boolean(), ...commonFields });
const deviationRuleSchema = z
  .object({
    kind: z.literal('deviation'),
    setpointTagId: z.string().min(1, 'Choose the setpoint'),
    maxDeviation: numberTextSchema.pipe(z.number().positive('Must be above 0')),
    deadband: deadbandTextSchema,
    ...commonFields,
  })
  .refine(({ deadband, maxDeviation }) => !(deadband >= maxDeviation), {
    path: ['deadband'],
    error: 'The deadband must be less than the allowed difference',
  });
const personalSchema = z
  .object({ enabled: z.boolean(), above: optionalNumberTextSchema, below: optionalNumberTextSchema })
  .refine(({ above, below }) => above === null || below === null || !(above <= below), {
    path: ['above'],
    error: 'Must be higher than your lower limit',
  });

function formatOptionalNumber(value: number | null | undefined): string {
  return typeof value === 'number' ? formatExactNumber(value) : '';
}

function createCommonValues(
  rule: { deadband?: number; severity: Severity; delaySeconds: number } | undefined,
  defaultSeverity: Severity,
): CommonRuleValues {
  return {
    isEnabled: rule !== undefined,
    deadband: formatExactNumber(rule?.deadband ?? 0),
    severity: rule?.severity ?? defaultSeverity,
    delaySeconds: String(rule?.delaySeconds ?? 0),
  };
}

export function createThresholdFormValues(
  tag: Tag,
  preference: NotifyPrefInput | undefined,
): ThresholdFormValues {
  const createLevel = (level: Level, defaultSeverity: Severity): ThresholdFormValues['levels'][Level] => {
    const threshold = tag.thresholds.find((candidate) => candidate.level === level);
    return {
      ...createCommonValues(threshold, defaultSeverity),
      limit: formatOptionalNumber(threshold?.limit),
    };
  };
  const stateRule = tag.dataType === 'bool' && tag.alarmRule?.kind === 'state' ? tag.alarmRule : undefined;
  const deviationRule =
    tag.dataType === 'number' && tag.alarmRule?.kind === 'deviation' ? tag.alarmRule : undefined;
  return {
    levels: {
      LL: createLevel('LL', 'critical'),
      L: createLevel('L', 'warning'),
      H: createLevel('H', 'warning'),
      HH: createLevel('HH', 'critical'),
    },
    alarmRule: {
      ...createCommonValues(stateRule ?? deviationRule, 'warning'),
      alarmValue: stateRule?.alarmValue ?? true,
      setpointTagId: deviationRule?.setpointTagId ?? '',
      maxDeviation: formatOptionalNumber(deviationRule?.maxDeviation),
    },
    personal: {
      enabled: preference?.enabled ?? true,
      above: tag.dataType === 'number' ? formatOptionalNumber(preference?.above) : '',
      below: tag.dataType === 'number' ? formatOptionalNumber(preference?.below) : '',
    },
  };
}

/** `Warning · deadband 0.2 bar · after 5 s`. Pass a null `unit` for a rule without a deadband. */
export function describeRuleSettings(
  { severity, deadband, delaySeconds }: CommonRuleValues,
  unit: string | null,
): string {
  const settings: string[] = [SEVERITY_LABELS[severity]];
  if (unit !== null) settings.push(`deadband ${appendUnit(deadband, unit)}`);
  if (parseNumber(delaySeconds)) settings.push(`after ${delaySeconds} s`);
  return settings.join(' · ');
}

/** Parses each part by itself, so that the preview and the order check work while another field is incomplete. */
export function parseThresholdForm(tag: Tag, values: ThresholdFormValues): ParsedForm {
  const errors: Record<string, string> = {};
  function parsePart<Output>(path: string, schema: z.ZodType<Output>, input: object): Output | undefined {
    const result = schema.safeParse(input);
    for (const issue of result.error?.issues ?? []) errors[[path, ...issue.path].join('.')] ??= issue.message;
    return result.data;
  }

  const isNumberTag = tag.dataType === 'number';
  const thresholds = LEVELS_ASCENDING.filter(
    (level) => isNumberTag && values.levels[level].isEnabled,
  ).flatMap((level) => {
    const fields = parsePart(`levels.${level}`, levelSchema, values.levels[level]);
    return fields ? { level, ...fields } : [];
  });
  for (const [path, message] of Object.entries(findThresholdErrors(thresholds, tag.unit)))
    errors[`levels.${path}`] = message;

  const ruleInput = { ...values.alarmRule, kind: isNumberTag ? 'deviation' : 'state' };
  const ruleSchema = isNumberTag ? deviationRuleSchema : stateRuleSchema;
  const alarmRule = ruleInput.isEnabled
    ? parsePart<AlarmRule>('alarmRule', ruleSchema, ruleInput)
    : undefined;
  const preference = parsePart('personal', personalSchema, values.personal);
  return { thresholds, alarmRule: alarmRule ?? null, preference, errors };
}

export function createThresholdFormSchema(tag: Tag): z.ZodType<ThresholdFormValues, ThresholdFormValues> {
  return z.custom<ThresholdFormValues>().superRefine((values, context) => {
    for (const [path, message] of Object.entries(parseThresholdForm(tag, values).errors)) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  });
}

/** The server names a threshold by its index in the request, and the form by its level. */
function renameErrorPaths(error: unknown, thresholds: readonly ThresholdInput[]): unknown {
  if (!(error instanceof ApiRefusalError)) return error;
  const renamePath = (path: string): string =>
    path
      .replace(/^thresholds\.(\d)/, (_match, index) => `levels.${thresholds[Number(index)]?.level ?? ''}`)
      .replace(/^(above|below)$/, 'personal.$1');
  const entries = Object.entries(error.fieldErrors).map(
    ([path, message]) => [renamePath(path), message] as const,
  );
  return new ApiRefusalError(error.status, {
    code: error.code,
    reason: error.reason,
    fieldErrors: Object.fromEntries(entries),
  });
}

/** Sends only the parts that changed, so that saving a personal limit needs no permission and makes no audit entry. */
export async function saveThresholdForm(
  client: ApiClient,
  tag: Tag,
  { initialValues, values }: { initialValues: ThresholdFormValues; values: ThresholdFormValues },
): Promise<void> {
  const { thresholds, alarmRule, preference } = parseThresholdForm(tag, values);
  const initial = parseThresholdForm(tag, initialValues);
  const isChanged = (current: unknown, previous: unknown): boolean =>
    JSON.stringify(current) !== JSON.stringify(previous);
  const path = { tagId: tag.id };
  try {
    // The preference goes first: it is safe to send again if the thresholds are refused.
    if (preference && isChanged(preference, initial.preference))
      await setNotifyPref({ client, path, body: preference });
    if (isChanged([thresholds, alarmRule], [initial.thresholds, initial.alarmRule])) {
      await setThresholds({ client, path, body: { thresholds, alarmRule, version: tag.version } });
    }
  } catch (error) {
    throw renameErrorPaths(error, thresholds);
  }
}
