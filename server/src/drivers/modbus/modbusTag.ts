import type { FieldErrors } from '../../http/ApiError.js';
import type { DriverTag } from '../driver.js';
import type { RawType } from '../driverOptions.js';
import { NUMERIC_TYPES } from '../values/numericTypes.js';
import { AREA_SIZE, isBitArea, type ModbusAddress, parseModbusAddress } from './modbusAddress.js';

export interface ModbusRange extends ModbusAddress {
  /** In registers, or in bits for coils and discrete inputs. */
  readonly length: number;
}

export function getRawType(tag: DriverTag): RawType {
  return tag.options.rawType ?? 'uint16';
}

/** What a valid tag occupies. */
export function locateTag(tag: DriverTag): ModbusRange {
  const address = parseModbusAddress(tag.address);
  if (!address) throw new TypeError(`tag.address "${tag.address}" is not a Modbus address`);
  const { area, offset } = address;
  return { area, offset, length: isBitArea(area) ? 1 : NUMERIC_TYPES[getRawType(tag)].byteCount / 2 };
}

export function validateModbusTag(tag: DriverTag): FieldErrors {
  if (!parseModbusAddress(tag.address)) {
    return {
      address:
        'Enter a register number such as 40001 or 400001, or an area and zero-based offset such as holding:0, input:0, coil:0 or discrete:0.',
    };
  }

  const { area, offset, length } = locateTag(tag);
  const errors: FieldErrors = {};
  if (offset + length > AREA_SIZE) errors.address = `A ${getRawType(tag)} here runs past the last register.`;
  if (tag.writable && (area === 'input' || area === 'discrete')) {
    errors.writable = 'Inputs are read-only. To write, use a holding register or a coil.';
  }
  if (isBitArea(area) && tag.dataType !== 'bool') {
    errors.address =
      'This address holds on or off, not a number. For a number, use a register such as 40001.';
  }
  if (tag.options.bitIndex !== undefined) {
    if (isBitArea(area)) errors['options.bitIndex'] = 'This address is a single bit already.';
    else if (tag.dataType !== 'bool') errors['options.bitIndex'] = 'Only an on/off tag can read one bit.';
    else if (length > 1) errors['options.bitIndex'] = 'A bit is read from one register. Choose uint16.';
  }
  return errors;
}
