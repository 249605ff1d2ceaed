const CONNECTION_REQUEST = 0xe0;
const SETUP_FUNCTION = 0xf0;
const READ_FUNCTION = 0x04;

function createResponse(request: Buffer, body: { parameters: Buffer; data?: Buffer; errorCode?: number }) {
  const { parameters, data = Buffer.alloc(0), errorCode = 0 } = body;
  const frame = Buffer.concat([
    Buffer.from('0300000002f08032030000', 'hex'),
    Buffer.alloc(8),
    parameters,
    data,
  ]);
  frame.writeUInt16BE(frame.length, 2);
  request.copy(frame, 11, 11, 13);
  frame.writeUInt16BE(parameters.length, 13);
  frame.writeUInt16BE(data.length, 15);
  frame.writeUInt16BE(errorCode, 17);
  return frame;
}

/**
 * A minimal stand-in for a PLC, for the faults that snap7's server cannot produce. Every byte reads as
 * `byteValue`, and a write is acknowledged. With `errorCode`, reads and writes fail with it.
 */
export function respondToS7Frame(request: Buffer, { byteValue = 0, errorCode = 0 }) {
  if (request[5] === CONNECTION_REQUEST) return Buffer.from(request).fill(0xd0, 5, 6);
  const functionCode = request.readUInt8(17);
  if (functionCode === SETUP_FUNCTION)
    return createResponse(request, { parameters: Buffer.from('f0000001000100f0', 'hex') });
  if (errorCode) return createResponse(request, { parameters: Buffer.alloc(0), errorCode });

  const parameters = Buffer.of(functionCode, 1);
  if (functionCode !== READ_FUNCTION) return createResponse(request, { parameters, data: Buffer.of(0xff) });
  const byteCount = request.readUInt16BE(23);
  const data = Buffer.concat([Buffer.of(0xff, 0x04, 0, 0), Buffer.alloc(byteCount, byteValue)]);
  data.writeUInt16BE(8 * byteCount, 2);
  return createResponse(request, { parameters, data });
}
