import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { DeviceError } from '../driver.js';
import { isAddressAllowed } from './allowlist.js';
import { awaitWithTimeout } from './awaitWithTimeout.js';

const LOOKUP_TIMEOUT_MS = 5000;

/** The first allowed IP address of `host`, in canonical form so that two spellings compare equal. */
export async function resolveHost(host: string, allowlist: readonly string[] | undefined): Promise<string> {
  const createLookupError = (): DeviceError =>
    new DeviceError(`The server can’t find the host “${host}”. Check its spelling.`);
  const results = await awaitWithTimeout(
    lookup(host, { all: true }),
    LOOKUP_TIMEOUT_MS,
    createLookupError,
  ).catch(() => {
    throw createLookupError();
  });
  // Few PLCs listen on IPv6, so IPv4 comes first.
  const allowedResult = results
    .sort((first, second) => first.family - second.family)
    .find(({ address }) => isAddressAllowed(address, allowlist));
  if (allowedResult) return ipaddr.process(allowedResult.address).toString();
  throw new DeviceError(
    `The server isn’t allowed to connect to ${host}. An administrator can add its network to DEVICE_NETWORK_ALLOWLIST.`,
  );
}
