import { RequestError } from '../polling/RequestError.js';

const ITEM_SUCCESS = 0xff;
const SERVICE_NOT_PERMITTED = 0x8104;

// Offsets in a response frame, which starts with the TPKT and COTP headers.
const PROTOCOL_ID_OFFSET = 7;
const ERROR_CODE_OFFSET = 17;
const FUNCTION_OFFSET = 19;
const ITEM_RESULT_OFFSET = 21;

const S7_PROTOCOL_ID = 0x32;
const READ_AND_WRITE_FUNCTIONS = [0x04, 0x05];

const CAUSES_BY_ITEM_RESULT: Readonly<Record<number, string>> = {
  0x03: 'The PLC doesn’t allow access to this address. Check its protection level.',
  0x05: 'The PLC has no such address. Check the data block’s length, and that optimised block access is off.',
  0x0a: 'The PLC has no such data block. Check its number, and that optimised block access is off.',
};

function formatCode(code: number, digitCount: number): string {
  return `0x${code.toString(16).toUpperCase().padStart(digitCount, '0')}`;
}

/** A sentence for the user if the PLC rejected the whole request. nodes7 does not report these errors. */
export function findHeaderError(frame: Buffer): string | undefined {
  if (frame[PROTOCOL_ID_OFFSET] !== S7_PROTOCOL_ID) return undefined;
  const code = frame.readUInt16BE(ERROR_CODE_OFFSET);
  if (code === 0) return undefined;
  return code === SERVICE_NOT_PERMITTED
    ? 'The PLC refused access (S7 error 0x8104). In TIA Portal, permit PUT/GET access and switch off optimised block access.'
    : `The PLC refused the request (S7 error ${formatCode(code, 4)}). Check its protection level.`;
}

/** The refusal, if `frame` is the response to a read or write of one item that failed. */
export function findItemError(frame: Buffer): RequestError | undefined {
  const isItemResponse =
    frame[PROTOCOL_ID_OFFSET] === S7_PROTOCOL_ID &&
    READ_AND_WRITE_FUNCTIONS.includes(frame.readUInt8(FUNCTION_OFFSET));
  if (!isItemResponse) return undefined;
  const result = frame.readUInt8(ITEM_RESULT_OFFSET);
  if (result === ITEM_SUCCESS) return undefined;
  const cause =
    CAUSES_BY_ITEM_RESULT[result] ?? `The PLC refused this address (S7 result ${formatCode(result, 2)}).`;
  return new RequestError('refused', cause);
}
