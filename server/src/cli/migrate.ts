import { migrateDatabase } from '../database/migrations.js';
import { createLogger } from '../runtime/logger.js';
import { readDatabaseUrl } from '../settings.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const appliedNames = await migrateDatabase(readDatabaseUrl(process.env), createLogger('warn'));
  console.log(
    appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}.` : 'The database is up to date.',
  );
});
