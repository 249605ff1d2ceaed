import type { DeviceSeed, TagSeed } from '../../../dev/insertPlant.js';
import type { CatalogDevice } from '../../../src/plant/catalogTypes.js';
import type { TagValue } from '../../../src/telemetry/readingSchemas.js';
import type { TestServer } from '../../support/TestServer.js';

type PeerTagName = 'measure' | 'setpoint' | 'switch';
type TagSource = Pick<TagSeed, 'address' | 'options'>;

/** What a peer holds when it starts. */
export const INITIAL_PEER_VALUES = { measure: 6.3, setpoint: 30, switch: true } as const;

/** A device that the contract suite can drive. A peer that pushes its values repeats them about every 100 ms. */
export interface ContractPeer {
  readonly device: Omit<DeviceSeed, 'name'>;
  /** `measure` and `setpoint` hold fractions, `switch` is a bool, and `invalid` is well-formed but unreadable. */
  readonly tags: Record<PeerTagName | 'invalid', TagSource>;
  /** For a peer that calls the server. Runs once the device and its tags exist. */
  attachToDevice?(device: CatalogDevice): Promise<void>;
  setValue(name: 'measure', value: number): Promise<void> | void;
  /** As the device itself holds it. */
  getValue(name: 'setpoint' | 'switch'): Promise<TagValue> | TagValue;
  /** Stops responding and sending, loses whatever it receives, and keeps its sockets open. */
  freeze(): Promise<void> | void;
  unfreeze(): Promise<void> | void;
  /** Closes its connections and refuses new ones. The suite also calls it at the end, even if it is stopped. */
  stop(): Promise<void>;
  /** Returns after `stop`, at the same address and with the same values. */
  restart(): Promise<void>;
}

export type PeerStarter = (server: TestServer) => Promise<ContractPeer>;
