import type { FieldErrors } from '../../http/ApiError.js';
import type { DriverTag } from '../driver.js';

export interface LogixAddress {
  /** Names and array indexes, from the outermost: `Program:Main`, `Pumps`, 2, `Speed`. */
  readonly segments: readonly (string | number)[];
  readonly bitIndex: number | undefined;
}

const NAME = '[A-Za-z_]\\w{0,39}';
const INDEXES = '(?:\\[\\d{1,9}(?:,\\d{1,9}){0,2}\\])?';
/** Such as `Local:1:I` or `Drive:O`. */
const MODULE_SUFFIX = '(?:(?::\\d{1,2})?:[A-Za-z]{1,2}\\d{0,2})?';
const ADDRESS = new RegExp(
  `^(?<path>(?:Program:${NAME}\\.)?${NAME}${MODULE_SUFFIX}${INDEXES}(?:\\.${NAME}${INDEXES})*)(?:\\.(?<bit>\\d{1,2}))?$`,
  'i',
);

/** Keeps a request for any one tag inside an unconnected message. */
const MAX_ADDRESS_LENGTH = 200;
const MAX_BIT_INDEX = 63;

/** Parses a controller tag name, such as `Pressure`, `Program:Main.Pumps[2].Speed` or `Status.5`. */
export function parseLogixAddress(text: string): LogixAddress | undefined {
  if (text.length > MAX_ADDRESS_LENGTH) return undefined;
  const { path, bit } = ADDRESS.exec(text)?.groups ?? {};
  if (path === undefined || Number(bit) > MAX_BIT_INDEX) return undefined;
  const segments = path
    .split(/[.,[\]]+/)
    .filter((segment) => segment !== '')
    .map((segment) => (/^\d/.test(segment) ? Number(segment) : segment));
  return { segments, bitIndex: bit === undefined ? undefined : Number(bit) };
}

export function validateLogixTag({ address: text, dataType, options }: DriverTag): FieldErrors {
  const address = parseLogixAddress(text);
  if (!address) {
    return {
      address:
        'Enter the controller’s tag name, such as OutletPressure, Pumps[2].Speed, Status.5 or Program:Main.Level.',
    };
  }
  if (address.bitIndex !== undefined && dataType !== 'bool') {
    return { address: 'This address is one bit, which holds on or off, not a number.' };
  }
  if (options.bitIndex !== undefined)
    return { 'options.bitIndex': 'Put the bit in the address, as in Status.5.' };
  return {};
}
