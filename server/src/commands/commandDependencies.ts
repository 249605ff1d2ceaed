import type { Authorizer } from '../access/authorize.js';
import type { AlarmService } from '../alarms/AlarmService.js';
import type { Database } from '../database/database.js';
import type { DeviceSupervisor } from '../drivers/supervisor/DeviceSupervisor.js';
import type { PlantLock } from '../instance/PlantLock.js';
import type { PlantCatalog } from '../plant/PlantCatalog.js';
import type { Clock } from '../runtime/clock.js';
import type { Logger } from '../runtime/logger.js';
import type { ServerEvents } from '../serverEvents.js';
import type { DeviceStatuses } from '../telemetry/DeviceStatuses.js';
import type { Telemetry } from '../telemetry/Telemetry.js';

export interface CommandDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  events: ServerEvents;
  catalog: PlantCatalog;
  authorizer: Authorizer;
  telemetry: Telemetry;
  deviceStatuses: DeviceStatuses;
  plantLock: PlantLock;
  supervisor: DeviceSupervisor;
  alarms: AlarmService;
}
