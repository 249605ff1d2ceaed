import type { DeviceConnection, DeviceListener, DriverTag, WriteOutcome, WriteRequest } from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import { convertToTestRead, createValueDecoder } from '../values/decodeValue.js';
import { encodeValue } from '../values/encodeValue.js';
import { decodeGatewayReading } from './decodeGatewayReading.js';
import type { GatewayLink } from './GatewayLink.js';

/** Reports the gateway's status and carries its commands. Readings enter through the route, which stores them. */
export class GatewayConnection implements DeviceConnection {
  private pendingWriteCount = 0;

  constructor(
    private readonly link: GatewayLink,
    private readonly listener: DeviceListener,
    private readonly removeListener: () => void,
  ) {}

  streamReadings(): Promise<void> {
    this.refusePendingWrites();
    this.link.reportStatus(this.listener);
    return Promise.resolve();
  }

  async writeValue({ commandId, tag, value, deadlineMs }: WriteRequest): Promise<WriteOutcome> {
    const offlineCause = this.link.getOfflineCause();
    if (offlineCause) return { status: 'refused', cause: offlineCause };
    const { rawValue, problem } = encodeValue(value, tag.options, 'float64');
    if (problem !== undefined) return { status: 'refused', cause: problem };

    const command = {
      id: commandId,
      address: tag.address,
      value: typeof value === 'boolean' ? value : rawValue,
    };
    this.pendingWriteCount++;
    const outcome = await this.link.commandQueue.enqueueCommand(command, deadlineMs);
    this.pendingWriteCount--;
    return outcome;
  }

  inspectTag(tag: DriverTag): Promise<TestRead> {
    const lastReading = this.link.getLastReading(tag.address);
    const decoder = { tagId: tag.id, decodeValue: createValueDecoder(tag) };
    return Promise.resolve(
      lastReading
        ? convertToTestRead(decodeGatewayReading(decoder, lastReading))
        : { value: null, cause: 'The gateway hasn’t sent a reading with this address yet.' },
    );
  }

  closeConnection(): Promise<void> {
    this.refusePendingWrites();
    this.removeListener();
    return Promise.resolve();
  }

  /** A waiting command was encoded for the previous configuration. A test connection has none to refuse. */
  private refusePendingWrites(): void {
    if (this.pendingWriteCount === 0) return;
    this.link.commandQueue.refuseCommands('The device’s settings changed before it collected the command.');
  }
}
