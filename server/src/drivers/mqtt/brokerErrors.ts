import { describeSocketError } from '../network/socketErrors.js';

export const BROKER_CLOSED = 'The broker closed the connection.';
export const BROKER_SILENT = 'The broker isn’t answering.';
const CREDENTIALS_REFUSED = 'The broker refused the user name or password.';

/** By CONNACK return code, or by Node.js error code. */
const CAUSES_BY_ERROR_CODE: Readonly<Record<string, string>> = {
  1: 'The broker doesn’t support MQTT 3.1.1.',
  2: 'The broker refused this server’s client ID.',
  3: 'The broker says that it is unavailable.',
  4: CREDENTIALS_REFUSED,
  5: CREDENTIALS_REFUSED,
  129: 'The answer isn’t MQTT. Check the port, and whether it needs mqtts://.',
  ECONNREFUSED: 'The broker refused the connection. Check the port, and that the broker is running.',
  ECONNRESET: BROKER_CLOSED,
  EPIPE: BROKER_CLOSED,
  CERT_HAS_EXPIRED: 'The broker’s certificate has expired.',
  CERT_NOT_YET_VALID: 'The broker’s certificate isn’t valid yet. Check the clocks.',
  ERR_TLS_CERT_ALTNAME_INVALID:
    'The broker’s certificate is for another host name. Use the name on the certificate in the address.',
};

/** A sentence for the user. */
export function describeBrokerError(error: Error): string {
  const code = 'code' in error ? String(error.code) : '';
  const cause = CAUSES_BY_ERROR_CODE[code];
  if (cause) return cause;
  if (/^ERR_SSL|^EPROTO$/.test(code))
    return 'The encrypted connection failed. Check that this port uses TLS.';
  if (/CERT|SIGNATURE|INVALID_CA/.test(code)) {
    return 'The broker’s certificate isn’t trusted. Add the certificate of the authority that issued it.';
  }
  return describeSocketError(error);
}
