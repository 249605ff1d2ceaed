import { type DriverName, rawTypeSchema, type TagOptions } from '../../drivers/driverOptions.js';
import type { TagSettings } from '../tagSettings.js';
import { parseByteOrderCell, parseKindCell, parseNumberListCell, parseTypeCell } from './cellValues.js';
import { NUMBER_OPTION_FIELDS, TEXT_OPTION_FIELDS } from './columns.js';
import { readLinearScaling } from './linearScaling.js';
import type { RowReader } from './RowReader.js';

/** The other protocols declare each value's type themselves. */
const RAW_TYPE_DRIVERS: readonly DriverName[] = ['modbus', 's7'];

const NEW_TAG: TagSettings = {
  name: '',
  unit: '',
  dataType: 'number',
  kind: 'measure',
  writable: false,
  minWrite: null,
  maxWrite: null,
  address: null,
  options: {},
};

/** Text from macOS or a web page can differ invisibly from the same name typed on a phone. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replaceAll(/\p{Zs}/gu, ' ');
}

function readOptions(row: RowReader, baseOptions: TagOptions): TagOptions {
  const options = { ...baseOptions };
  if (row.hasColumn('rawLow')) options.scale = options.offset = undefined;
  for (const field of NUMBER_OPTION_FIELDS) if (row.hasColumn(field)) options[field] = row.readNumber(field);
  for (const field of TEXT_OPTION_FIELDS) if (row.hasColumn(field)) options[field] = row.readText(field);
  if (row.hasColumn('byteOrder')) options.byteOrder = row.readValue('byteOrder', parseByteOrderCell);
  if (row.hasColumn('invalidRawValues')) {
    options.invalidRawValues = row.readValue('invalidRawValues', parseNumberListCell);
  }

  const linearScaling = readLinearScaling(row);
  if (linearScaling && (options.scale !== undefined || options.offset !== undefined)) {
    row.reportProblem('rawLow', 'Give either a scale and offset or a raw and scaled range, not both.');
  }
  return { ...options, ...linearScaling };
}

function applyType(row: RowReader, settings: TagSettings, driver: DriverName): TagSettings {
  const type = row.readValue('type', parseTypeCell);
  if (type === undefined || (type === 'bool' && settings.dataType === 'bool')) return settings;
  const dataType = type === 'bool' ? 'bool' : 'number';
  if (!RAW_TYPE_DRIVERS.includes(driver)) return { ...settings, dataType };
  if (type === 'byte' && driver === 'modbus')
    row.reportProblem('type', 'A Modbus register has 16 bits. Use uint16.');
  // An S7 byte needs no raw type, because its address gives the width.
  const rawType = rawTypeSchema.safeParse(type).data;
  return { ...settings, dataType, options: { ...settings.options, rawType } };
}

/** A column that the file lacks keeps the stored value. An empty cell resets it, except for the type and the kind. */
export function readTagRow(
  row: RowReader,
  storedTag: TagSettings | undefined,
  driver: DriverName,
): TagSettings {
  const base = storedTag ?? NEW_TAG;
  const name = normalizeName(row.readText('name') ?? '');
  // Catches totals, notes and other lines of a sheet that are not tags.
  if (row.hasColumn('address') && !row.readText('address') && !row.readText('type')) {
    row.reportProblem(
      'address',
      'Enter an address, or a type for a tag that isn’t connected yet. Remove lines that aren’t tags.',
    );
  }
  const settings: TagSettings = {
    name: name === normalizeName(base.name) ? base.name : name,
    unit: row.hasColumn('unit') ? (row.readText('unit') ?? '') : base.unit,
    dataType: base.dataType,
    kind: row.readValue('kind', parseKindCell) ?? base.kind,
    writable: base.writable,
    minWrite: row.hasColumn('minWrite') ? (row.readNumber('minWrite') ?? null) : base.minWrite,
    maxWrite: row.hasColumn('maxWrite') ? (row.readNumber('maxWrite') ?? null) : base.maxWrite,
    address: row.hasColumn('address') ? (row.readText('address') ?? null) : base.address,
    options: readOptions(row, base.options),
  };
  return applyType(row, settings, driver);
}
