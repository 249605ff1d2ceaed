import type {
  ConnectRequest,
  DeviceConnection,
  Driver,
  DriverContext,
  DriverDevice,
  Endpoint,
} from '../driver.js';
import { DeviceLink } from './DeviceLink.js';
import { PolledConnection } from './PolledConnection.js';
import type { PolledProtocol } from './PolledProtocol.js';

/** Devices and connection tests at one endpoint share a link, because many PLCs accept only one connection. */
export function createPolledDriver<Session>(
  protocol: PolledProtocol<Session>,
  { clock, logger }: Pick<DriverContext, 'clock' | 'logger'>,
): Driver {
  const links = new Map<string, DeviceLink<Session>>();

  function getLink(device: DriverDevice, endpoint: Endpoint): DeviceLink<Session> {
    const key = protocol.getLinkKey(device, endpoint);
    const existingLink = links.get(key);
    if (existingLink) return existingLink;
    const link = new DeviceLink<Session>({
      openSession: (lifetime) => protocol.openSession(device, endpoint, lifetime),
      onLost: () => links.delete(key),
      maxUnansweredCount: protocol.maxUnansweredCount,
      logger,
    });
    links.set(key, link);
    return link;
  }

  async function connectDevice({ device, endpoint, listener }: ConnectRequest): Promise<DeviceConnection> {
    if (!endpoint) throw new TypeError(`endpoint is required for the driver ${device.driver}`);
    const link = getLink(device, endpoint);
    // Acquired first, so that another device's release cannot close the link while this one connects.
    const connection = new PolledConnection({ protocol, link, device, listener, clock, logger });
    await link.connect();
    return connection;
  }

  return { connectDevice };
}
