import type { FieldErrors } from '../../http/ApiError.js';
import type { DriverTag } from '../driver.js';
import { NUMERIC_TYPES, type NumericType } from '../values/numericTypes.js';
import { createRawBytes } from '../values/rawBytes.js';
import { parseS7Address, type S7Address } from './s7Address.js';

interface S7Location extends S7Address {
  readonly numericType: NumericType;
}

const RAW_TYPE_HINTS_BY_LENGTH: Readonly<Record<number, string>> = {
  1: 'This address is one byte. Leave the raw type unset, or use a word address such as DB1.DBW4.',
  2: 'This address is a word. Choose int16 or uint16, or use a double word address such as DB1.DBD4.',
  4: 'This address is a double word. Choose int32, uint32, float32 or float64.',
};

function getDefaultType({ length }: S7Address): NumericType {
  if (length === 1) return 'uint8';
  return length === 2 ? 'uint16' : 'uint32';
}

/** What a valid tag occupies. A `bitIndex` within a word resolves to that bit's own address. */
export function locateS7Tag({ address: text, options }: DriverTag): S7Location {
  const address = parseS7Address(text);
  if (!address) throw new TypeError(`tag.address "${text}" is not an S7 address`);
  if (address.bitIndex !== undefined) return { numericType: 'uint8', ...address };

  if (options.bitIndex !== undefined) {
    const mask = createRawBytes(2 ** options.bitIndex, getDefaultType(address), options.byteOrder);
    const offset = address.offset + mask.findIndex((byte) => byte !== 0);
    return { area: address.area, offset, length: 1, bitIndex: options.bitIndex % 8, numericType: 'uint8' };
  }
  const numericType = options.rawType ?? getDefaultType(address);
  return { numericType, ...address, length: NUMERIC_TYPES[numericType].byteCount };
}

export function validateS7Tag({ address: text, dataType, writable, options }: DriverTag): FieldErrors {
  const address = parseS7Address(text);
  if (!address) return { address: 'Enter an absolute address such as DB1.DBD4, DB1.DBX0.3, %MW10 or %I0.0.' };

  const errors: FieldErrors = {};
  const isBitAddress = address.bitIndex !== undefined;
  if (writable && address.area === 'I')
    errors.writable = 'Inputs are read-only: the PLC overwrites them on every scan.';
  if (isBitAddress && dataType !== 'bool') {
    errors.address = 'This address holds on or off, not a number. For a number, use one such as %MW10.';
  }

  if (options.bitIndex !== undefined) {
    if (isBitAddress) errors['options.bitIndex'] = 'This address is a single bit already.';
    else if (dataType !== 'bool') errors['options.bitIndex'] = 'Only an on/off tag can read one bit.';
    else if (options.bitIndex >= 8 * address.length) errors['options.bitIndex'] = 'A byte has bits 0 to 7.';
  } else if (options.rawType && !isBitAddress) {
    // An LReal has no address form of its own, so it is given by its first double word.
    const expectedLength = Math.min(NUMERIC_TYPES[options.rawType].byteCount, 4);
    const hint = RAW_TYPE_HINTS_BY_LENGTH[address.length];
    if (hint && expectedLength !== address.length) errors['options.rawType'] = hint;
  }
  return errors;
}
