import { z } from 'zod';
import type { DataType, Tag, TagInput, TagKind, TestReadData } from '../../protocol/generated';
import { formatExactNumber, parseNumber } from '../formatting';
import type { TagProfile } from './driverProfiles';
import { nameSchema, optionTextsSchema, reportOptionErrors } from './formSchemas';
import { formatOptions, type ParsedOptions, parseOptions } from './optionFields';
import { listAllTagFields, selectTagFields } from './tagFields';

const CONTROL_KINDS: Readonly<Record<DataType, TagKind>> = { number: 'setpoint', bool: 'runCommand' };

const tagValuesSchema = z.object({
  name: nameSchema,
  unit: z.string().trim(),
  dataType: z.enum(['number', 'bool']),
  address: z.string().trim(),
  /** A setpoint or start/stop, whichever fits the data type. */
  isControl: z.boolean(),
  writable: z.boolean(),
  minWrite: z.string(),
  maxWrite: z.string(),
  options: optionTextsSchema,
});
export type TagFormValues = z.infer<typeof tagValuesSchema>;

export function hasWriteLimits({
  dataType,
  isControl,
}: Pick<TagFormValues, 'dataType' | 'isControl'>): boolean {
  return isControl && dataType === 'number';
}

function parseTagOptions(profile: TagProfile, values: TagFormValues): ParsedOptions {
  const { read, display, control } = selectTagFields(profile, values);
  return parseOptions([...read, ...display, ...control], values.options);
}

export function createTagFormSchema(profile: TagProfile): typeof tagValuesSchema {
  return tagValuesSchema.superRefine((values, context) => {
    reportOptionErrors(parseTagOptions(profile, values), context);
    if (!hasWriteLimits(values)) return;
    for (const name of ['minWrite', 'maxWrite'] as const) {
      const isNeeded = values.writable || values[name].trim() !== '';
      if (isNeeded && parseNumber(values[name]) === null) {
        context.addIssue({ code: 'custom', path: [name], message: 'Enter a number' });
      }
    }
  });
}

export function createTagFormValues(profile: TagProfile, tag: Tag | undefined): TagFormValues {
  return {
    name: tag?.name ?? '',
    unit: tag?.unit ?? '',
    dataType: tag?.dataType ?? 'number',
    address: tag?.address ?? '',
    isControl: tag !== undefined && tag.kind !== 'measure',
    writable: tag?.writable ?? false,
    minWrite: formatExactNumber(tag?.minWrite),
    maxWrite: formatExactNumber(tag?.maxWrite),
    options: formatOptions(listAllTagFields(profile), tag?.options ?? {}),
  };
}

export function createTagInput(profile: TagProfile, values: TagFormValues): TagInput {
  const { name, dataType, isControl } = values;
  return {
    name,
    unit: dataType === 'number' ? values.unit : '',
    dataType,
    kind: isControl ? CONTROL_KINDS[dataType] : 'measure',
    writable: isControl && values.writable,
    minWrite: hasWriteLimits(values) ? parseNumber(values.minWrite) : null,
    maxWrite: hasWriteLimits(values) ? parseNumber(values.maxWrite) : null,
    address: values.address || null,
    options: parseTagOptions(profile, values).options,
  };
}

export function createTestReadBody(profile: TagProfile, values: TagFormValues): TestReadData['body'] {
  const { options } = parseOptions(selectTagFields(profile, values).read, values.options);
  return { address: values.address.trim(), dataType: values.dataType, options };
}
