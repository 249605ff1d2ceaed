import { z } from 'zod';

export const NUMBER_OPTION_FIELDS = [
  'scale',
  'offset',
  'bitIndex',
  'decimals',
  'rangeMin',
  'rangeMax',
] as const;
export const TEXT_OPTION_FIELDS = [
  'trueLabel',
  'falseLabel',
  'valuePath',
  'qualityPath',
  'timestampPath',
  'trueValue',
  'falseValue',
  'commandTopic',
  'commandTemplate',
] as const;

/** Kepware's way to give a scale and an offset. Imported, never exported. */
const SCALING_FIELDS = ['scalingMode', 'rawLow', 'rawHigh', 'scaledLow', 'scaledHigh', 'negate'] as const;

/** In the order of an export. Write access, feedback and pulses are deliberately not part of a tag list. */
export const EXPORTED_FIELDS = [
  'name',
  'address',
  'type',
  'byteOrder',
  'unit',
  ...NUMBER_OPTION_FIELDS,
  'invalidRawValues',
  'kind',
  'minWrite',
  'maxWrite',
  ...TEXT_OPTION_FIELDS,
] as const;
export type ExportedField = (typeof EXPORTED_FIELDS)[number];

export const tagListFieldSchema = z
  .enum([...EXPORTED_FIELDS, ...SCALING_FIELDS])
  .meta({ id: 'TagListField' });
export type TagListField = z.infer<typeof tagListFieldSchema>;

/** Headers that other products use, as keywords. Each field's own name is recognised too. */
const HEADER_SYNONYMS: Partial<Record<TagListField, readonly string[]>> = {
  name: ['tag', 'tagname', 'symbol', 'variable'],
  address: [
    'logicaladdress',
    'tagaddress',
    'register',
    'registeraddress',
    'modbusaddress',
    'topic',
    'nodeid',
  ],
  type: ['datatype', 'rawtype'],
  byteOrder: ['wordorder', 'endianness'],
  unit: ['units', 'engunits', 'engineeringunits', 'engineeringunit', 'uom'],
  scale: ['scalefactor', 'factor', 'multiplier'],
  bitIndex: ['bit'],
  valuePath: ['jsonpath'],
  scalingMode: ['scaling'],
  negate: ['negatevalue'],
};

/** Drops case, width, spaces and punctuation, so that “Byte Order” and `byte_order` compare equal. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}

const FIELDS_BY_HEADER = new Map(
  tagListFieldSchema.options.flatMap((field) =>
    [normalizeKeyword(field), ...(HEADER_SYNONYMS[field] ?? [])].map((header) => [header, field] as const),
  ),
);

/** The field of each header, or null where it is unknown. */
export function recognizeHeaders(headers: readonly string[]): (TagListField | null)[] {
  const fields = headers.map((header) => FIELDS_BY_HEADER.get(normalizeKeyword(header)) ?? null);
  // Without a raw range beside it, a "Scaling" column holds the factor itself.
  return fields.includes('rawLow')
    ? fields
    : fields.map((field) => (field === 'scalingMode' ? 'scale' : field));
}

/** `byteOrder` becomes `byte order`. */
export function formatHeader(field: TagListField): string {
  return field.replaceAll(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}
