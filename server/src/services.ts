import type { Authorizer } from './access/authorize.js';
import type { AlarmService } from './alarms/AlarmService.js';
import type { AttemptThrottle } from './auth/AttemptThrottle.js';
import type { SessionService } from './auth/SessionService.js';
import type { CommandService } from './commands/CommandService.js';
import type { Database } from './database/database.js';
import type { GatewayBatches } from './drivers/httpGateway/GatewayBatches.js';
import type { GatewayHub } from './drivers/httpGateway/GatewayHub.js';
import type { GatewayKeys } from './drivers/httpGateway/GatewayKeys.js';
import type { DeviceSupervisor } from './drivers/supervisor/DeviceSupervisor.js';
import type { History } from './history/History.js';
import type { PlantLock } from './instance/PlantLock.js';
import type { MailSender } from './mail/MailSender.js';
import type { Notifications } from './notifications/Notifications.js';
import type { PushSender } from './notifications/PushSender.js';
import type { PlantCatalog } from './plant/PlantCatalog.js';
import type { RealtimeServer } from './realtime/RealtimeServer.js';
import type { Clock } from './runtime/clock.js';
import type { Logger } from './runtime/logger.js';
import type { ServerEvents } from './serverEvents.js';
import type { Settings } from './settings.js';
import type { DeviceStatuses } from './telemetry/DeviceStatuses.js';
import type { Telemetry } from './telemetry/Telemetry.js';

/** What lasts as long as the process. */
export interface Infrastructure {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  database: Database;
  plantLock: PlantLock;
  /** Undefined without SMTP_URL. */
  mailSender: MailSender | undefined;
  /** Undefined without PUSH_RELAY_URL. */
  pushSender: PushSender | undefined;
}

/** What route handlers use. Created anew each time this instance becomes the active one. */
export interface Services extends Infrastructure {
  events: ServerEvents;
  sessions: SessionService;
  attemptThrottle: AttemptThrottle;
  catalog: PlantCatalog;
  authorizer: Authorizer;
  telemetry: Telemetry;
  deviceStatuses: DeviceStatuses;
  supervisor: DeviceSupervisor;
  history: History;
  alarms: AlarmService;
  notifications: Notifications;
  commands: CommandService;
  realtime: RealtimeServer;
  gatewayHub: GatewayHub;
  gatewayKeys: GatewayKeys;
  gatewayBatches: GatewayBatches;
}
