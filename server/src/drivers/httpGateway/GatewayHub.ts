import type { Clock } from '../../runtime/clock.js';
import { getOrCreate } from '../../runtime/collections.js';
import type { ConnectRequest, DeviceConnection, Driver, DriverDevice } from '../driver.js';
import { DEFAULT_STALE_TIMEOUT_SECONDS } from '../driverOptions.js';
import { GatewayConnection } from './GatewayConnection.js';
import { GatewayLink } from './GatewayLink.js';

type GatewayDevice = Pick<DriverDevice, 'id' | 'options'>;

function getSilenceTimeoutMs({ options }: GatewayDevice): number {
  return (options.staleTimeoutSeconds ?? DEFAULT_STALE_TIMEOUT_SECONDS) * 1000;
}

/** The HTTP gateway's driver. Gateways call the server, so the routes and the supervisor share this object. */
export class GatewayHub implements Driver {
  private readonly linksByDeviceId = new Map<string, GatewayLink>();

  constructor(private readonly clock: Clock) {}

  connectDevice({ device, listener }: ConnectRequest): Promise<DeviceConnection> {
    const link = this.getLink(device.id);
    const removeListener = link.addListener(listener, getSilenceTimeoutMs(device));
    return Promise.resolve(new GatewayConnection(link, listener, removeListener));
  }

  getLink(deviceId: string): GatewayLink {
    return getOrCreate(this.linksByDeviceId, deviceId, () => new GatewayLink(this.clock));
  }

  /** Marks the device online until its silence timeout. */
  recordCall(device: GatewayDevice): GatewayLink {
    const link = this.getLink(device.id);
    link.recordCall(getSilenceTimeoutMs(device));
    return link;
  }

  stop(): void {
    for (const link of this.linksByDeviceId.values()) link.stop('The server is stopping.');
  }
}
