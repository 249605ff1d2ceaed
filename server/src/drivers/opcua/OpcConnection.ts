import {
  AttributeIds,
  DataType,
  ServerState,
  type StatusCode,
  StatusCodes,
  VariableIds,
} from 'node-opcua-client';
import { SerialQueue } from '../../runtime/SerialQueue.js';
import type { DriverReading } from '../../telemetry/reading.js';
import {
  type BrowsableConnection,
  DeviceError,
  type DeviceListener,
  type DriverContext,
  type DriverDevice,
  type DriverTag,
  type WriteOutcome,
  type WriteRequest,
} from '../driver.js';
import { DEFAULT_POLL_INTERVAL_MS } from '../driverOptions.js';
import { COMMAND_EXPIRED } from '../network/socketErrors.js';
import type { BrowsedNode, TestRead } from '../inspectionSchemas.js';
import { ReadingBatcher } from '../ReadingBatcher.js';
import { convertToTestRead } from '../values/decodeValue.js';
import { AddressSpace } from './AddressSpace.js';
import { browseChildren } from './browseChildren.js';
import { createDataValueDecoder, encodeVariant } from './dataValues.js';
import { describeOpcError, describeStatus } from './opcErrors.js';
import type { OpcSession } from './OpcSession.js';
import { storeStableAddresses } from './storeStableAddresses.js';
import { TagSubscription } from './TagSubscription.js';

const STATE_CHECK_INTERVAL_MS = 2500;
const STATE_CHECK_TIMEOUT_MS = 5000;
const FAILED_TAG_RETRY_INTERVAL_MS = 30_000;

/** With these, a server that fronts another device has passed the write on and does not know its outcome. */
const INDEFINITE_STATUSES = [StatusCodes.BadTimeout, StatusCodes.BadCommunicationError];

function convertToOutcome(status: StatusCode): WriteOutcome {
  if (status.isGoodish()) return { status: 'accepted' };
  const isDefinite = status.isBad() && !INDEFINITE_STATUSES.some((other) => status.equals(other));
  return { status: isDefinite ? 'refused' : 'unknown', cause: describeStatus(status) };
}

export class OpcConnection implements BrowsableConnection {
  private readonly addressSpace: AddressSpace;
  private readonly batcher: ReadingBatcher;
  private readonly subscriptionQueue = new SerialQueue();
  private tags: readonly DriverTag[] = [];
  private subscription: TagSubscription | undefined;
  private stateCheckTimer: NodeJS.Timeout | undefined;
  private nextRetryTimeMs = 0;

  constructor(
    private readonly context: DriverContext,
    private readonly device: DriverDevice,
    private readonly session: OpcSession,
    private readonly listener: DeviceListener,
  ) {
    this.addressSpace = new AddressSpace(session);
    this.batcher = new ReadingBatcher((readings) => listener.onReadings(readings));
  }

  streamReadings(tags: readonly DriverTag[]): Promise<void> {
    this.tags = tags;
    this.subscription?.stopReporting();
    return this.subscriptionQueue.runTask(async () => {
      await this.subscription?.deleteSubscription();
      this.subscription = undefined;
      await this.addressSpace.loadNamespaces();
      await this.checkServerState();
      this.scheduleStateCheck();
      // Storing an address makes the supervisor call again, with the stored form.
      await this.storeAddresses(tags);
      if (tags.length > 0) await this.subscribeToTags(tags);
    });
  }

  async writeValue({ tag, value, deadlineMs, onSent }: WriteRequest): Promise<WriteOutcome> {
    const tagsAtWrite = this.tags;
    const affectedTags = [tag, ...tagsAtWrite.filter(({ id }) => id === tag.options.feedbackTagId)];
    let isSent = false;
    try {
      const { nodeId } = this.addressSpace.requireNode(tag.address);
      // This round trip also keeps the write out of the buffers of a stalled connection.
      const declaredType = await this.addressSpace.requireDataType(nodeId);
      const isAbstract = declaredType === DataType.Variant;
      const dataType = isAbstract ? (await this.addressSpace.readValue(nodeId)).value.dataType : declaredType;
      const variant = encodeVariant(tag, value, dataType);
      if (this.context.clock.getTimeMs() >= deadlineMs) throw new DeviceError(COMMAND_EXPIRED);

      const status = await this.session.sendRequest((session) => {
        isSent = true;
        for (const { id } of affectedTags) this.subscription?.postponeRepeat(id);
        onSent?.();
        return session.write({ nodeId, attributeId: AttributeIds.Value, value: { value: variant } });
      });
      for (const affectedTag of affectedTags) void this.readBack(affectedTag, tagsAtWrite);
      return convertToOutcome(status);
    } catch (error) {
      return { status: isSent ? 'unknown' : 'refused', cause: describeOpcError(error) };
    }
  }

