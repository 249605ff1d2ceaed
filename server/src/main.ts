import { runCommand, waitForStopSignal } from './cli/runCommand.js';
import { createSmtpSender } from './mail/createSmtpSender.js';
import { createRelayPushSender } from './notifications/RelayPushSender.js';
import { systemClock } from './runtime/clock.js';
import { createLogger } from './runtime/logger.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    mailSender: createSmtpSender(settings),
    pushSender: createRelayPushSender(settings),
  });
  const stopSignal = waitForStopSignal();
  logger.info({ url: server.url, isStandby: !server.getServices() }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Stopping');
  await server.stop();
  process.exit(0);
});
