import type { RequestHandler } from 'express';
import { Authorizer } from './access/authorize.js';
import { AlarmService } from './alarms/AlarmService.js';
import { AttemptThrottle } from './auth/AttemptThrottle.js';
import { SessionService } from './auth/SessionService.js';
import { CommandService } from './commands/CommandService.js';
import { createDatabase, createPool } from './database/database.js';
import { assertMigrated } from './database/migrations.js';
import { GatewayBatches } from './drivers/httpGateway/GatewayBatches.js';
import { GatewayHub } from './drivers/httpGateway/GatewayHub.js';
import { GatewayKeys } from './drivers/httpGateway/GatewayKeys.js';
import { History } from './history/History.js';
import { driverRegistry } from './drivers/registry.js';
import { DeviceSupervisor } from './drivers/supervisor/DeviceSupervisor.js';
import { createHttpApp } from './http/createHttpApp.js';
import { createRouter } from './http/createRouter.js';
import { createHttpServer, startListening, stopListening } from './http/listen.js';
import { Instance, type WiredServices } from './instance/Instance.js';
import { PlantLock } from './instance/PlantLock.js';
import type { MailSender } from './mail/MailSender.js';
import { MetricsServer } from './metrics/MetricsServer.js';
import { Notifications } from './notifications/Notifications.js';
import type { PushSender } from './notifications/PushSender.js';
import { PlantCatalog } from './plant/PlantCatalog.js';
import { RealtimeServer, refuseUpgrade } from './realtime/RealtimeServer.js';
import { routes } from './routes.js';
import type { Clock } from './runtime/clock.js';
import { EventBus } from './runtime/EventBus.js';
import type { Logger } from './runtime/logger.js';
import type { ServerEventPayloads } from './serverEvents.js';
import type { Infrastructure, Services } from './services.js';
import type { Settings } from './settings.js';
import { DeviceStatuses } from './telemetry/DeviceStatuses.js';
import { SavedReadings } from './telemetry/SavedReadings.js';
import { Telemetry } from './telemetry/Telemetry.js';

export interface ServerOptions {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailSender: MailSender | undefined;
  pushSender: PushSender | undefined;
  /** Runs before the API's own middleware. */
  leadingMiddleware?: readonly RequestHandler[];
}

export interface RunningServer {
  url: string;
  /** Undefined while this instance is the standby. */
  getServices(): Services | undefined;
  stop(): Promise<void>;
}

function wireServices(infrastructure: Infrastructure): WiredServices {
  const events = new EventBus<ServerEventPayloads>(infrastructure.logger);
  const catalog = new PlantCatalog({ ...infrastructure, events });
  const base = { ...infrastructure, events, catalog };
  const core = {
    ...base,
    sessions: new SessionService(base),
    attemptThrottle: new AttemptThrottle(),
    authorizer: new Authorizer(catalog),
    telemetry: new Telemetry(base),
    deviceStatuses: new DeviceStatuses(base),
    gatewayHub: new GatewayHub(infrastructure.clock),
  };

  const gatewayKeys = new GatewayKeys(core);
  const gatewayBatches = new GatewayBatches(core);

  const supervisor = new DeviceSupervisor({ ...core, driverRegistry });

  const history = new History(base);

  const notifications = new Notifications(core);
  const alarms = new AlarmService(core);

  const commands = new CommandService({ ...core, supervisor, alarms });

  const realtime = new RealtimeServer({ ...core, alarms, commands });

  const services: Services = {
    ...core,
    supervisor,
    gatewayKeys,
    gatewayBatches,
    history,
    alarms,
    notifications,
    commands,
    realtime,
  };
  // The drivers start after, and stop before, the modules that must see every reading.
  const modules = [
    core.sessions,
    catalog,
    core.telemetry,
    new SavedReadings(core),
    core.gatewayHub,
    gatewayKeys,
    history,
    notifications,
    alarms,
    realtime,
    gatewayBatches,
    supervisor,
    // Stops before the drivers, which it needs to reset a running pulse.
    commands,
  ];
  return { services, modules, router: createRouter(routes, services) };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger, clock, mailSender, pushSender, leadingMiddleware = [] } = options;
  const pool = createPool(settings.DATABASE_URL, logger);
  const database = createDatabase(pool);
  const plantLock = new PlantLock(settings.DATABASE_URL, logger);
  const instance = new Instance(
    () => wireServices({ settings, logger, clock, database, plantLock, mailSender, pushSender }),
    logger,
  );

  const getRouter = (): RequestHandler | undefined => instance.getActive()?.router;
  const app = createHttpApp({ logger, trustProxy: settings.TRUST_PROXY, leadingMiddleware, getRouter });
  const httpServer = await createHttpServer(settings, app);
  httpServer.on('upgrade', (request, socket, head) => {
    socket.on('error', (error) => logger.debug({ err: error }, 'Socket failed during the upgrade'));
    const realtime = instance.getActive()?.services.realtime;
    if (realtime) void realtime.handleUpgrade(request, socket, head);
    else refuseUpgrade(socket, 503);
  });

  const getServices = (): Services | undefined => instance.getActive()?.services;
  const metricsServer = new MetricsServer(getServices);

  async function stop(): Promise<void> {
    await Promise.all([stopListening(httpServer), metricsServer.stop(), instance.stop()]);
    await plantLock.stop();
    await pool.end();
  }

  try {
    await assertMigrated(database);
    const url = await startListening(httpServer, settings.HOST, settings.PORT);
    if (settings.METRICS_PORT !== undefined) {
      logger.info(
        { url: await metricsServer.start(settings.METRICS_HOST, settings.METRICS_PORT) },
        'Serving metrics',
      );
    }
    await plantLock.start(instance);
    return { url, getServices, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
