import type { DriverDefinition } from './driver.js';
import type { DriverName } from './driverOptions.js';
import { httpGatewayDefinition } from './httpGateway/httpGatewayDefinition.js';

export const driverRegistry: Partial<Record<DriverName, DriverDefinition>> = {
  httpGateway: httpGatewayDefinition,
};
