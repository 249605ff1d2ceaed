const AREAS = ['coil', 'discrete', 'input', 'holding'] as const;
export type ModbusArea = (typeof AREAS)[number];

export interface ModbusAddress {
  readonly area: ModbusArea;
  /** Zero-based, as sent on the wire. */
  readonly offset: number;
}

export const AREA_SIZE = 65_536;

const AREAS_BY_PREFIX: Readonly<Record<string, ModbusArea>> = {
  0: 'coil',
  1: 'discrete',
  3: 'input',
  4: 'holding',
};
const ONE_BASED_ADDRESS = /^(\d)(\d{4,5})$/;
const ZERO_BASED_ADDRESS = /^([a-z]+):(\d{1,5})$/;

function createAddress(area: ModbusArea | undefined, offset: number): ModbusAddress | undefined {
  return area && offset >= 0 && offset < AREA_SIZE ? { area, offset } : undefined;
}

/** Parses `40001`, `400001` or `holding:0`. A bare number such as `17` has no area, and gives undefined. */
export function parseModbusAddress(text: string): ModbusAddress | undefined {
  const [, prefix, number] = ONE_BASED_ADDRESS.exec(text) ?? [];
  if (prefix) return createAddress(AREAS_BY_PREFIX[prefix], Number(number) - 1);
  const [, name, offset] = ZERO_BASED_ADDRESS.exec(text.toLowerCase()) ?? [];
  const area = AREAS.find((candidate) => candidate === name);
  return createAddress(area, Number(offset));
}

export function isBitArea(area: ModbusArea): boolean {
  return area === 'coil' || area === 'discrete';
}
