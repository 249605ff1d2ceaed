import type { DriverDefinition } from './driver.js';
import type { DriverName } from './driverOptions.js';
import { httpGatewayDefinition } from './httpGateway/httpGatewayDefinition.js';
import { modbusDefinition } from './modbus/modbusDefinition.js';
import { mqttDefinition } from './mqtt/mqttDefinition.js';
import { opcDefinition } from './opcua/opcDefinition.js';

export const driverRegistry: Partial<Record<DriverName, DriverDefinition>> = {
  modbus: modbusDefinition,
  mqtt: mqttDefinition,
  opc: opcDefinition,
  httpGateway: httpGatewayDefinition,
};
