import ipaddr from 'ipaddr.js';

/** A connection to an unspecified address (0.0.0.0 or ::) reaches loopback. */
const RANGES_DENIED_BY_DEFAULT = ['loopback', 'linkLocal', 'multicast', 'unspecified', 'broadcast'];

/** `address` is an IP address, and `allowlist` is DEVICE_NETWORK_ALLOWLIST. */
export function isAddressAllowed(address: string, allowlist: readonly string[] | undefined): boolean {
  const parsedAddress = ipaddr.process(address);
  if (!allowlist) return !RANGES_DENIED_BY_DEFAULT.includes(parsedAddress.range());
  return allowlist
    .map((range) => ipaddr.parseCIDR(range))
    .some((range) => range[0].kind() === parsedAddress.kind() && parsedAddress.match(range));
}
