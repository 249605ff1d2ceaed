import { NUMERIC_TYPES } from '../../src/drivers/values/numericTypes.js';
import { createScaler, unscaleValue } from '../../src/drivers/values/scaling.js';
import { ModbusSimulator } from './ModbusSimulator.js';
import { type ModbusUnit, requireModbusAddress } from './ModbusUnit.js';
import type { PumpStation } from './PumpStation.js';
import type { SectionName, SimulatedDevice, SimulatedTag } from './SimulatedDevice.js';

interface ModbusDeviceLayout {
  readonly name: string;
  readonly sectionName: SectionName;
  readonly tags: readonly SimulatedTag[];
}

function copyToRegisters(station: PumpStation, unit: ModbusUnit, { signal, seed }: SimulatedTag): void {
  const { address, options = {} } = seed;
  const value = station.getValue(signal);
  if (typeof value === 'boolean') return unit.setBit(address, value);
  // Like an analogue input, a register saturates at the ends of its range.
  const { isInteger, min, max } = NUMERIC_TYPES[options.rawType ?? 'uint16'];
  const rawValue = Math.min(Math.max(unscaleValue(value, options), min), max);
  unit.setNumber(address, isInteger ? Math.round(rawValue) : Number(rawValue.toFixed(3)), options);
}

function copyToStation(station: PumpStation, unit: ModbusUnit, { signal, seed }: SimulatedTag): void {
  const { address, dataType, options = {} } = seed;
  if (dataType === 'bool') return station.writeValue(signal, unit.getBit(address));
  const rawValue = unit.getNumber(address, options);
  if (Number.isFinite(rawValue)) station.writeValue(signal, createScaler(options)(rawValue));
}

/** A Modbus simulator whose registers mirror the station's signals. */
export async function startModbusDevice(
  station: PumpStation,
  port: number,
  { name, sectionName, tags }: ModbusDeviceLayout,
): Promise<SimulatedDevice> {
  const simulator = await new ModbusSimulator(port).start();
  const unit = simulator.getUnit();
  simulator.beforeResponse = ({ area, offset, words }) => {
    if (!words || simulator.isIgnoringWrites) return;
    const writtenTag = tags.find(({ seed }) => {
      const address = requireModbusAddress(seed.address);
      return seed.writable && address.area === area && address.offset === offset;
    });
    if (writtenTag) copyToStation(station, unit, writtenTag);
  };

  return {
    sectionName,
    seed: { name, protocol: 'modbus', address: simulator.address },
    tags,
    publishValues: () => tags.forEach((tag) => copyToRegisters(station, unit, tag)),
    setFrozen: (isFrozen) => (simulator.isFrozen = isFrozen),
    setIgnoringWrites: (isIgnoringWrites) => (simulator.isIgnoringWrites = isIgnoringWrites),
    stop: () => simulator.stop(),
  };
}
