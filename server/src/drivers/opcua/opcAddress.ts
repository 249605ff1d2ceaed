import type { Endpoint } from '../driver.js';
import { parseHostAndPort } from '../network/hostAndPort.js';

const DEFAULT_PORT = 4840;
const MAX_NAMESPACE_INDEX = 65_535;
const MAX_NUMERIC_IDENTIFIER = 4_294_967_295;
const SERVER_ADDRESS = /^opc\.tcp:\/\/(?<authority>[^/]+)(?<path>\/.*)?$/i;
const NODE_ADDRESS = /^(?:ns=(?<index>\d{1,5});|nsu=(?<uri>[^;]+);)?(?<identifier>[isgb]=.+)$/;
const IDENTIFIER =
  /^(?:i=\d{1,10}|s=.+|g=[\dA-Fa-f]{8}(?:-[\dA-Fa-f]{4}){3}-[\dA-Fa-f]{12}|b=[\dA-Za-z+/]+={0,2})$/;

interface ServerAddress extends Endpoint {
  readonly path: string;
}

interface NodeAddress {
  /** A namespace URI, or an index, which the server may assign differently after a restart. */
  readonly namespace: string | number;
  /** With its type, such as `s=Pump.Speed`. */
  readonly identifier: string;
}

export function parseServerAddress(address: string): ServerAddress | undefined {
  const { authority, path = '' } = SERVER_ADDRESS.exec(address)?.groups ?? {};
  const endpoint = authority === undefined ? undefined : parseHostAndPort(authority, DEFAULT_PORT);
  return endpoint && { ...endpoint, path };
}

export function parseNodeAddress(address: string): NodeAddress | undefined {
  const { index = '0', uri, identifier } = NODE_ADDRESS.exec(address)?.groups ?? {};
  if (identifier === undefined || !IDENTIFIER.test(identifier)) return undefined;
  if (identifier.startsWith('i=') && Number(identifier.slice(2)) > MAX_NUMERIC_IDENTIFIER) return undefined;
  if (Number(index) > MAX_NAMESPACE_INDEX) return undefined;
  return { namespace: uri?.replaceAll(/%3B/gi, ';') ?? Number(index), identifier };
}

export interface ResolvedNode {
  /** With the namespace's index in the current session. */
  readonly nodeId: string;
  /** With the namespace's URI, which stays valid across the server's restarts. */
  readonly stableAddress: string;
}

/** `namespaceUris` is the server's namespace array. Undefined if it lacks the address's namespace. */
export function resolveNodeAddress(
  address: string,
  namespaceUris: readonly string[],
): ResolvedNode | undefined {
  const parsed = parseNodeAddress(address);
  if (!parsed) return undefined;
  const { namespace, identifier } = parsed;
  const index = typeof namespace === 'number' ? namespace : namespaceUris.indexOf(namespace);
  const uri = namespaceUris[index];
  if (!uri) return undefined;
  const stableAddress = index === 0 ? identifier : `nsu=${uri.replaceAll(';', '%3B')};${identifier}`;
  return { nodeId: `ns=${index};${identifier}`, stableAddress };
}
