const UNREACHABLE = 'The device can’t be reached. Check its address, power and network.';

export const COMMAND_EXPIRED = 'The command expired before it could be sent.';
export const CONNECTION_CLOSED = 'The device closed the connection.';
export const INVALID_RESPONSE = 'The device’s answer can’t be understood. Check the protocol and the port.';
export const NO_RESPONSE_CAUSE = 'The device isn’t answering.';

const CAUSES_BY_ERROR_CODE: Readonly<Record<string, string>> = {
  ECONNREFUSED: 'The device refused the connection. Check the port, and that its server is switched on.',
  ECONNRESET: CONNECTION_CLOSED,
  EPIPE: CONNECTION_CLOSED,
  ETIMEDOUT: UNREACHABLE,
  EHOSTDOWN: UNREACHABLE,
  EHOSTUNREACH: UNREACHABLE,
  ENETDOWN: UNREACHABLE,
  ENETUNREACH: UNREACHABLE,
};

/** A sentence for the user, for an error of a TCP socket. */
export function describeSocketError(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return CAUSES_BY_ERROR_CODE[code] ?? 'The connection to the device failed.';
}
