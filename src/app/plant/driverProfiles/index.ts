import type { Device, DriverName } from '../../../protocol/generated';
import { ethernetIpProfile } from './ethernetIpProfile';
import { httpGatewayProfile } from './httpGatewayProfile';
import { modbusProfile } from './modbusProfile';
import { mqttProfile } from './mqttProfile';
import { opcProfile } from './opcProfile';
import type { DriverProfile, TagProfile } from './profileTypes';
import { s7Profile } from './s7Profile';

export type * from './profileTypes';
export { RAW_TYPE_LABELS } from './sharedFields';

export const DRIVER_PROFILES: Readonly<Record<DriverName, DriverProfile>> = {
  modbus: modbusProfile,
  mqtt: mqttProfile,
  opc: opcProfile,
  s7: s7Profile,
  ethernetIp: ethernetIpProfile,
  httpGateway: httpGatewayProfile,
};

export const DRIVER_NAMES = Object.keys(DRIVER_PROFILES) as DriverName[];

export function getTagProfile({ driver, options }: Pick<Device, 'driver' | 'options'>): TagProfile {
  return DRIVER_PROFILES[driver].getTagProfile(options);
}