  async inspectTag(tag: DriverTag): Promise<TestRead> {
    try {
      await this.addressSpace.loadNamespaces();
      const { nodeId, stableAddress } = this.addressSpace.requireNode(tag.address);
      await this.addressSpace.requireDataType(nodeId);
      return { ...convertToTestRead(await this.readTag(tag, nodeId)), resolvedAddress: stableAddress };
    } catch (error) {
      return { value: null, cause: describeOpcError(error) };
    }
  }

  async browseNodes(parentAddress: string | undefined): Promise<BrowsedNode[]> {
    await this.addressSpace.loadNamespaces();
    return browseChildren(this.session, this.addressSpace, parentAddress);
  }

  async closeConnection(): Promise<void> {
    clearTimeout(this.stateCheckTimer);
    this.subscription?.stopReporting();
    this.batcher.flushReadings();
    await this.session.closeSession();
  }

  private storeAddresses(tags: readonly DriverTag[]): Promise<void> {
    const changes = tags.flatMap(({ id, address }) => {
      const stableAddress = this.addressSpace.findNode(address)?.stableAddress;
      const hasIndex = address.startsWith('ns=') && stableAddress?.startsWith('nsu=');
      return stableAddress && hasIndex ? [{ id, address, stableAddress }] : [];
    });
    return storeStableAddresses(this.context, this.device.id, changes);
  }

  private async subscribeToTags(tags: readonly DriverTag[]): Promise<void> {
    const { session, addressSpace, batcher } = this;
    const { clock } = this.context;
    const samplingIntervalMs = this.device.options.pollIntervalMs ?? DEFAULT_POLL_INTERVAL_MS;
    this.nextRetryTimeMs = clock.getTimeMs() + FAILED_TAG_RETRY_INTERVAL_MS;
    this.subscription = await TagSubscription.createSubscription({
      session,
      addressSpace,
      batcher,
      clock,
      samplingIntervalMs,
    });
    await this.subscription.monitorTags(tags);
  }

  private async readTag(tag: DriverTag, nodeId: string): Promise<DriverReading> {
    return createDataValueDecoder(tag)(await this.addressSpace.readValue(nodeId));
  }

  private async readBack(tag: DriverTag, tagsAtWrite: readonly DriverTag[]): Promise<void> {
    try {
      const reading = await this.readTag(tag, this.addressSpace.requireNode(tag.address).nodeId);
      // After an edit, `tag` may hold outdated settings.
      if (this.tags === tagsAtWrite) this.batcher.addReading(reading);
    } catch (error) {
      this.context.logger.debug({ err: error, tagId: tag.id }, 'OPC UA read-back failed');
    }
  }

  /** The read also keeps the session from expiring. */
  private async checkServerState(): Promise<void> {
    const nodeId = `i=${VariableIds.Server_ServerStatus_State}`;
    const { value, statusCode } = await this.addressSpace.readValue(nodeId, STATE_CHECK_TIMEOUT_MS);
    if (statusCode.isGoodish() && value.value !== ServerState.Running) {
      throw new DeviceError('The OPC UA server says that it isn’t running.');
    }
    if (this.subscription?.isSilent()) throw new DeviceError('The OPC UA server has stopped sending values.');
    this.listener.onOnline();
  }

  private scheduleStateCheck(): void {
    clearTimeout(this.stateCheckTimer);
    if (!this.session.isOpen()) return;
    this.stateCheckTimer = setTimeout(() => {
      this.checkServerState()
        .then(() => this.retryFailedTags())
        .then(() => this.scheduleStateCheck())
        .catch((error: unknown) => this.session.abortConnection(describeOpcError(error)));
    }, STATE_CHECK_INTERVAL_MS);
  }

  /** A server that is still starting adds its nodes some time after it accepts sessions. */
  private async retryFailedTags(): Promise<void> {
    const nowMs = this.context.clock.getTimeMs();
    if (nowMs < this.nextRetryTimeMs) return;
    this.nextRetryTimeMs = nowMs + FAILED_TAG_RETRY_INTERVAL_MS;
    await this.subscriptionQueue.runTask(async () => {
      const tags = this.subscription?.takeFailedTags() ?? [];
      if (tags.length === 0) return;
      await this.addressSpace.loadNamespaces();
      await this.storeAddresses(tags);
      await this.subscription?.monitorTags(tags);
    });
  }
}
