import { isDeepStrictEqual } from 'node:util';
import type { PlantLock } from '../../instance/PlantLock.js';
import type { CatalogTag } from '../../plant/catalogTypes.js';
import type { ServerEvents } from '../../serverEvents.js';
import type { Settings } from '../../settings.js';
import type { DeviceStatuses } from '../../telemetry/DeviceStatuses.js';
import type { TagValue } from '../../telemetry/readingSchemas.js';
import type { Telemetry } from '../../telemetry/Telemetry.js';
import type {
  DeviceConnection,
  DriverContext,
  DriverDefinition,
  DriverDevice,
  DriverTag,
  WriteOutcome,
  WriteRequest,
} from '../driver.js';
import { convertToDriverTag } from '../driverInputs.js';
import type { DriverName } from '../driverOptions.js';
import type { BrowsedNode, ConnectionTest, TestRead } from '../inspectionSchemas.js';
import { COMMAND_EXPIRED } from '../network/socketErrors.js';
import { DeviceConnector } from './DeviceConnector.js';
import { DeviceInspector } from './DeviceInspector.js';
import { LastSeenRecorder } from './LastSeenRecorder.js';
import { SupervisedDevice } from './SupervisedDevice.js';

const NO_ADDRESS = 'This tag isn’t connected to the device yet.';
const CONNECTION_FIELDS = ['driver', 'address', 'options', 'credentials'] as const;

interface SupervisorDependencies extends Omit<DriverContext, 'secretKey'> {
  readonly driverRegistry: Readonly<Record<DriverName, DriverDefinition>>;
  readonly settings: Settings;
  readonly plantLock: Pick<PlantLock, 'isHeld'>;
  readonly events: ServerEvents;
  readonly telemetry: Telemetry;
  readonly deviceStatuses: DeviceStatuses;
}

interface TagWriteRequest extends Omit<WriteRequest, 'tag'> {
  readonly tag: CatalogTag;
}

function refuseWrite(cause: string): WriteOutcome {
  return { status: 'refused', cause };
}

/** Connects every device in the catalog, follows edits, and is the rest of the server's way to the plant. */
export class DeviceSupervisor {
  private readonly devices = new Map<string, SupervisedDevice>();
  private readonly connector: DeviceConnector;
  private readonly inspector: DeviceInspector;
  private readonly lastSeenRecorder: LastSeenRecorder;
  private removeCatalogListener: (() => void) | undefined;

  constructor(private readonly dependencies: SupervisorDependencies) {
    const { driverRegistry, settings } = dependencies;
    const context: DriverContext = { ...dependencies, secretKey: settings.SECRET_KEY };
    this.connector = new DeviceConnector(driverRegistry, context, settings);
    this.inspector = new DeviceInspector(this.connector, (device) => this.findOnlineConnection(device));
    this.lastSeenRecorder = new LastSeenRecorder(dependencies);
  }

  start(): void {
    this.removeCatalogListener = this.dependencies.events.on('catalogChanged', () => this.applyCatalog());
    this.applyCatalog();
    this.lastSeenRecorder.start();
  }

  async stop(): Promise<void> {
    this.removeCatalogListener?.();
    const devices = [...this.devices.values()];
    this.devices.clear();
    await Promise.all([...devices.map((device) => device.stop()), this.lastSeenRecorder.stop()]);
  }

  /** Writes at most once, and never rejects. Nothing is queued for a device that is offline. */
  async writeValue({ tag: catalogTag, ...request }: TagWriteRequest): Promise<WriteOutcome> {
    const { plantLock, deviceStatuses, clock } = this.dependencies;
    const { deviceId } = catalogTag;
    const open = this.devices.get(deviceId)?.getOpenConnection();
    const tag = convertToDriverTag(catalogTag);
    if (!plantLock.isHeld())
      return refuseWrite('The server can’t reach its database, so it sends no commands.');
    if (!tag) return refuseWrite(NO_ADDRESS);
    if (!tag.writable) return refuseWrite('This tag is read-only.');
    if (!open || deviceStatuses.getStatus(deviceId).state !== 'online')
      return refuseWrite('The device is offline.');
    if (clock.getTimeMs() > request.deadlineMs) return refuseWrite(COMMAND_EXPIRED);

    try {
      const problem =
        this.connector.findTagProblem(tag, open.device) ?? this.findWriteProblem(catalogTag, request.value);
      return problem ? refuseWrite(problem) : await open.connection.writeValue({ ...request, tag });
    } catch (error) {
      return { status: 'unknown', cause: this.connector.describeFailure(error, deviceId).cause };
    }
  }

  /** A sentence for the user if `value` cannot be written to the tag. */
  findWriteProblem(catalogTag: CatalogTag, value: TagValue): string | undefined {
    const device = this.dependencies.catalog.getDevice(catalogTag.deviceId);
    const tag = convertToDriverTag(catalogTag);
    if (!device || !tag) return NO_ADDRESS;
    if ((tag.dataType === 'bool') !== (typeof value === 'boolean')) {
      return tag.dataType === 'bool' ? 'This tag takes on or off.' : 'This tag takes a number.';
    }
    return this.dependencies.driverRegistry[device.driver].findWriteProblem(tag, value);
  }

  /** Never rejects. */
  testConnection(device: DriverDevice): Promise<ConnectionTest> {
    return this.inspector.testConnection(device);
  }

  /** Never rejects. */
  inspectTag(device: DriverDevice, tag: DriverTag): Promise<TestRead> {
    return this.inspector.inspectTag(device, tag);
  }

  /** Rejects with a DeviceError. */
  browseNodes(device: DriverDevice, parentAddress?: string): Promise<BrowsedNode[]> {
    return this.inspector.browseNodes(device, parentAddress);
  }

  private findOnlineConnection(device: DriverDevice): DeviceConnection | undefined {
    const open = this.devices.get(device.id)?.getOpenConnection();
    const isOnline = this.dependencies.deviceStatuses.getStatus(device.id).state === 'online';
    const hasSameSettings = CONNECTION_FIELDS.every((name) =>
      isDeepStrictEqual(open?.device[name], device[name]),
    );
    return isOnline && hasSameSettings ? open?.connection : undefined;
  }

  private applyCatalog(): void {
    const { catalog, settings } = this.dependencies;
    for (const [deviceId, supervisedDevice] of this.devices) {
      if (catalog.getDevice(deviceId)) continue;
      this.devices.delete(deviceId);
      void supervisedDevice.stop();
    }

    const dependencies = { ...this.dependencies, connector: this.connector, secretKey: settings.SECRET_KEY };
    for (const device of catalog.listDevices()) {
      const existingDevice = this.devices.get(device.id);
      if (existingDevice) {
        existingDevice.applyConfiguration(device);
      } else {
        const addedDevice = new SupervisedDevice(device, dependencies);
        this.devices.set(device.id, addedDevice);
        addedDevice.start();
      }
    }
  }
}
