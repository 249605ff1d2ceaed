import { AREA_SIZE, isBitArea } from '../../src/drivers/modbus/modbusAddress.js';
import { getOrCreate } from '../../src/runtime/collections.js';
import { FrameServer } from './FrameServer.js';
import {
  createExceptionResponse,
  createReadResponse,
  createWriteResponse,
  getFrameLength,
  type ModbusRequest,
  parseRequest,
} from './modbusFrames.js';
import { ModbusUnit, requireModbusAddress } from './ModbusUnit.js';

const ILLEGAL_FUNCTION = 1;
const ILLEGAL_ADDRESS = 2;
const ILLEGAL_VALUE = 3;
const MAX_LOG_LENGTH = 10_000;

function appendToLog(log: ModbusRequest[], request: ModbusRequest): void {
  if (log.push(request) > MAX_LOG_LENGTH) log.shift();
}

function coversAnyAddress({ area, offset, count }: ModbusRequest, addresses: ReadonlySet<string>): boolean {
  return [...addresses]
    .map(requireModbusAddress)
    .some((address) => address.area === area && address.offset >= offset && address.offset < offset + count);
}

/** A Modbus TCP server on loopback, with switchable faults. Every unit id and address exists, and starts at 0. */
export class ModbusSimulator {
  /** The latest requests that arrived, with or without a response. */
  readonly requests: ModbusRequest[] = [];
  /** The latest writes that were accepted, applied or not. */
  readonly writes: ModbusRequest[] = [];
  /** Rejected with exception 1. */
  readonly refusedFunctionCodes = new Set<number>();
  /** A request that covers one of these is rejected with exception 2. */
  readonly refusedAddresses = new Set<string>();
  /** A request that covers one of these gets no response. */
  readonly ignoredAddresses = new Set<string>();
  readonly silentUnitIds = new Set<number>();
  /** Drops every request, and leaves the sockets open. */
  isFrozen = false;
  /** Acknowledges writes, and leaves the memory unchanged. */
  isIgnoringWrites = false;
  /** Awaited before each response is sent. */
  beforeResponse: ((request: ModbusRequest) => Promise<void> | void) | undefined;
  readonly server: FrameServer;
  private readonly units = new Map<number, ModbusUnit>();

  constructor(port = 0) {
    this.server = new FrameServer(
      { getFrameLength, respondToFrame: (frame) => this.respondToFrame(frame) },
      port,
    );
  }

  /** As a device's `address`. */
  get address(): string {
    return `127.0.0.1:${this.server.port}`;
  }

  /** After `stop`, starts again on the same port with the same memory. */
  async start(): Promise<this> {
    await this.server.start();
    return this;
  }

  stop(): Promise<void> {
    return this.server.stop();
  }

  getUnit(unitId = 1): ModbusUnit {
    return getOrCreate(this.units, unitId, () => new ModbusUnit());
  }

  /** Resolves when a matching request has been executed, with the function that sends its response. */
  holdNextResponse(isMatch: (request: ModbusRequest) => boolean = () => true): Promise<() => void> {
    return new Promise((resolve) => {
      this.beforeResponse = (request) => {
        if (!isMatch(request)) return undefined;
        this.beforeResponse = undefined;
        return new Promise((sendResponse) => resolve(sendResponse));
      };
    });
  }

  private async respondToFrame(frame: Buffer): Promise<Buffer | undefined> {
    const request = parseRequest(frame);
    appendToLog(this.requests, request);
    if (this.isFrozen || this.silentUnitIds.has(request.unitId)) return undefined;
    if (coversAnyAddress(request, this.ignoredAddresses)) return undefined;
    const response = this.executeRequest(frame, request);
    await this.beforeResponse?.(request);
    return response;
  }

  private executeRequest(frame: Buffer, request: ModbusRequest): Buffer {
    const { unitId, functionCode, area, offset, count, words } = request;
    if (!area || this.refusedFunctionCodes.has(functionCode))
      return createExceptionResponse(frame, ILLEGAL_FUNCTION);
    if (count < 1 || count > (isBitArea(area) ? 2000 : 125))
      return createExceptionResponse(frame, ILLEGAL_VALUE);
    if (offset + count > AREA_SIZE || coversAnyAddress(request, this.refusedAddresses))
      return createExceptionResponse(frame, ILLEGAL_ADDRESS);

    const memory = this.getUnit(unitId).memory[area].subarray(offset, offset + count);
    if (!words) return createReadResponse(frame, area, [...memory]);

    appendToLog(this.writes, request);
    const [andMask = 0, orMask = 0] = words;
    const newWords =
      functionCode === 22 ? memory.map((word) => (word & andMask) | (orMask & ~andMask)) : words;
    if (!this.isIgnoringWrites) memory.set(newWords);
    return createWriteResponse(frame);
  }
}
