import * as kysely from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createTemporaryDatabase } from '../dev/postgres.js';
import { createPool } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/runtime/logger.js';

const { url, drop } = await createTemporaryDatabase();
try {
  const logger = createLogger('error');
  await migrateDatabase(url, logger);
  const dialect = new PostgresDialect();
  const database = new kysely.Kysely({
    dialect: new kysely.PostgresDialect({ pool: createPool(url, logger) }),
  });
  await generate({
    db: database,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    outFile: 'src/database/generated/tables.ts',
  });
  await database.destroy();
} finally {
  await drop();
}
