import type { ByteOrder, RawType } from '../../src/drivers/driverOptions.js';
import {
  AREA_SIZE,
  type ModbusAddress,
  type ModbusArea,
  parseModbusAddress,
} from '../../src/drivers/modbus/modbusAddress.js';
import { normalizeFloat32, NUMERIC_TYPES } from '../../src/drivers/values/numericTypes.js';
import { createRawBytes, readRawNumber, splitIntoWords } from '../../src/drivers/values/rawBytes.js';

interface RegisterFormat {
  readonly rawType?: RawType;
  readonly byteOrder?: ByteOrder;
}

export function requireModbusAddress(text: string): ModbusAddress {
  const address = parseModbusAddress(text);
  if (!address) throw new TypeError(`"${text}" is not a Modbus address`);
  return address;
}

export function joinWords(words: readonly number[]): Buffer {
  return Buffer.concat(words.map((word) => createRawBytes(word, 'uint16')));
}

/** The memory of one simulated unit. Addresses are written as in a tag: `40001` or `holding:0`. */
export class ModbusUnit {
  /** A bit is stored as a word that is 0 or 1. */
  readonly memory: Readonly<Record<ModbusArea, Uint16Array>> = {
    coil: new Uint16Array(AREA_SIZE),
    discrete: new Uint16Array(AREA_SIZE),
    input: new Uint16Array(AREA_SIZE),
    holding: new Uint16Array(AREA_SIZE),
  };

  getWords(address: string, count: number): number[] {
    const { area, offset } = requireModbusAddress(address);
    return [...this.memory[area].subarray(offset, offset + count)];
  }

  setWords(address: string, words: readonly number[]): void {
    const { area, offset } = requireModbusAddress(address);
    this.memory[area].set(words, offset);
  }

  getNumber(address: string, { rawType = 'uint16', byteOrder }: RegisterFormat = {}): number {
    const words = this.getWords(address, NUMERIC_TYPES[rawType].byteCount / 2);
    const value = readRawNumber(joinWords(words), rawType, byteOrder);
    return rawType === 'float32' ? normalizeFloat32(value) : value;
  }

  setNumber(address: string, value: number, { rawType = 'uint16', byteOrder }: RegisterFormat = {}): void {
    this.setWords(address, splitIntoWords(createRawBytes(value, rawType, byteOrder)));
  }

  getBit(address: string): boolean {
    return this.getNumber(address) !== 0;
  }

  setBit(address: string, value: boolean): void {
    this.setWords(address, [Number(value)]);
  }
}
