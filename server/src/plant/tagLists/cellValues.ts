import type { ByteOrder, RawType } from '../../drivers/driverOptions.js';
import type { DataType } from '../../telemetry/readingSchemas.js';
import type { TagKind } from '../plantSchemas.js';
import { normalizeKeyword } from './columns.js';

const MAX_QUOTED_LENGTH = 40;
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** 1.234 and 1,234 are a fraction in one locale and a thousand in another. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const HEXADECIMAL_NUMBER = /^0x[\da-f]{1,13}$/i;
/** The CSV writer puts an apostrophe before these characters, so that a spreadsheet runs no formula. */
const ESCAPED_FORMULA = /^'+[=+\-@＝＋－＠]/;

/** A cell that cannot be read. The message is a sentence for the user. */
export class CellError extends Error {}

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export function unescapeFormula(text: string): string {
  return ESCAPED_FORMULA.test(text) ? text.slice(1) : text;
}

/** Keeps an apostrophe that belongs to the text from being taken for the writer's escape. */
export function escapeLeadingApostrophe(text: string): string {
  return ESCAPED_FORMULA.test(text) ? `'${text}` : text;
}

export function parseNumberCell(cell: string, delimiter: string): number {
  const text = cell.replace('−', '-');
  const number = Number(text.replace(',', '.'));
  if (!DECIMAL_NUMBER.test(text) || !Number.isFinite(number)) {
    throw new CellError(`${quoteCell(cell)} isn’t a number. Write it like 1250 or 0.5.`);
  }
  // Locales that group digits with a point do not separate fields with a comma.
  const isDecimalPoint = delimiter === ',' && text.includes('.');
  if (AMBIGUOUS_NUMBER.test(text) && !isDecimalPoint) {
    const integerText = text.replace(/[.,]/, '');
    throw new CellError(
      `${quoteCell(cell)} could be a fraction or thousands. Write ${text}0 for the fraction, or ${integerText}.`,
    );
  }
  return number;
}

export function parseNumberListCell(cell: string, delimiter: string): number[] {
  if (cell.includes(',')) throw new CellError('Separate the values with spaces, and use a decimal point.');
  return cell
    .split(/\s+/)
    .map((text) => (HEXADECIMAL_NUMBER.test(text) ? Number(text) : parseNumberCell(text, delimiter)));
}

/** Creates a parser that accepts each value's own name and its synonyms, in any case. */
export function createKeywordParser<Value extends string>(
  synonymsByValue: Readonly<Record<Value, readonly string[]>>,
): (cell: string) => Value {
  const values = Object.keys(synonymsByValue) as Value[];
  const valuesByKeyword = new Map(
    values.flatMap((value) =>
      [normalizeKeyword(value), ...synonymsByValue[value]].map((keyword) => [keyword, value] as const),
    ),
  );
  return (cell) => {
    const value = valuesByKeyword.get(normalizeKeyword(cell));
    if (value === undefined) throw new CellError(`${quoteCell(cell)} isn’t one of ${values.join(', ')}.`);
    return value;
  };
}

/** The synonyms are the names in IEC 61131-3 and in Kepware. */
export const parseTypeCell = createKeywordParser<DataType | RawType | 'byte'>({
  bool: ['boolean', 'bit', 'onoff'],
  byte: ['usint'],
  int16: ['int', 'short'],
  uint16: ['uint', 'word', 'ushort'],
  int32: ['dint', 'long'],
  uint32: ['udint', 'dword', 'ulong'],
  float32: ['real', 'float', 'single'],
  float64: ['lreal', 'double'],
  number: [],
});

export const parseKindCell = createKeywordParser<TagKind>({
  measure: ['measurement'],
  setpoint: [],
  runCommand: ['startstop'],
});

export const parseByteOrderCell = createKeywordParser<ByteOrder>({
  ABCD: ['bigendian'],
  CDAB: [],
  BADC: [],
  DCBA: [],
});
