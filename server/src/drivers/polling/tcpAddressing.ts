import type { DriverDefinition } from '../driver.js';
import { parseHostAndPort } from '../network/hostAndPort.js';

/** The part of a definition that is common to the unencrypted protocols whose address is `host[:port]`. */
export function createTcpAddressing(
  defaultPort: number,
): Pick<DriverDefinition, 'validateDevice' | 'parseEndpoint' | 'isEncrypted'> {
  const hint = `Enter a host name or IP address, with a port if it isn’t ${defaultPort}: 192.168.1.10 or 192.168.1.10:${defaultPort}.`;
  return {
    validateDevice: ({ address }): Record<string, string> =>
      parseHostAndPort(address, defaultPort) ? {} : { address: hint },
    parseEndpoint: ({ address }) => parseHostAndPort(address, defaultPort),
    isEncrypted: () => false,
  };
}
