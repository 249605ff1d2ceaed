import { isIPv4, isIPv6 } from 'node:net';
import type { Endpoint } from '../driver.js';

const HOST_AND_PORT = /^(?:\[(?<ipv6>[^\]]+)\]|(?<name>[^:]+))(?::(?<port>\d{1,5}))?$/;
const HOST_NAME_LABEL = /^\w[\w-]{0,62}$/;
/** The resolver reads `10.1` and `010.0.0.1` as IPv4 addresses, though not the ones that were meant. */
const NUMERIC_LAST_LABEL = /(^|\.)(\d+|0x[\da-f]*)$/i;
const MAX_PORT = 65_535;

function isHostName(text: string): boolean {
  return !NUMERIC_LAST_LABEL.test(text) && text.split('.').every((label) => HOST_NAME_LABEL.test(label));
}

/** Parses `host`, `host:port`, an IPv6 address or `[IPv6]:port`. Undefined if `address` is none of these. */
export function parseHostAndPort(address: string, defaultPort: number): Endpoint | undefined {
  if (isIPv6(address)) return { host: address, port: defaultPort };
  const { ipv6, name, port: portText } = HOST_AND_PORT.exec(address)?.groups ?? {};
  const host = ipv6 ?? name;
  if (host === undefined) return undefined;
  const isValidHost = ipv6 === undefined ? isIPv4(host) || isHostName(host) : isIPv6(host);
  const port = portText === undefined ? defaultPort : Number(portText);
  return isValidHost && port >= 1 && port <= MAX_PORT ? { host, port } : undefined;
}

export function formatEndpoint({ host, port }: Endpoint): string {
  return isIPv6(host) ? `[${host}]:${port}` : `${host}:${port}`;
}
