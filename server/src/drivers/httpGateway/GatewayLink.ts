import type { CancelTimer, Clock } from '../../runtime/clock.js';
import type { DeviceListener } from '../driver.js';
import { CommandQueue } from './CommandQueue.js';
import type { GatewayReading } from './gatewaySchemas.js';

const MAX_REMEMBERED_ADDRESS_COUNT = 20_000;
const SILENCE_CAUSE = 'The gateway isn’t calling the server. Check its power, network and key.';

/** What the server knows of one gateway. It outlives the driver's connections, which end with every edit. */
export class GatewayLink {
  readonly commandQueue: CommandQueue;
  private readonly listeners = new Set<DeviceListener>();
  private readonly lastReadingsByAddress = new Map<string, GatewayReading>();
  private status: { isOnline: true } | { isOnline: false; cause: string } | undefined;
  private cancelSilenceTimer: CancelTimer | undefined;

  constructor(private readonly clock: Clock) {
    this.commandQueue = new CommandQueue(clock);
  }

  /** Returns the function that removes the listener. */
  addListener(listener: DeviceListener, silenceTimeoutMs: number): () => void {
    this.listeners.add(listener);
    // After a server restart, the gateway has one timeout in which to call again.
    if (!this.cancelSilenceTimer) this.restartSilenceTimer(silenceTimeoutMs);
    return () => this.listeners.delete(listener);
  }

  reportStatus(listener: DeviceListener): void {
    if (this.status?.isOnline) listener.onOnline();
    else if (this.status) listener.onOffline(this.status.cause);
  }

  getOfflineCause(): string | undefined {
    return this.status?.isOnline ? undefined : (this.status?.cause ?? SILENCE_CAUSE);
  }

  recordCall(silenceTimeoutMs: number): void {
    this.status = { isOnline: true };
    this.restartSilenceTimer(silenceTimeoutMs);
    for (const listener of this.listeners) listener.onOnline();
  }

  disconnectGateway(cause: string): void {
    this.status = { isOnline: false, cause };
    this.stop(cause);
    for (const listener of this.listeners) listener.onOffline(cause);
  }

  /** Keeps unknown addresses too, so that a tag can be tested before it is saved. */
  cacheReadings(readings: readonly GatewayReading[]): void {
    if (this.lastReadingsByAddress.size > MAX_REMEMBERED_ADDRESS_COUNT) this.lastReadingsByAddress.clear();
    for (const reading of readings) this.lastReadingsByAddress.set(reading.address, reading);
  }

  getLastReading(address: string): GatewayReading | undefined {
    return this.lastReadingsByAddress.get(address);
  }

  stop(cause: string): void {
    this.cancelSilenceTimer?.();
    this.commandQueue.refuseCommands(cause);
    this.commandQueue.endPoll();
  }

  private restartSilenceTimer(timeoutMs: number): void {
    this.cancelSilenceTimer?.();
    this.cancelSilenceTimer = this.clock.setTimer(timeoutMs, () => this.disconnectGateway(SILENCE_CAUSE));
  }
}
