import type { DataType } from '../../protocol/generated';
import type { TagOptionField, TagProfile } from './driverProfiles';
import type { OptionTexts } from './optionFields';

const SCALING_FIELDS: readonly TagOptionField[] = [
  { name: 'scale', label: 'Multiply by', input: 'number', placeholder: '1', dataType: 'number' },
  {
    name: 'offset',
    label: 'Offset',
    hint: 'Added to the value after multiplying.',
    input: 'number',
    placeholder: '0',
    dataType: 'number',
    isAdvanced: true,
  },
  {
    name: 'invalidRawValues',
    label: 'Invalid values',
    input: 'numberList',
    placeholder: 'e.g. -9999 0x8000',
    hint: 'Raw values that mean a sensor fault. They show as bad quality.',
    isAdvanced: true,
  },
];

const DISPLAY_FIELDS: readonly TagOptionField[] = [
  { name: 'decimals', label: 'Decimal places', input: 'integer', dataType: 'number', isAdvanced: true },
  { name: 'rangeMin', label: 'Range bar from', input: 'number', dataType: 'number', isAdvanced: true },
  { name: 'rangeMax', label: 'Range bar to', input: 'number', dataType: 'number', isAdvanced: true },
  {
    name: 'trueLabel',
    label: 'Show on as',
    input: 'text',
    placeholder: 'e.g. Open',
    dataType: 'bool',
    isAdvanced: true,
  },
  {
    name: 'falseLabel',
    label: 'Show off as',
    input: 'text',
    placeholder: 'e.g. Closed',
    dataType: 'bool',
    isAdvanced: true,
  },
];

/** The editor shows it as a tag picker. */
export const FEEDBACK_FIELD: TagOptionField = {
  name: 'feedbackTagId',
  label: 'Feedback tag',
  input: 'code',
  hint: 'A command counts as applied when this tag shows the requested value.',
};

const PULSE_DURATION_FIELD: TagOptionField = {
  name: 'pulseDurationMs',
  label: 'Pulse for',
  input: 'integer',
  unit: 'ms',
  hint: 'For a push button: writes on, then off. Needs a feedback tag.',
  dataType: 'bool',
};

const PULSE_ACTION_FIELD: TagOptionField = {
  name: 'pulseAction',
  label: 'The pulse',
  input: 'choice',
  choices: [
    { value: 'start', label: 'Starts' },
    { value: 'stop', label: 'Stops' },
  ],
  placeholder: 'start',
  dataType: 'bool',
};

interface TagFieldSelection {
  readonly dataType: DataType;
  readonly isControl: boolean;
  readonly options: OptionTexts;
}

interface TagFields {
  readonly read: readonly TagOptionField[];
  readonly display: readonly TagOptionField[];
  readonly control: readonly TagOptionField[];
}

export function listAllTagFields({ readFields, writeFields = [] }: TagProfile): TagOptionField[] {
  return [
    ...readFields,
    ...SCALING_FIELDS,
    ...DISPLAY_FIELDS,
    ...writeFields,
    FEEDBACK_FIELD,
    PULSE_DURATION_FIELD,
    PULSE_ACTION_FIELD,
  ];
}

/** The options that apply to a tag of this driver, type and use. */
export function selectTagFields(
  { readFields, writeFields = [] }: TagProfile,
  { dataType, isControl, options }: TagFieldSelection,
): TagFields {
  const selectApplicable = (fields: readonly TagOptionField[]): TagOptionField[] =>
    fields
      .filter((field) => field.dataType === undefined || field.dataType === dataType)
      .map((field) => (field.isEssential?.(options) ? { ...field, isAdvanced: false } : field));
  const hasPulse = Boolean(options.pulseDurationMs?.trim());
  const controlFields = [
    ...writeFields,
    FEEDBACK_FIELD,
    PULSE_DURATION_FIELD,
    ...(hasPulse ? [PULSE_ACTION_FIELD] : []),
  ];
  return {
    read: selectApplicable([...readFields, ...SCALING_FIELDS]),
    display: selectApplicable(DISPLAY_FIELDS),
    control: isControl ? selectApplicable(controlFields) : [],
  };
}
