import type { TagImport, TagImportRow, TagListField } from '../../protocol/generated';
import { formatCount, formatExactNumber, formatInteger } from '../formatting';
import { RAW_TYPE_LABELS } from './driverProfiles';

export const IMPORT_FIELD_LABELS: Readonly<Record<TagListField, string>> = {
  name: 'Name',
  address: 'Address',
  type: 'Type',
  unit: 'Unit',
  scale: 'Multiply by',
  offset: 'Offset',
  byteOrder: 'Byte order',
  bitIndex: 'Bit',
  decimals: 'Decimal places',
  rangeMin: 'Range bar from',
  rangeMax: 'Range bar to',
  invalidRawValues: 'Invalid values',
  kind: 'Used as',
  minWrite: 'Lowest allowed',
  maxWrite: 'Highest allowed',
  trueLabel: 'Show on as',
  falseLabel: 'Show off as',
  valuePath: 'Value path',
  qualityPath: 'Quality path',
  timestampPath: 'Time path',
  trueValue: 'Message for on',
  falseValue: 'Message for off',
  commandTopic: 'Command topic',
  commandTemplate: 'Command message',
  scalingMode: 'Scaling (linear or none)',
  rawLow: 'Raw low',
  rawHigh: 'Raw high',
  scaledLow: 'Scaled low',
  scaledHigh: 'Scaled high',
  negate: 'Negate',
};

/** `3 new · 1 changed · 12 unchanged` */
export function summarizeImport({ createdCount, updatedCount, unchangedCount }: TagImport): string {
  const counts = { new: createdCount, changed: updatedCount, unchanged: unchangedCount };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatInteger(count)} ${label}`)
    .join(' · ');
}

export function formatChangedTagCount({ createdCount, updatedCount }: TagImport): string {
  return formatCount(createdCount + updatedCount, 'tag');
}

/** How the row was understood: `40003 · 16-bit unsigned · × 0.1 · m³/h`. */
export function describeImportRow({ address, dataType, unit, options, changedFields }: TagImportRow): string {
  const { rawType, byteOrder, valuePath, scale = 1, offset = 0 } = options;
  const settings = [
    address ?? 'No address',
    valuePath,
    dataType === 'bool' ? 'On/off' : rawType && RAW_TYPE_LABELS[rawType],
    byteOrder,
    scale !== 1 && `× ${formatExactNumber(scale)}`,
    offset !== 0 && `${offset < 0 ? '−' : '+'} ${formatExactNumber(Math.abs(offset))}`,
    unit,
  ];
  const changes = changedFields.map((field) => IMPORT_FIELD_LABELS[field].toLowerCase()).join(', ');
  return settings.filter(Boolean).join(' · ') + (changes && `\nChanges: ${changes}`);
}
