import type { TagValue } from '../../src/telemetry/readingSchemas.js';
import { advanceStation, INITIAL_STATE, type Signal, type StationState } from './stationPhysics.js';

/** The process that every simulated device measures and controls. */
export class PumpStation {
  private readonly heldValues = new Map<Signal, TagValue>();

  constructor(private state: StationState = INITIAL_STATE) {}

  getValue(signal: Signal): TagValue {
    return this.state[signal];
  }

  /** To a sensor's resolution. */
  getRoundedValue(signal: Signal): TagValue {
    const value = this.state[signal];
    return typeof value === 'number' ? Number(value.toFixed(2)) : value;
  }

  /** As a device does when it is written to. Ends a hold on the signal. */
  writeValue(signal: Signal, value: TagValue): void {
    const expectedType = typeof INITIAL_STATE[signal];
    if (typeof value !== expectedType) throw new TypeError(`${signal} takes a ${expectedType}, not ${value}`);
    this.heldValues.delete(signal);
    this.state = { ...this.state, [signal]: value };
  }

  /** Overrides the physics until the signal is released or written to. */
  holdValue(signal: Signal, value: TagValue): void {
    this.writeValue(signal, value);
    this.heldValues.set(signal, value);
  }

  releaseValue(signal: Signal): void {
    this.heldValues.delete(signal);
  }

  advanceTime(timeMs: number, elapsedSeconds: number): void {
    this.state = {
      ...advanceStation(this.state, timeMs, elapsedSeconds),
      ...Object.fromEntries(this.heldValues),
    };
  }
}
