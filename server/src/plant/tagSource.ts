import type { CatalogDevice, CatalogTag } from './catalogTypes.js';

export type DeviceSource = Pick<CatalogDevice, 'driver' | 'address' | 'options'>;

/** The options that select one of several controllers behind an endpoint. */
const TARGET_OPTION_NAMES = [
  'unitId',
  'rack',
  'slot',
  'sparkplugGroupId',
  'sparkplugEdgeNodeId',
  'sparkplugDeviceId',
] as const;

const DECODING_OPTION_NAMES = [
  'scale',
  'offset',
  'rawType',
  'byteOrder',
  'bitIndex',
  'valuePath',
  'trueValue',
  'falseValue',
] as const;

/** True if a value read for `previous` is still a value of `current`. */
export function hasSameTagSource(previous: CatalogTag, current: CatalogTag): boolean {
  return (
    previous.address === current.address &&
    previous.dataType === current.dataType &&
    DECODING_OPTION_NAMES.every((name) => previous.options[name] === current.options[name])
  );
}

export function hasSameDeviceSource(previous: DeviceSource, current: DeviceSource): boolean {
  return (
    previous.driver === current.driver &&
    previous.address === current.address &&
    TARGET_OPTION_NAMES.every((name) => previous.options[name] === current.options[name])
  );
}
