import {
  type BrowsableConnection,
  type DeviceConnection,
  DeviceError,
  type DeviceListener,
  type DriverDevice,
  type DriverTag,
} from '../driver.js';
import type { BrowsedNode, ConnectionTest, TestRead } from '../inspectionSchemas.js';
import { NO_RESPONSE_CAUSE } from '../network/socketErrors.js';
import { awaitWithTimeout } from '../network/awaitWithTimeout.js';
import type { DeviceConnector } from './DeviceConnector.js';

/** Well inside the app's request timeout of 10 s. */
const INSPECTION_TIMEOUT_MS = 7500;

const IGNORING_LISTENER: DeviceListener = {
  onReadings: () => undefined,
  onOnline: () => undefined,
  onOffline: () => undefined,
  onConnectionLost: () => undefined,
};

function isBrowsable(connection: DeviceConnection): connection is BrowsableConnection {
  return 'browseNodes' in connection;
}

function limitDuration<Result>(operation: Promise<Result>): Promise<Result> {
  return awaitWithTimeout(operation, INSPECTION_TIMEOUT_MS, () => new DeviceError(NO_RESPONSE_CAUSE));
}

/** Tries settings that need not be saved. Changes no device's status and stores no reading. */
export class DeviceInspector {
  constructor(
    private readonly connector: DeviceConnector,
    private readonly findOnlineConnection: (device: DriverDevice) => DeviceConnection | undefined,
  ) {}

  async testConnection(device: DriverDevice): Promise<ConnectionTest> {
    if (this.findOnlineConnection(device)) return { isConnected: true };
    const listener = { ...IGNORING_LISTENER };
    const firstStatus = new Promise<ConnectionTest>((resolve) => {
      listener.onOnline = () => resolve({ isConnected: true });
      listener.onOffline = (cause) => resolve({ isConnected: false, cause });
      listener.onConnectionLost = (cause) => resolve({ isConnected: false, cause });
    });
    try {
      return await this.useTemporaryConnection(device, listener, async (connection) => {
        await connection.streamReadings([]);
        return firstStatus;
      });
    } catch (error) {
      return { isConnected: false, ...this.connector.describeFailure(error, device.id) };
    }
  }

  async inspectTag(device: DriverDevice, tag: DriverTag): Promise<TestRead> {
    try {
      const problem = this.connector.findTagProblem(tag, device);
      if (problem) return { value: null, cause: problem };
      return await this.useConnection(device, (connection) => connection.inspectTag(tag));
    } catch (error) {
      return { value: null, cause: this.connector.describeFailure(error, device.id).cause };
    }
  }

  async browseNodes(device: DriverDevice, parentAddress: string | undefined): Promise<BrowsedNode[]> {
    try {
      return await this.useConnection(device, (connection) => {
        if (!isBrowsable(connection)) throw new DeviceError('This kind of device can’t list its tags.');
        return connection.browseNodes(parentAddress);
      });
    } catch (error) {
      const { cause, untrustedFingerprint } = this.connector.describeFailure(error, device.id);
      throw new DeviceError(cause, untrustedFingerprint);
    }
  }

  private useConnection<Result>(
    device: DriverDevice,
    operation: (connection: DeviceConnection) => Promise<Result>,
  ): Promise<Result> {
    const connection = this.findOnlineConnection(device);
    return connection
      ? limitDuration(operation(connection))
      : this.useTemporaryConnection(device, IGNORING_LISTENER, operation);
  }

  private async useTemporaryConnection<Result>(
    device: DriverDevice,
    listener: DeviceListener,
    operation: (connection: DeviceConnection) => Promise<Result>,
  ): Promise<Result> {
    const pendingConnection = this.connector.openConnection(device, listener);
    try {
      return await limitDuration(pendingConnection.then(operation));
    } finally {
      // Also closes a connection that opens after the timeout. A failure to open has been reported above.
      pendingConnection.then(
        (connection) => this.connector.closeConnection(connection),
        () => undefined,
      );
    }
  }
}
