import type { StatusCode } from 'node-opcua-client';
import { CONNECTION_CLOSED, describeSocketError, NO_RESPONSE_CAUSE } from '../network/socketErrors.js';
import { DeviceError } from '../driver.js';

const UNKNOWN_NODE = 'The OPC UA server has no node with this ID.';
export const UNKNOWN_NAMESPACE = 'The OPC UA server doesn’t have this node’s namespace.';
export const UNSUPPORTED_TYPE = 'This node doesn’t hold a single number or on/off value.';

const CAUSES_BY_STATUS_NAME: Readonly<Record<string, string>> = {
  BadNodeIdUnknown: UNKNOWN_NODE,
  BadNodeIdInvalid: UNKNOWN_NODE,
  BadAttributeIdInvalid: UNSUPPORTED_TYPE,
  BadNotReadable: 'The OPC UA server doesn’t allow this node to be read.',
  BadNotWritable: 'The OPC UA server doesn’t allow this node to be written.',
  BadUserAccessDenied: 'The OPC UA server doesn’t give this user access to the node.',
  BadOutOfRange: 'The OPC UA server refused the value as out of range.',
  BadTypeMismatch: 'The OPC UA server refused the value’s data type.',
  BadTooManyMonitoredItems: 'The OPC UA server can’t monitor any more nodes.',
};

/** The library reports these only in the text of its errors. */
const CAUSES_BY_MESSAGE: readonly (readonly [RegExp, string])[] = [
  [/BadUserAccessDenied|BadIdentityToken/, 'The OPC UA server refused the user name or password.'],
  [/ANONYMOUS user token/, 'The OPC UA server needs a user name and password.'],
  [/USERNAME user token/, 'The OPC UA server doesn’t accept user names. Remove the user name and password.'],
  [
    /BadSecurityChecksFailed|BadCertificate/,
    'The OPC UA server doesn’t trust Gaugehouse’s certificate yet. Accept it on that server.',
  ],
  [/BadTooManySessions/, 'The OPC UA server has no free session.'],
  [/timed? ?out/i, NO_RESPONSE_CAUSE],
  [/premature|disconnected|Connection Break|ConnectionClosed/i, CONNECTION_CLOSED],
];

/** `BadSensorFailure` is quoted as `bad sensor failure`. */
function quoteStatusName(name: string): string {
  return `The OPC UA server reports “${name.replaceAll(/(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase()}”.`;
}

export function describeStatus(status: StatusCode): string {
  // Information bits follow the name, as in `Uncertain#Overflow`.
  const [name = ''] = status.name.split('#');
  return CAUSES_BY_STATUS_NAME[name] ?? quoteStatusName(name);
}

/** A sentence for the user, for a failed connection or request. */
export function describeOpcError(error: unknown): string {
  if (error instanceof DeviceError) return error.message;
  const message = error instanceof Error ? error.message : '';
  const socketErrorCode = /\bE(?:CONN|HOST|NET|TIMEDOUT|PIPE)[A-Z]*/.exec(message)?.[0];
  if (socketErrorCode)
    return describeSocketError(Object.assign(new Error(message), { code: socketErrorCode }));
  const cause = CAUSES_BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1];
  if (cause) return cause;
  const statusName = /\bBad[A-Z]\w+/.exec(message)?.[0];
  return statusName ? quoteStatusName(statusName) : 'The connection to the OPC UA server failed.';
}
