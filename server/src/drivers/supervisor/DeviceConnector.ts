import { checkResolvedEndpoint } from '../../plant/checkResolvedEndpoint.js';
import { getOrCreate } from '../../runtime/collections.js';
import type { Settings } from '../../settings.js';
import {
  type DeviceConnection,
  DeviceError,
  type DeviceListener,
  type Driver,
  type DriverContext,
  type DriverDefinition,
  type DriverDevice,
  type DriverTag,
  type Endpoint,
} from '../driver.js';
import type { DriverName } from '../driverOptions.js';
import { NO_RESPONSE_CAUSE } from '../network/socketErrors.js';
import { resolveHost } from '../network/resolveHost.js';
import { awaitWithTimeout } from '../network/awaitWithTimeout.js';

const CLOSE_TIMEOUT_MS = 2000;

export interface DeviceFailure {
  readonly cause: string;
  readonly untrustedFingerprint?: string;
}

/** The only way to a driver: validates the device, checks its endpoint, and loads the driver on first use. */
export class DeviceConnector {
  private readonly drivers = new Map<DriverName, Promise<Driver>>();

  constructor(
    private readonly registry: Readonly<Record<DriverName, DriverDefinition>>,
    private readonly context: DriverContext,
    private readonly settings: Settings,
  ) {}

  /** A sentence for the user if the driver cannot read `tag`. */
  findTagProblem(tag: DriverTag, device: DriverDevice): string | undefined {
    return Object.values(this.registry[device.driver].validateTag(tag, device))[0];
  }

  async openConnection(device: DriverDevice, listener: DeviceListener): Promise<DeviceConnection> {
    const endpoint = await this.resolveEndpoint(device);
    const driver = await this.loadDriver(device.driver);
    return driver.connectDevice({ device, endpoint, listener });
  }

  /** Never rejects, and does not wait long for a peer that has stopped responding. */
  async closeConnection(connection: DeviceConnection): Promise<void> {
    try {
      await awaitWithTimeout(
        connection.closeConnection(),
        CLOSE_TIMEOUT_MS,
        () => new DeviceError(NO_RESPONSE_CAUSE),
      );
    } catch (error) {
      this.context.logger.warn({ err: error }, 'A device connection did not close cleanly');
    }
  }

  /** Any error but a DeviceError is a defect, which is logged and not shown. */
  describeFailure(error: unknown, deviceId: string): DeviceFailure {
    if (error instanceof DeviceError) {
      return { cause: error.message, untrustedFingerprint: error.untrustedFingerprint };
    }
    this.context.logger.error({ err: error, deviceId }, 'Driver threw');
    return { cause: 'The server hit an unexpected problem with this device. Its log has the details.' };
  }

  /** Undefined if the device connects to the server. Throws a DeviceError if it is invalid or not allowed. */
  private async resolveEndpoint(device: DriverDevice): Promise<Endpoint | undefined> {
    const { context, settings } = this;
    const definition = this.registry[device.driver];
    const [problem] = Object.values(definition.validateDevice(device));
    if (problem) throw new DeviceError(problem);
    const parsed = definition.parseEndpoint(device);
    if (!parsed) return undefined;
    const endpoint = {
      host: await resolveHost(parsed.host, settings.DEVICE_NETWORK_ALLOWLIST),
      port: parsed.port,
    };
    await checkResolvedEndpoint({ ...context, settings }, device, endpoint);
    return endpoint;
  }

  private async loadDriver(driverName: DriverName): Promise<Driver> {
    const createDriver = (): Promise<Driver> => this.registry[driverName].createDriver(this.context);
    try {
      return await getOrCreate(this.drivers, driverName, createDriver);
    } catch (error) {
      // Creation may need the database, so the next attempt can succeed.
      this.drivers.delete(driverName);
      throw error;
    }
  }
}
