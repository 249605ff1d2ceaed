import type { DriverDefinition } from './driver.js';
import type { DriverName } from './driverOptions.js';
import { httpGatewayDefinition } from './httpGateway/httpGatewayDefinition.js';
import { mqttDefinition } from './mqtt/mqttDefinition.js';

export const driverRegistry: Partial<Record<DriverName, DriverDefinition>> = {
  mqtt: mqttDefinition,
  httpGateway: httpGatewayDefinition,
};
