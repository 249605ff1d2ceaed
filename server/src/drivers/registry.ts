import type { DriverDefinition } from './driver.js';
import type { DriverName } from './driverOptions.js';
import { ethernetIpDefinition } from './ethernetIp/ethernetIpDefinition.js';
import { httpGatewayDefinition } from './httpGateway/httpGatewayDefinition.js';
import { modbusDefinition } from './modbus/modbusDefinition.js';
import { mqttDefinition } from './mqtt/mqttDefinition.js';
import { opcDefinition } from './opcua/opcDefinition.js';
import { s7Definition } from './s7/s7Definition.js';

export const driverRegistry: Readonly<Record<DriverName, DriverDefinition>> = {
  modbus: modbusDefinition,
  mqtt: mqttDefinition,
  opc: opcDefinition,
  s7: s7Definition,
  ethernetIp: ethernetIpDefinition,
  httpGateway: httpGatewayDefinition,
};
