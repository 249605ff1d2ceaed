import type { Services } from '../../src/services.js';
import type { DeviceSeed, TagSeed } from '../insertPlant.js';
import type { PumpStation } from './PumpStation.js';
import type { Signal } from './stationPhysics.js';

export const SECTION_NAMES = ['Pump hall', 'Dosing room'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export interface SimulatedTag {
  readonly signal: Signal;
  /** The signal of the tag that becomes this tag's `feedbackTagId`. */
  readonly feedbackSignal?: Signal;
  readonly seed: TagSeed & { address: string };
}

export interface RunningGaugehouse {
  readonly url: string;
  readonly services: Services;
}

/** One protocol server of the simulated plant, with the configuration that reads it. */
export interface SimulatedDevice {
  readonly sectionName: SectionName;
  readonly seed: DeviceSeed;
  readonly tags: readonly SimulatedTag[];
  /** Called after each step of the physics, to expose the station's current values. */
  publishValues(): void;
  /** A frozen device stops responding and publishing, and keeps its sockets open. */
  setFrozen(isFrozen: boolean): void;
  /** The device takes writes and never applies them, so commands time out. */
  setIgnoringWrites(isIgnoringWrites: boolean): void;
  /** For a device that connects to the server. Called once the server runs and holds the device as `deviceId`. */
  connectToServer?(server: RunningGaugehouse, deviceId: string): Promise<void>;
  stop(): Promise<void>;
}

/** Listens on loopback. A `port` of 0 takes a free one. */
export type DeviceStarter = (station: PumpStation, port: number) => Promise<SimulatedDevice>;
