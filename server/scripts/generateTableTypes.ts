import { generate, PostgresDialect } from 'kysely-codegen';
import { createTemporaryDatabase } from '../dev/postgres.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/runtime/logger.js';

const { url, drop } = await createTemporaryDatabase();
try {
  await migrateDatabase(url, createLogger('warn'));
  const dialect = new PostgresDialect();
  const database = await dialect.introspector.connect({ connectionString: url, dialect });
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
