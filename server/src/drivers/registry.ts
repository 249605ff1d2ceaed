import type { DriverDefinition } from './driver.js';
import type { DriverName } from './driverOptions.js';

export const driverRegistry: Partial<Record<DriverName, DriverDefinition>> = {};
